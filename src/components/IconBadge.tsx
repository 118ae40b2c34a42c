import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import {GRAPHIC_CONTRAST_RATIO, ensureContrast} from '../theme/contrast';
import {RADII} from '../theme/metrics';
import {Icon} from './Icon';
import type {IconName} from './Icon';

interface IconBadgeProps {
  icon: IconName;
  size?: number;
  colorHex?: string;
}

/** A decorative icon on a tinted circle. */
export function IconBadge({
  icon,
  size = 36,
  colorHex,
}: IconBadgeProps): ReactElement {
  const {colors, getRingColor, getTintedColors} = useTheme();
  const baseColor = colorHex ?? colors.accent;
  const {backgroundColor} = getTintedColors(baseColor);
  const color = ensureContrast(
    getRingColor(baseColor),
    backgroundColor,
    GRAPHIC_CONTRAST_RATIO,
  );
  return (
    <View style={[styles.circle, {width: size, height: size, backgroundColor}]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={color} />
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
