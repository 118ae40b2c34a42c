import type {FormikProps} from 'formik';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {FieldRow} from '../../components/FieldRow';
import type {RingFormValues} from '../../domain/ringForm';
import {RingTextField} from './RingTextField';
import {StepField} from './StepField';

interface AmountFieldsProps {
  form: FormikProps<RingFormValues>;
  isNew: boolean;
}

// The decimal keypad has no minus key.
function toggleSign(text: string): string {
  return text.startsWith('-') ? text.slice(1) : `-${text}`;
}

export function AmountFields({form, isNew}: AmountFieldsProps): ReactElement {
  const {kind, source, unit, startValue} = form.values;
  return (
    <>
      {kind === 'daily' ? (
        <RingTextField
          form={form}
          name="goal"
          label="Daily goal"
          hint={
            isNew
              ? undefined
              : 'A new goal applies from today. Earlier days keep theirs.'
          }
          suffix={source === 'manual' ? undefined : unit}
          keyboardType="decimal-pad"
        />
      ) : (
        <RingTextField
          form={form}
          name="startValue"
          label="Start value"
          hint="Reset brings the counter back to this."
          keyboardType="decimal-pad"
          accessory={
            <Button
              label="+/−"
              size="small"
              variant="neutral"
              accessibilityLabel="Change sign"
              onPress={() =>
                form.setFieldValue('startValue', toggleSign(startValue))
              }
            />
          }
        />
      )}
      {source === 'manual' && (
        <FieldRow>
          <StepField form={form} />
          <RingTextField
            form={form}
            name="unit"
            label="Unit"
            placeholder="Optional"
            autoCapitalize="none"
          />
        </FieldRow>
      )}
    </>
  );
}
