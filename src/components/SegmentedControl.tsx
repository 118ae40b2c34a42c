import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import {RADII, SPACING} from '../theme/metrics';
import {MAX_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {CountBadge, formatBadgedLabel} from './CountBadge';
import {Touchable} from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  badgeCount?: number;
}

interface SegmentedControlProps<Value> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value: selectedValue,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.track, {backgroundColor: colors.track}, style]}>
      {options.map(({value, label, badgeCount = 0}) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            accessibilityLabel={formatBadgedLabel(label, badgeCount)}
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={styles.target}>
            <View
              style={[
                styles.segment,
                isSelected && {backgroundColor: colors.selection},
              ]}>
              <AppText
                variant="label"
                color={isSelected ? 'selectionText' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
                style={styles.label}>
                {label}
              </AppText>
              <CountBadge count={badgeCount} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: RADII.pill},
  target: {flexGrow: 1, flexShrink: 1, padding: 3},
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  label: {flexShrink: 1},
});
