export type SqlValue = string | number | null;

export interface Transaction {
  /** Runs one statement with `?` placeholders and returns its rows. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** A SQLite database with foreign keys enabled. */
export interface Database {
  /**
   * Runs `operation` after every earlier transaction has ended. Resolves once
   * the commit is durable; rolls back and rejects if `operation` rejects.
   * `operation` must not await another `runTransaction` call.
   */
  runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
}
