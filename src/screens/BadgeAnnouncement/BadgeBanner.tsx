import {useEffect} from 'react';
import type {ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Animated, {FadeInUp, FadeOutUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {BadgeMedal} from '../../components/BadgeMedal';
import {IconButton} from '../../components/IconButton';
import {useTheme} from '../../hooks/useTheme';
import {
  FLOATING_SHADOW,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from '../../theme/metrics';

interface BadgeBannerProps {
  ringName: string;
  milestone: number;
  onDismiss: () => void;
}

/** Covers the header. Touches pass through it, except on its close button. */
export function BadgeBanner({
  ringName,
  milestone,
  onDismiss,
}: BadgeBannerProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const title = `${milestone}-day badge earned!`;

  useEffect(() => {
    // Queued, so that it does not interrupt the celebration's announcement.
    AccessibilityInfo.announceForAccessibilityWithOptions(
      `${title} ${ringName}`,
      {queue: true},
    );
  }, [title, ringName]);

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[
        styles.banner,
        {
          top: insets.top + SPACING.xs,
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      ]}>
      <View style={styles.content}>
        <BadgeMedal milestone={milestone} earned size={56} />
        <View style={styles.texts}>
          <AppText role="alert" variant="heading">
            {title}
          </AppText>
          <AppText color="secondaryText">{ringName}</AppText>
        </View>
      </View>
      <IconButton
        icon="close"
        accessibilityLabel="Dismiss badge"
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    pointerEvents: 'none',
  },
  texts: {flex: 1},
});
