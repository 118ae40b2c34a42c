import {ValidationError, type Schema} from 'yup';
import {DAMAGED_FILE_MESSAGE, ImportError} from './ImportError';

export function parseJson(text: string): unknown {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch (cause) {
    throw new ImportError(DAMAGED_FILE_MESSAGE, cause);
  }
}

/** Returns `json` if it matches `schema` without coercion; otherwise throws ImportError. */
export function validateJson<Value>(
  schema: Schema<Value>,
  json: unknown,
): Value {
  try {
    return schema.validateSync(json, {strict: true});
  } catch (cause) {
    const path = cause instanceof ValidationError ? cause.path : undefined;
    const detail = path ? ` (The problem is in “${path}”.)` : '';
    throw new ImportError(DAMAGED_FILE_MESSAGE + detail, cause);
  }
}
