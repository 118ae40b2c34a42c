import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {truncateCharacters} from '../../common/characters';
import {RING_COLORS} from '../domain/ringColors';
import {useTheme} from '../hooks/useTheme';
import {getFilledColors} from '../theme/contrast';
import {RADII} from '../theme/metrics';
import {AppText} from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(word => truncateCharacters(word, 1).toUpperCase()).join('');
}

function getAvatarColor(name: string): string {
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  const color = RING_COLORS[checksum % RING_COLORS.length] ?? RING_COLORS[0];
  return color.colorHex;
}

/** Decorative initials on a color derived from `name`. */
export function Avatar({name, size = 44}: AvatarProps): ReactElement {
  const {getRingColor} = useTheme();
  const {backgroundColor, color} = getFilledColors(
    getRingColor(getAvatarColor(name)),
  );
  return (
    <View
      aria-hidden
      style={[styles.circle, {width: size, height: size, backgroundColor}]}>
      <AppText
        variant="heading"
        allowFontScaling={false}
        style={{color, fontSize: size * 0.37, lineHeight: size * 0.56}}>
        {getInitials(name)}
      </AppText>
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
