import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../hooks/useTheme';
import {BRAND_COLORS, LIGHT_COLORS} from '../theme/colors';
import {mixColors} from '../theme/contrast';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface BadgeMedalProps {
  milestone: number;
  earned: boolean;
  size: number;
}

const COLORS_BY_MILESTONE: Record<number, string> = {
  7: BRAND_COLORS.sky,
  14: BRAND_COLORS.teal,
  30: BRAND_COLORS.rose,
  60: LIGHT_COLORS.accent,
  100: BRAND_COLORS.magenta,
  365: BRAND_COLORS.amber,
};

const HEXAGON_LEFT_HALF =
  'M50 1Q47 1 44 2.7L12 21.2Q6 24.6 6 31.5V68.5Q6 75.4 12 78.8L44 97.3Q47 99 50 99';
const HEXAGON = `${HEXAGON_LEFT_HALF}Q53 99 56 97.3L88 78.8Q94 75.4 94 68.5V31.5Q94 24.6 88 21.2L56 2.7Q53 1 50 1Z`;

/** A decorative medal with its milestone, or dimmed with a lock. */
export function BadgeMedal({
  milestone,
  earned,
  size,
}: BadgeMedalProps): ReactElement {
  const {colors, getRingColor} = useTheme();
  const color = earned
    ? getRingColor(COLORS_BY_MILESTONE[milestone] ?? colors.decoration)
    : colors.track;
  const highlightColor = earned ? colors.inverseText : colors.card;
  return (
    <View aria-hidden style={{width: size, height: size}}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={HEXAGON} fill={color} />
        <Path
          d={HEXAGON_LEFT_HALF}
          fill={mixColors(color, highlightColor, 0.2)}
        />
        <Circle
          cx={50}
          cy={50}
          r={29}
          fill={earned ? colors.header : colors.inset}
          stroke={highlightColor}
          strokeWidth={5}
        />
      </Svg>
      <View style={styles.center}>
        {earned ? (
          <AppText
            variant="title"
            color="inverseText"
            allowFontScaling={false}
            style={{fontSize: size * (milestone < 100 ? 0.28 : 0.22)}}>
            {milestone}
          </AppText>
        ) : (
          <Icon
            name="lock-closed"
            size={size * 0.26}
            color={colors.secondaryText}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
