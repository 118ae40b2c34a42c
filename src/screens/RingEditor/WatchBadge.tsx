import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useTheme} from '../../hooks/useTheme';
import {RADII, SPACING} from '../../theme/metrics';
import {MAX_FONT_SCALE} from '../../theme/typography';

/** Marks a metric that only an Apple Watch records. */
export function WatchBadge(): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.badge, {backgroundColor: colors.track}]}>
      <Icon name="watch-outline" size={14} />
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        Watch
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
