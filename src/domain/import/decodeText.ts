import {strFromU8} from 'fflate';
import {DAMAGED_FILE_MESSAGE, ImportError} from './ImportError';

/** Decodes UTF-8. On Hermes the result keeps a byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return strFromU8(bytes);
  } catch (cause) {
    throw new ImportError(DAMAGED_FILE_MESSAGE, cause);
  }
}
