import {useFormik} from 'formik';
import {useEffect} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {formatAmountInput, parseAmount} from '../domain/amount';
import {findAmountError} from '../domain/findAmountError';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {TextField} from './TextField';

interface AmountSheetProps {
  visible: boolean;
  title: string;
  submitLabel: string;
  decimalSeparator: string;
  label?: string;
  hint?: string;
  unit?: string;
  initialAmount?: number;
  allowZero?: boolean;
  autoFocus?: boolean;
  /** The sheet keeps its text until `visible` is false, so a failed save loses nothing. */
  onSubmit: (amount: number) => Promise<unknown> | void;
  onClose: () => void;
  /** Shown between the input and the submit button. */
  children?: ReactNode;
}

export function AmountSheet({
  visible,
  title,
  submitLabel,
  decimalSeparator,
  label = 'Amount',
  hint,
  unit,
  initialAmount,
  allowZero = false,
  autoFocus = true,
  onSubmit,
  onClose,
  children,
}: AmountSheetProps): ReactElement {
  const initialText =
    initialAmount === undefined
      ? ''
      : formatAmountInput(initialAmount, decimalSeparator);

  const {values, errors, isSubmitting, resetForm, submitForm} = useFormik({
    initialValues: {text: initialText},
    onSubmit: async ({text}, {setErrors}) => {
      const amount = parseAmount(text, decimalSeparator);
      const error = findAmountError(
        text,
        decimalSeparator,
        allowZero ? 'nonNegative' : 'positive',
      );
      if (amount === null || error) {
        setErrors({text: error});
        return;
      }
      await onSubmit(amount);
    },
  });

  useEffect(() => {
    if (visible) {
      resetForm({values: {text: initialText}});
    }
  }, [visible, initialText, resetForm]);

  return (
    <BottomSheet visible={visible} title={title} onClose={onClose}>
      <TextField
        label={label}
        hint={hint}
        suffix={unit}
        error={errors.text}
        value={values.text}
        onChangeText={text => resetForm({values: {text}})}
        keyboardType="decimal-pad"
        // Adds a Done button above the decimal pad, which has no return key.
        returnKeyType="done"
        onSubmitEditing={submitForm}
        autoFocus={autoFocus}
        selectTextOnFocus
      />
      {children}
      <Button label={submitLabel} loading={isSubmitting} onPress={submitForm} />
    </BottomSheet>
  );
}
