import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';

interface FieldRowProps {
  children: ReactNode;
}

/** Lays out form fields in columns of equal width. */
export function FieldRow({children}: FieldRowProps): ReactElement {
  const fields = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.row}>
      {fields.map(field => (
        <View key={field.key} style={styles.column}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  column: {flex: 1},
});
