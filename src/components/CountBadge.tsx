import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import {RADII} from '../theme/metrics';
import {AppText} from './AppText';

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

const MAX_DISPLAYED_COUNT = 99;

/** Returns the accessibility label of a control that shows a `CountBadge`. */
export function formatBadgedLabel(label: string, count: number): string {
  return count > 0 ? `${label}, ${count} new` : label;
}

export function CountBadge({
  count,
  style,
}: CountBadgeProps): ReactElement | null {
  const {colors} = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View
      style={[styles.badge, {backgroundColor: colors.destructiveFill}, style]}>
      <AppText
        variant="captionStrong"
        color="inverseText"
        align="center"
        allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {minWidth: 18, paddingHorizontal: 5, borderRadius: RADII.pill},
});
