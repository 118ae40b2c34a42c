import {
  removeControlCharacters,
  truncateCharacters,
} from '../../../common/characters';
import {MAX_NAME_LENGTH} from '../../../common/limits';

/** Returns the key under which two names count as the same name. */
export function getNameKey(name: string): string {
  return removeControlCharacters(name).normalize('NFKC').toLowerCase();
}

export function truncateLabel(text: string, maxLength: number): string {
  return truncateCharacters(removeControlCharacters(text), maxLength).trimEnd();
}

/** Returns `name`, or for example `Read (2)` if its key is among `usedNameKeys`. */
export function createUniqueName(
  name: string,
  usedNameKeys: ReadonlySet<string>,
): string {
  let uniqueName = name;
  for (let ordinal = 2; usedNameKeys.has(getNameKey(uniqueName)); ordinal++) {
    const suffix = ` (${ordinal})`;
    uniqueName = truncateLabel(name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return uniqueName;
}
