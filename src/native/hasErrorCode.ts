/** Returns whether a native module rejected with `code`. Such a rejection is not always an `Error`. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === code
  );
}
