import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';

// Hermes has no Intl.Segmenter, so the app and the server both use this library.

/** Counts grapheme clusters: an emoji sequence or an accented letter is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Returns the first `maxLength` grapheme clusters of `text`. */
export function truncateCharacters(text: string, maxLength: number): string {
  return Array.from(splitGraphemes(text)).slice(0, maxLength).join('');
}
