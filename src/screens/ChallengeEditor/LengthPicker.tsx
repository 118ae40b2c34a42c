import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_CHALLENGE_DAY_COUNT} from '../../../common/limits';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SPACING} from '../../theme/metrics';
import {formatCount} from '../../utils/formatNumber';

interface LengthPickerProps {
  dayCount: number;
  onChange: (dayCount: number) => void;
}

const PRESET_OPTIONS = [1, 3, 7, 14, MAX_CHALLENGE_DAY_COUNT].map(value => ({
  value,
  label: String(value),
}));

export function LengthPicker({
  dayCount,
  onChange,
}: LengthPickerProps): ReactElement {
  return (
    <View style={styles.picker}>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          accessibilityLabel="One day shorter"
          disabled={dayCount <= 1}
          onPress={() => onChange(dayCount - 1)}
        />
        <AppText variant="value">{formatCount(dayCount, 'day')}</AppText>
        <IconButton
          icon="add"
          accessibilityLabel="One day longer"
          disabled={dayCount >= MAX_CHALLENGE_DAY_COUNT}
          onPress={() => onChange(dayCount + 1)}
        />
      </View>
      <SegmentedControl
        options={PRESET_OPTIONS}
        value={dayCount}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: SPACING.md},
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
