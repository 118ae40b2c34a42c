export const LIGHT_COLORS = {
  header: '#212121',
  headerEdge: '#FFFFFF',
  gradientStart: '#2F398F',
  gradientMiddle: '#00AFED',
  background: '#E9EEF3',
  card: '#FFFFFF',
  inset: '#F7F7F7',
  track: '#EBEBEB',
  separator: '#EBEBEB',
  border: '#CCCCCC',
  text: '#212121',
  secondaryText: '#6F6F6F',
  /** Text on the header, the top of the gradient and the `*Fill` colors. */
  inverseText: '#FFFFFF',
  accent: '#0060AF',
  accentFill: '#0060AF',
  destructive: '#B4030C',
  destructiveFill: '#B4030C',
  success: '#00755F',
  warning: '#8A5300',
  selection: '#212121',
  selectionText: '#FFFFFF',
  /** Too light for text, or for a fill under white text. */
  decoration: '#00AEEF',
  translucentFill: '#FFFFFF24',
  scrim: '#0B0E24A6',
  shadow: '#14204024',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  header: '#111318',
  headerEdge: '#454C5C',
  gradientStart: '#1F2769',
  gradientMiddle: '#07496B',
  background: '#0B0E13',
  card: '#1A1E26',
  inset: '#252A34',
  track: '#313743',
  separator: '#2D333E',
  border: '#505868',
  text: '#F3F5F8',
  secondaryText: '#A9B1BE',
  inverseText: '#FFFFFF',
  accent: '#63BFFF',
  accentFill: '#0A70C8',
  destructive: '#FF8F8F',
  destructiveFill: '#C9222B',
  success: '#4FD6B4',
  warning: '#F6BE63',
  selection: '#F3F5F8',
  selectionText: '#111318',
  decoration: '#00AEEF',
  translucentFill: '#FFFFFF24',
  scrim: '#000000B3',
  shadow: '#000000B3',
};

/** The colors of the logo and the illustrations. */
export const BRAND_COLORS = {
  sky: '#00AEEF',
  amber: '#F3AA3C',
  rose: '#F48491',
  magenta: '#AE1C8B',
  teal: '#00967C',
};
