import type {FormikErrors, FormikProps} from 'formik';
import {useEffect, useRef, type ComponentProps, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {TextField} from '../../components/TextField';
import type {RingFormValues} from '../../domain/ringForm';

/** From the top of the form to the bottom. */
const TEXT_FIELD_NAMES = [
  'name',
  'goal',
  'startValue',
  'step',
  'unit',
] as const;

interface RingTextFieldProps extends ComponentProps<typeof TextField> {
  form: FormikProps<RingFormValues>;
  name: (typeof TEXT_FIELD_NAMES)[number];
}

/** Focuses the first text field in `errors`, which scrolls it into view. */
export function focusInvalidTextField(
  form: FormikProps<RingFormValues>,
  errors: FormikErrors<RingFormValues>,
): void {
  form.setStatus({focusedName: TEXT_FIELD_NAMES.find(name => errors[name])});
}

export function RingTextField({
  form,
  name,
  ...textFieldProps
}: RingTextFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (form.status?.focusedName === name) {
      inputRef.current?.focus();
    }
  }, [form.status, name]);

  return (
    <TextField
      ref={inputRef}
      value={form.values[name]}
      error={form.touched[name] ? form.errors[name] : undefined}
      onChangeText={form.handleChange(name)}
      onBlur={() => form.setFieldTouched(name, true, false)}
      returnKeyType="done"
      {...textFieldProps}
    />
  );
}
