import {LIGHT_COLORS} from '../theme/colors';
import {getFilledColors} from '../theme/contrast';
import type {ColorPair} from '../theme/contrast';
import type {Theme} from '../theme/theme';

/** `inverse` and `translucent` are for the header and the gradient; the rest are for cards. */
export type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'neutral'
  | 'plain'
  | 'destructive'
  | 'inverse'
  | 'translucent';

/** `colorHex` replaces the accent color of `primary` and `secondary`. */
export function getButtonColors(
  {colors, getRingColor, getTintedColors}: Theme,
  variant: ButtonVariant,
  colorHex?: string,
): ColorPair {
  switch (variant) {
    case 'primary':
      return getFilledColors(
        colorHex ? getRingColor(colorHex) : colors.accentFill,
      );
    case 'secondary':
      return getTintedColors(colorHex ?? colors.accent);
    case 'neutral':
      return {backgroundColor: colors.track, color: colors.text};
    case 'plain':
      return {backgroundColor: 'transparent', color: colors.accent};
    case 'destructive':
      return getFilledColors(colors.destructiveFill);
    case 'inverse':
      return {backgroundColor: LIGHT_COLORS.card, color: LIGHT_COLORS.text};
    case 'translucent':
      return {
        backgroundColor: colors.translucentFill,
        color: colors.inverseText,
      };
  }
}
