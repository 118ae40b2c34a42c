import type {DB} from '@op-engineering/op-sqlite';
import type {Database, SqlValue, Transaction} from '../database/Database';
import type {ClockService} from '../services/ClockService';
import type {StorageService} from '../services/StorageService';

type Connection = Pick<DB, 'execute' | 'close'>;

interface SqliteDatabaseOptions {
  /** Holds the database file and its write-ahead log, and nothing else. */
  directory: string;
  openConnection: (file: {name: string; location: string}) => Connection;
  moveDirectory: (sourcePath: string, destinationPath: string) => Promise<void>;
  clock: ClockService;
}

const FILE_NAME = 'circlet.sqlite';

const PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  // On iOS, a plain fsync does not flush the storage controller's cache.
  'PRAGMA fullfsync = ON',
];

// op-sqlite's own transaction() commits synchronously, which would block the
// JavaScript thread during each flush.
async function commitOperation<Result>(
  connection: Connection,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  let isOperationRunning = true;

  async function executeStatement<Row>(
    sql: string,
    parameters?: SqlValue[],
  ): Promise<Row[]> {
    if (!isOperationRunning) {
      throw new Error(`execute was called after its transaction ended: ${sql}`);
    }
    const {rows} = await connection.execute(sql, parameters);
    return rows as Row[];
  }

  await connection.execute('BEGIN');
  try {
    const result = await operation({execute: executeStatement}).finally(() => {
      isOperationRunning = false;
    });
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    // ROLLBACK then fails, and must not replace the original error.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}

/** Opens the file in the first transaction, so that a failure rejects it instead of crashing the launch. */
export function createSqliteDatabase({
  directory,
  openConnection,
  moveDirectory,
  clock,
}: SqliteDatabaseOptions): {database: Database; storage: StorageService} {
  let connection: Connection | null = null;
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  }

  async function openConfiguredConnection(): Promise<Connection> {
    const newConnection = openConnection({
      name: FILE_NAME,
      location: directory,
    });
    try {
      for (const pragma of PRAGMAS) {
        await newConnection.execute(pragma);
      }
      return newConnection;
    } catch (error) {
      newConnection.close();
      throw error;
    }
  }

  return {
    database: {
      runTransaction: operation =>
        enqueueTask(async () => {
          connection ??= await openConfiguredConnection();
          return commitOperation(connection, operation);
        }),
    },
    storage: {
      quarantineDatabase: () =>
        enqueueTask(async () => {
          connection?.close();
          connection = null;
          const timestamp = Date.parse(clock.getLocalTime().at);
          await moveDirectory(
            directory,
            `${directory}-quarantined-${timestamp}`,
          );
        }),
    },
  };
}
