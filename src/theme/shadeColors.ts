import type {Shade} from '../domain/heatMap';
import {
  ensureContrast,
  getFilledColors,
  getReadableTextColor,
  mixColors,
  TEXT_CONTRAST_RATIO,
} from './contrast';
import type {ColorPair} from './contrast';
import type {Theme} from './theme';

const TINT_FRACTIONS = {zero: 0.1, belowHalf: 0.3, belowGoal: 0.55};

/** Returns the fill of a day with `shade`, in the ring's `colorHex`, and its text color. */
export function getShadeColors(
  {colors, getRingColor}: Theme,
  shade: Shade,
  colorHex: string,
): ColorPair {
  switch (shade) {
    case 'untracked':
      return {backgroundColor: colors.card, color: colors.secondaryText};
    case 'locked':
      return {backgroundColor: colors.inset, color: colors.secondaryText};
    case 'inactive':
      return {
        backgroundColor: colors.track,
        color: ensureContrast(
          colors.secondaryText,
          colors.track,
          TEXT_CONTRAST_RATIO,
        ),
      };
    case 'complete':
      return getFilledColors(getRingColor(colorHex));
    default: {
      const backgroundColor = mixColors(
        colors.card,
        getRingColor(colorHex),
        TINT_FRACTIONS[shade],
      );
      return {backgroundColor, color: getReadableTextColor(backgroundColor)};
    }
  }
}
