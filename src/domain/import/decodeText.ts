import {strFromU8} from 'fflate';
import {ImportError} from './ImportError';

/** Decodes UTF-8, keeping a byte order mark. Throws ImportError if `bytes` is not valid UTF-8. */
export function decodeText(bytes: Uint8Array): string {
  try {
    // decodeURIComponent is the only native, validating UTF-8 decoder on Hermes.
    // `escape` percent-encodes its input from a string of one character per byte.
    return decodeURIComponent(escape(strFromU8(bytes, true)));
  } catch (cause) {
    throw new ImportError(
      'Circlet can’t read this file, because it isn’t UTF-8 text. If it’s from a spreadsheet, save it as “CSV UTF-8” and try again.',
      cause,
    );
  }
}
