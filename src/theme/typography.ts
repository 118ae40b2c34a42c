/** PostScript names of the files in src/assets/fonts. */
const FONT_FAMILIES = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

const {regular, medium, semiBold, bold} = FONT_FAMILIES;

export const TEXT_STYLES = {
  caption: {fontFamily: regular, fontSize: 12, lineHeight: 18},
  captionStrong: {fontFamily: semiBold, fontSize: 12, lineHeight: 18},
  body: {fontFamily: regular, fontSize: 14, lineHeight: 21},
  label: {fontFamily: semiBold, fontSize: 14, lineHeight: 21},
  bodyLarge: {fontFamily: medium, fontSize: 16, lineHeight: 23},
  heading: {fontFamily: semiBold, fontSize: 16, lineHeight: 23},
  title: {fontFamily: bold, fontSize: 18, lineHeight: 25},
  value: {fontFamily: bold, fontSize: 26, lineHeight: 35},
  display: {fontFamily: bold, fontSize: 52, lineHeight: 68},
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Upper bounds of the Dynamic Type multiplier. */
export const MAX_FONT_SCALE = {
  text: 2,
  /** For large numerals, and for text in a fixed-size frame such as the tab bar. */
  compact: 1.25,
} as const;
