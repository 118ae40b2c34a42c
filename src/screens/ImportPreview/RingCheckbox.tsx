import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CheckMark} from '../../components/CheckMark';
import {NestedRings} from '../../components/NestedRings';
import {Touchable} from '../../components/Touchable';
import type {ImportedRing} from '../../domain/import/importTypes';
import {SPACING} from '../../theme/metrics';
import {formatHistoryRange} from './importItemText';

interface RingCheckboxProps {
  ring: ImportedRing;
  checked: boolean;
  onPress: () => void;
}

export function RingCheckbox({
  ring,
  checked,
  onPress,
}: RingCheckboxProps): ReactElement {
  const {name, colorHex} = ring;
  const dayRangeText = formatHistoryRange(ring);
  return (
    <Touchable
      role="checkbox"
      accessibilityLabel={name}
      aria-checked={checked}
      aria-valuetext={dayRangeText}
      onPress={onPress}
      style={styles.row}>
      <NestedRings
        size={36}
        animated={false}
        rings={[{id: name, colorHex, progress: checked ? 1 : 0}]}
      />
      <View style={styles.titles}>
        <AppText variant="heading">{name}</AppText>
        <AppText variant="caption" color="secondaryText">
          {dayRangeText}
        </AppText>
      </View>
      <CheckMark checked={checked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  titles: {flex: 1},
});
