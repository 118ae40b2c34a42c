import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';

interface ChipGroupProps {
  children: ReactNode;
}

/** Lays out chips or small buttons in wrapping rows. */
export function ChipGroup({children}: ChipGroupProps): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
