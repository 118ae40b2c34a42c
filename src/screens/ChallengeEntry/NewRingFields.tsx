import type {FormikProps} from 'formik';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {RingFormValues} from '../../domain/ringForm';
import {SPACING} from '../../theme/metrics';
import {RingTextField} from '../RingEditor/RingTextField';

interface NewRingFieldsProps {
  form: FormikProps<RingFormValues>;
}

/** The fields of a new ring that the challenge does not determine. */
export function NewRingFields({form}: NewRingFieldsProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.column}>
        <RingTextField
          form={form}
          name="goal"
          label="Daily goal"
          hint="Just for you"
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
      </View>
      {form.values.source === 'manual' && (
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  column: {flex: 1},
});
