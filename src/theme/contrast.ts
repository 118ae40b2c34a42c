/** WCAG 2 minimum contrast ratios. */
export const TEXT_CONTRAST_RATIO = 4.5;
export const GRAPHIC_CONTRAST_RATIO = 3;

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const ADJUSTMENT_STEP_COUNT = 25;

type Channels = [red: number, green: number, blue: number];

function parseChannels(colorHex: string): Channels {
  const parseChannel = (index: number): number =>
    parseInt(colorHex.slice(index, index + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function formatChannels(channels: number[]): string {
  const digits = channels.map(channel =>
    Math.round(channel).toString(16).padStart(2, '0'),
  );
  return `#${digits.join('').toUpperCase()}`;
}

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045
    ? fraction / 12.92
    : ((fraction + 0.055) / 1.055) ** 2.4;
}

function computeLuminance(colorHex: string): number {
  const [red, green, blue] = parseChannels(colorHex);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** Returns the WCAG 2 contrast ratio of two `#RRGGBB` colors, from 1 to 21. */
export function computeContrastRatio(
  firstHex: string,
  secondHex: string,
): number {
  const first = computeLuminance(firstHex) + 0.05;
  const second = computeLuminance(secondHex) + 0.05;
  return Math.max(first, second) / Math.min(first, second);
}

/** Interpolates from `startHex` (`fraction` 0) to `endHex` (`fraction` 1). */
export function mixColors(
  startHex: string,
  endHex: string,
  fraction: number,
): string {
  const start = parseChannels(startHex);
  const end = parseChannels(endHex);
  const mixChannel = (index: 0 | 1 | 2): number =>
    start[index] + (end[index] - start[index]) * fraction;
  return formatChannels([mixChannel(0), mixChannel(1), mixChannel(2)]);
}

/** Multiplies each channel by `factor`. Unlike mixing with white, this keeps the saturation. */
export function brightenColor(colorHex: string, factor: number): string {
  return formatChannels(
    parseChannels(colorHex).map(channel => Math.min(channel * factor, 255)),
  );
}

/** Returns white or black, with at least 4.5:1 contrast on `fillHex`. */
export function getReadableTextColor(fillHex: string): string {
  return computeContrastRatio(WHITE, fillHex) >= TEXT_CONTRAST_RATIO
    ? WHITE
    : BLACK;
}

/** Lightens or darkens `colorHex` until it has `minRatio` against `backgroundHex`. */
export function ensureContrast(
  colorHex: string,
  backgroundHex: string,
  minRatio: number,
): string {
  const limitHex = getReadableTextColor(backgroundHex);
  for (let step = 0; step < ADJUSTMENT_STEP_COUNT; step++) {
    const mixedHex = mixColors(
      colorHex,
      limitHex,
      step / ADJUSTMENT_STEP_COUNT,
    );
    if (computeContrastRatio(mixedHex, backgroundHex) >= minRatio) {
      return mixedHex;
    }
  }
  return limitHex;
}

export interface ColorPair {
  backgroundColor: string;
  color: string;
}

/** Returns a fill and its text color. A mid-tone is darkened slightly to keep white text. */
export function getFilledColors(colorHex: string): ColorPair {
  const backgroundColor =
    computeContrastRatio(colorHex, WHITE) >= GRAPHIC_CONTRAST_RATIO
      ? ensureContrast(colorHex, WHITE, TEXT_CONTRAST_RATIO)
      : colorHex;
  return {backgroundColor, color: getReadableTextColor(backgroundColor)};
}
