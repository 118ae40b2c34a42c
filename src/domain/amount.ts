import {roundAmount} from '../../common/roundAmount';

// The code point of zero in each numbering system that iOS offers for its keypads.
const ZERO_CODE_POINTS = [
  0x0660, // Arabic-Indic
  0x06f0, // Persian and Urdu
  0x0966, // Devanagari
  0x09e6, // Bengali
  0x0a66, // Gurmukhi
  0x0ae6, // Gujarati
  0x0b66, // Odia
  0x0be6, // Tamil
  0x0c66, // Telugu
  0x0ce6, // Kannada
  0x0d66, // Malayalam
  0x0e50, // Thai
  0x0ed0, // Lao
  0x0f20, // Tibetan
  0x1040, // Myanmar
  0x17e0, // Khmer
  0x1c50, // Ol Chiki
  0xabf0, // Meetei Mayek
  0xff10, // Full-width
];

const ARABIC_DECIMAL_SEPARATOR = '\u066b';
const MINUS_SIGN = '\u2212';
const AMOUNT_PATTERN = /^-?(\d+\.?\d{0,3}|\.\d{1,3})$/;
const MAX_TEXT_LENGTH = 16;

function convertToAscii(character: string, decimalSeparator: string): string {
  if (
    character === decimalSeparator ||
    character === ARABIC_DECIMAL_SEPARATOR
  ) {
    return '.';
  }
  if (character === MINUS_SIGN) {
    return '-';
  }
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find(
    zero => codePoint >= zero && codePoint <= zero + 9,
  );
  return zeroCodePoint === undefined
    ? character
    : String(codePoint - zeroCodePoint);
}

/**
 * Parses a signed decimal with at most three decimals, as a keypad types it.
 * Returns `null` for any other text, digit grouping included.
 */
export function parseAmount(
  text: string,
  decimalSeparator: string,
): number | null {
  const trimmedText = text.trim();
  // Where the separator is a comma, "1.000" may mean 1 or 1000.
  const isAmbiguous = decimalSeparator !== '.' && trimmedText.includes('.');
  if (isAmbiguous || trimmedText.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const asciiText = Array.from(trimmedText, character =>
    convertToAscii(character, decimalSeparator),
  ).join('');
  return AMOUNT_PATTERN.test(asciiText) ? roundAmount(Number(asciiText)) : null;
}

/** Formats `amount` for a text input; the inverse of `parseAmount`. */
export function formatAmountInput(
  amount: number,
  decimalSeparator: string,
): string {
  return String(amount).replace('.', decimalSeparator);
}
