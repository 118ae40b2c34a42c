// Hermes has no Intl.Segmenter, so the app and the server both use this library.
import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';

// A grapheme cluster can hold any number of combining marks, so the size is
// limited too. The longest emoji sequence has 15 UTF-16 code units.
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** Counts grapheme clusters: an emoji sequence or an accented letter is one. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return (
    text.length <= maxLength * MAX_CODE_UNITS_PER_CHARACTER &&
    countGraphemes(text) <= maxLength
  );
}

/** Returns the longest prefix of `text` that `isWithinLength` accepts. */
export function truncateCharacters(text: string, maxLength: number): string {
  const boundedText = text.slice(0, maxLength * MAX_CODE_UNITS_PER_CHARACTER);
  return Array.from(splitGraphemes(boundedText)).slice(0, maxLength).join('');
}

/** Replaces each run of control characters with a space, and trims the result. */
export function removeControlCharacters(text: string): string {
  // eslint-disable-next-line no-control-regex
  return text.replace(/[\x00-\x1f\x7f]+/g, ' ').trim();
}
