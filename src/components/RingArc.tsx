import {useEffect} from 'react';
import type {ReactElement} from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {Circle, G} from 'react-native-svg';
import {useTheme} from '../hooks/useTheme';

interface RingArcProps {
  center: number;
  radius: number;
  strokeWidth: number;
  colorHex: string;
  progress: number;
  opacity: number;
  animated: boolean;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const TIMING_CONFIG = {duration: 600, easing: Easing.out(Easing.cubic)};

/** One track and its arc, which runs clockwise from the top. */
export function RingArc({
  center,
  radius,
  strokeWidth,
  colorHex,
  progress,
  opacity,
  animated,
}: RingArcProps): ReactElement {
  const {colors, getRingColor} = useTheme();
  const circumference = 2 * Math.PI * radius;
  const drawnProgress = useSharedValue(animated ? 0 : progress);

  useEffect(() => {
    drawnProgress.set(
      animated ? withTiming(progress, TIMING_CONFIG) : progress,
    );
  }, [animated, drawnProgress, progress]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnProgress.get()),
  }));

  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  return (
    <G opacity={opacity} transform={`rotate(-90 ${center} ${center})`}>
      <Circle {...circleProps} stroke={colors.track} />
      <AnimatedCircle
        {...circleProps}
        stroke={getRingColor(colorHex)}
        strokeDasharray={[circumference, circumference]}
        animatedProps={animatedProps}
      />
    </G>
  );
}
