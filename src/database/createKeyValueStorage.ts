import type {Storage} from 'redux-persist';
import type {Database} from './Database';

/** Returns the redux-persist storage engine over the `key_values` table. */
export function createKeyValueStorage(database: Database): Storage {
  function executeStatement<Row>(
    sql: string,
    parameters: string[],
  ): Promise<Row[]> {
    return database.runTransaction(transaction =>
      transaction.execute<Row>(sql, parameters),
    );
  }

  return {
    getItem: async (key: string) => {
      const [row] = await executeStatement<{value: string}>(
        'SELECT value FROM key_values WHERE key = ?',
        [key],
      );
      return row?.value ?? null;
    },
    setItem: (key: string, value: string) =>
      executeStatement('REPLACE INTO key_values (key, value) VALUES (?, ?)', [
        key,
        value,
      ]),
    removeItem: (key: string) =>
      executeStatement('DELETE FROM key_values WHERE key = ?', [key]),
  };
}
