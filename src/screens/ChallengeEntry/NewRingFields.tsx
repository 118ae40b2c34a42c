import type {FormikProps} from 'formik';
import type {ReactElement} from 'react';
import {FieldRow} from '../../components/FieldRow';
import type {RingFormValues} from '../../domain/ringForm';
import {RingTextField} from '../RingEditor/RingTextField';
import {StepField} from '../RingEditor/StepField';

interface NewRingFieldsProps {
  form: FormikProps<RingFormValues>;
}

/** The fields of a new ring that the challenge does not determine. */
export function NewRingFields({form}: NewRingFieldsProps): ReactElement {
  return (
    <FieldRow>
      <RingTextField
        form={form}
        name="goal"
        label="Daily goal"
        hint="Just for you"
        keyboardType="decimal-pad"
        selectTextOnFocus
      />
      {form.values.source === 'manual' && <StepField form={form} />}
    </FieldRow>
  );
}
