import type {FormikProps} from 'formik';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import type {RingFormValues} from '../../domain/ringForm';
import {SPACING} from '../../theme/metrics';
import {RingTextField} from './RingTextField';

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
        <View style={styles.row}>
          <View style={styles.column}>
            <RingTextField
              form={form}
              name="step"
              label="Step"
              hint="What one tap adds"
              keyboardType="decimal-pad"
              selectTextOnFocus
            />
          </View>
          <View style={styles.column}>
            <RingTextField
              form={form}
              name="unit"
              label="Unit"
              placeholder="Optional"
              autoCapitalize="none"
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  column: {flex: 1},
});
