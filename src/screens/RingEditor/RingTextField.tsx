import type {FormikProps} from 'formik';
import type {ComponentProps, ReactElement} from 'react';
import {TextField} from '../../components/TextField';
import type {RingFormValues} from '../../domain/ringForm';

interface RingTextFieldProps extends ComponentProps<typeof TextField> {
  form: FormikProps<RingFormValues>;
  name: 'name' | 'unit' | 'goal' | 'step' | 'startValue';
}

export function RingTextField({
  form,
  name,
  ...textFieldProps
}: RingTextFieldProps): ReactElement {
  return (
    <TextField
      value={form.values[name]}
      error={form.touched[name] ? form.errors[name] : undefined}
      onChangeText={form.handleChange(name)}
      onBlur={() => form.setFieldTouched(name, true, false)}
      returnKeyType="done"
      {...textFieldProps}
    />
  );
}
