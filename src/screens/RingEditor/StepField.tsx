import type {FormikProps} from 'formik';
import type {ReactElement} from 'react';
import type {RingFormValues} from '../../domain/ringForm';
import {RingTextField} from './RingTextField';

interface StepFieldProps {
  form: FormikProps<RingFormValues>;
}

export function StepField({form}: StepFieldProps): ReactElement {
  return (
    <RingTextField
      form={form}
      name="step"
      label="Step"
      hint="What one tap adds"
      keyboardType="decimal-pad"
      selectTextOnFocus
    />
  );
}
