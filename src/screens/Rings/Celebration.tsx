import LottieView from 'lottie-react-native';
import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Animated, {
  FadeOut,
  useReducedMotion,
  ZoomIn,
} from 'react-native-reanimated';
import celebrationAnimation from '../../assets/celebration.json';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useTheme} from '../../hooks/useTheme';
import {BRAND_COLORS} from '../../theme/colors';
import {RADII, SPACING} from '../../theme/metrics';

export const CELEBRATION_DURATION_MS = 3000;

const MESSAGE = 'All rings closed!';

/** An overlay that lets touches through. With Reduce Motion it shows only the message. */
export function Celebration(): ReactElement {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(MESSAGE);
  }, []);

  return (
    <Animated.View exiting={FadeOut} style={styles.overlay}>
      {!isMotionReduced && (
        <View style={styles.animationFrame}>
          <LottieView
            source={celebrationAnimation}
            autoPlay
            loop={false}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <Animated.View
        entering={ZoomIn}
        style={[styles.message, {backgroundColor: colors.header}]}>
        <Icon name="trophy" size={20} color={BRAND_COLORS.amber} />
        <AppText variant="heading" color="inverseText">
          {MESSAGE}
        </AppText>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // The animation's own size. Its burst starts at the center of the ring disc.
  animationFrame: {position: 'absolute', width: 440, height: 640},
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: 214,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.pill,
  },
});
