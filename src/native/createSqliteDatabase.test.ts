import initSqlJs from 'sql.js';
import {createSqliteDatabase} from './createSqliteDatabase';

let sqlJs;
let openConnection;
let moveDirectory;
let database;
let storage;

/** Returns op-sqlite's `execute` and `close`, backed by sql.js. */
function createConnection(fileBytes?) {
  const connection = new sqlJs.Database(fileBytes);
  return {
    close: jest.fn(() => connection.close()),
    async execute(sql, parameters) {
      const rows = [];
      connection.each(sql, parameters ?? [], row => rows.push(row));
      return {rows};
    },
  };
}

function runStatement(sql, parameters?) {
  return database.runTransaction(({execute}) => execute(sql, parameters));
}

beforeAll(async () => {
  sqlJs = await initSqlJs();
});

beforeEach(() => {
  openConnection = jest.fn(() => createConnection());
  moveDirectory = jest.fn(async () => {});
  ({database, storage} = createSqliteDatabase({
    directory: '/Library/Database',
    openConnection,
    moveDirectory,
    clock: {getLocalTime: () => ({at: '2027-01-04T09:00:00.000Z'})},
  }));
});

describe('opening', () => {
  const corruptBytes = new Uint8Array(1024).fill(7);

  it('opens no file before the first transaction', () => {
    expect(openConnection).not.toHaveBeenCalled();
  });

  it('rejects the transaction when the file is corrupt', async () => {
    openConnection.mockReturnValueOnce(createConnection(corruptBytes));

    await expect(runStatement('SELECT 1')).rejects.toThrow('not a database');
  });

  it('closes the connection to a corrupt file', async () => {
    const connection = createConnection(corruptBytes);
    openConnection.mockReturnValueOnce(connection);

    await Promise.allSettled([runStatement('SELECT 1')]);

    expect(connection.close).toHaveBeenCalledTimes(1);
  });

  it('opens the file again after a failure', async () => {
    openConnection.mockReturnValueOnce(createConnection(corruptBytes));
    await Promise.allSettled([runStatement('SELECT 1')]);

    expect(await runStatement('SELECT 1 AS value')).toEqual([{value: 1}]);
  });
});

describe('runTransaction', () => {
  beforeEach(() =>
    runStatement(
      'CREATE TABLE items (id TEXT PRIMARY KEY, parent_id TEXT REFERENCES items)',
    ),
  );

  it('commits a statement with parameters', async () => {
    await runStatement('INSERT INTO items VALUES (?, ?)', ['first', null]);

    expect(await runStatement('SELECT id FROM items')).toEqual([{id: 'first'}]);
  });

  it('enforces foreign keys', async () => {
    const insertion = runStatement("INSERT INTO items VALUES ('a', 'missing')");

    await expect(insertion).rejects.toThrow('FOREIGN KEY');
  });

  it('rolls back when the operation rejects', async () => {
    const failedTransaction = database.runTransaction(async ({execute}) => {
      await execute("INSERT INTO items VALUES ('first', NULL)");
      throw new Error('operation failed');
    });
    await Promise.allSettled([failedTransaction]);

    expect(await runStatement('SELECT id FROM items')).toEqual([]);
  });

  it('rejects with the original error when SQLite has already rolled back', async () => {
    const insertion = runStatement(
      "INSERT OR ROLLBACK INTO items VALUES ('first', NULL), ('first', NULL)",
    );

    await expect(insertion).rejects.toThrow('UNIQUE');
  });

  it('starts a transaction only after the previous one has ended', async () => {
    database.runTransaction(async ({execute}) => {
      await execute("INSERT INTO items VALUES ('first', NULL)");
      await execute("INSERT INTO items VALUES ('second', NULL)");
    });

    expect(await runStatement('SELECT id FROM items')).toHaveLength(2);
  });

  it('rejects a statement after its transaction has ended', async () => {
    const {execute} = await database.runTransaction(
      async transaction => transaction,
    );

    await expect(execute('DELETE FROM items')).rejects.toThrow(
      'after its transaction ended',
    );
  });
});

describe('quarantineDatabase', () => {
  beforeEach(() => runStatement('CREATE TABLE items (id TEXT)'));

  it('moves the directory to a path with a timestamp', async () => {
    await storage.quarantineDatabase();

    expect(moveDirectory).toHaveBeenCalledWith(
      '/Library/Database',
      '/Library/Database-quarantined-1799053200000',
    );
  });

  it('runs later transactions on a new file', async () => {
    await storage.quarantineDatabase();

    expect(await runStatement('SELECT name FROM sqlite_schema')).toEqual([]);
  });
});
