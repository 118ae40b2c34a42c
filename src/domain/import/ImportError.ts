/** A file that cannot be imported or restored. `message` is shown to the user. */
export class ImportError extends Error {
  override name = 'ImportError';
  readonly cause: unknown;

  constructor(message: string, cause?: unknown) {
    super(message);
    this.cause = cause;
  }
}

export const DAMAGED_FILE_MESSAGE =
  'This file is incomplete or damaged. Save or export it again, then choose the new copy.';
