import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {BRAND_COLORS} from '../theme/colors';
import {RADII} from '../theme/metrics';
import {RingArc} from './RingArc';
import {computeRingGeometry} from './ringGeometry';

export interface RingArcData {
  id: string;
  colorHex: string;
  /** From 0 to 1. */
  progress: number;
  opacity?: number;
}

interface NestedRingsProps {
  /** Outermost first. An empty list draws one empty track. */
  rings: readonly RingArcData[];
  size: number;
  /** Omit it where adjacent text already gives the values. */
  accessibilityLabel?: string;
  spokenValue?: string;
  maxStrokeWidth?: number;
  centerColor?: string;
  animated?: boolean;
  /** Shown in the center. */
  children?: ReactNode;
}

const EMPTY_RING: RingArcData = {
  id: 'empty',
  colorHex: BRAND_COLORS.sky,
  progress: 0,
};

export function NestedRings({
  rings,
  size,
  accessibilityLabel,
  spokenValue,
  maxStrokeWidth = Math.max(size * 0.125, 6),
  centerColor,
  animated = true,
  children,
}: NestedRingsProps): ReactElement {
  const drawnRings = rings.length > 0 ? rings : [EMPTY_RING];
  const {strokeWidth, radiusStep, centerSize} = computeRingGeometry({
    size,
    ringCount: drawnRings.length,
    minCenterSize: size * (children ? 0.38 : 0.2),
    maxStrokeWidth,
  });
  const isAccessible = accessibilityLabel !== undefined;
  return (
    <View
      accessible={isAccessible}
      role={isAccessible ? 'img' : undefined}
      accessibilityLabel={accessibilityLabel}
      aria-valuetext={spokenValue}
      style={[styles.circle, {width: size, height: size}]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        {drawnRings.map(({id, colorHex, progress, opacity = 1}, index) => (
          <RingArc
            key={id}
            center={size / 2}
            radius={(size - strokeWidth) / 2 - index * radiusStep}
            strokeWidth={strokeWidth}
            colorHex={colorHex}
            progress={progress}
            opacity={opacity}
            animated={animated}
          />
        ))}
      </Svg>
      <View
        style={[
          styles.circle,
          {width: centerSize, height: centerSize, backgroundColor: centerColor},
        ]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
