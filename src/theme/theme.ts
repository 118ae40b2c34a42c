import {DARK_COLORS, LIGHT_COLORS} from './colors';
import type {Colors} from './colors';
import {
  GRAPHIC_CONTRAST_RATIO,
  TEXT_CONTRAST_RATIO,
  brightenColor,
  computeContrastRatio,
  ensureContrast,
  mixColors,
} from './contrast';
import type {ColorPair} from './contrast';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Returns the color of a ring's arcs and bars, lightened in the dark theme. */
  getRingColor(colorHex: string): string;
  /** Returns a faint fill of `colorHex`, and a text color readable on it and on a card. */
  getTintedColors(colorHex: string): ColorPair;
}

const TINT_FRACTION = 0.13;
const DARK_BRIGHTNESS_FACTOR = 1.35;

function createTheme(colors: Colors, isDark: boolean): Theme {
  function getRingColor(colorHex: string): string {
    if (
      !isDark ||
      computeContrastRatio(colorHex, colors.track) >= GRAPHIC_CONTRAST_RATIO
    ) {
      return colorHex;
    }
    return ensureContrast(
      brightenColor(colorHex, DARK_BRIGHTNESS_FACTOR),
      colors.track,
      GRAPHIC_CONTRAST_RATIO,
    );
  }

  function getTintedColors(colorHex: string): ColorPair {
    const ringColor = getRingColor(colorHex);
    const backgroundColor = mixColors(colors.card, ringColor, TINT_FRACTION);
    return {
      backgroundColor,
      color: ensureContrast(ringColor, backgroundColor, TEXT_CONTRAST_RATIO),
    };
  }

  return {isDark, colors, getRingColor, getTintedColors};
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, false);
export const DARK_THEME = createTheme(DARK_COLORS, true);
