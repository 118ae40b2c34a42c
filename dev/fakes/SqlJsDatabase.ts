import type {Database as SqlJsConnection, SqlJsStatic} from 'sql.js';
import type {
  Database,
  SqlValue,
  Transaction,
} from '../../src/database/Database';

interface SqlJsDatabaseOptions {
  /** A database file to open. */
  bytes?: Uint8Array;
  /** Stores the database file after each commit that changed a row. */
  storeBytes?: (bytes: Uint8Array) => Promise<void>;
}

/** SQLite compiled to WebAssembly, so that tests and the preview run the phone's SQL. */
export class SqlJsDatabase implements Database {
  /** Runs before each statement. Throw from it to simulate a storage failure. */
  onStatement?: (sql: string) => void;

  private readonly sqlJs: SqlJsStatic;
  private readonly storeBytes: SqlJsDatabaseOptions['storeBytes'];
  private connection: SqlJsConnection;
  private lastTransaction: Promise<unknown> = Promise.resolve();

  constructor(
    sqlJs: SqlJsStatic,
    {bytes, storeBytes}: SqlJsDatabaseOptions = {},
  ) {
    this.sqlJs = sqlJs;
    this.storeBytes = storeBytes;
    this.connection = new sqlJs.Database(bytes);
    this.enableForeignKeys();
  }

  runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastTransaction.then(() =>
      this.commitOperation(operation),
    );
    this.lastTransaction = Promise.allSettled([result]);
    return result;
  }

  /** Returns the database file. No transaction may be open. */
  exportBytes(): Uint8Array {
    const bytes = this.connection.export();
    // export() reopens the connection, which resets its pragmas.
    this.enableForeignKeys();
    return bytes;
  }

  async replaceWithEmptyFile(): Promise<void> {
    await this.lastTransaction;
    this.connection.close();
    this.connection = new this.sqlJs.Database();
    this.enableForeignKeys();
  }

  private enableForeignKeys(): void {
    this.connection.run('PRAGMA foreign_keys = ON');
  }

  private async commitOperation<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    let result: Result;
    this.connection.run('BEGIN');
    try {
      result = await operation({
        execute: async (sql, parameters) =>
          this.executeStatement(sql, parameters),
      });
      this.executeStatement('COMMIT');
    } catch (error) {
      this.connection.run('ROLLBACK');
      throw error;
    }
    if (this.storeBytes && this.hasChangesSinceExport()) {
      await this.storeBytes(this.exportBytes());
    }
    return result;
  }

  private hasChangesSinceExport(): boolean {
    return (
      this.connection.exec('SELECT 1 WHERE total_changes() > 0').length > 0
    );
  }

  private executeStatement<Row>(
    sql: string,
    parameters: SqlValue[] = [],
  ): Row[] {
    this.onStatement?.(sql);
    const statement = this.connection.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }
}
