import type {Storage} from 'redux-persist';
import type {Database} from './Database';
import {deleteValue, findValue, saveValue} from './keyValueRepository';

/** Returns the redux-persist storage engine over the `key_values` table. */
export function createKeyValueStorage(database: Database): Storage {
  return {
    getItem: (key: string) =>
      database.runTransaction(transaction => findValue(transaction, key)),
    setItem: (key: string, value: string) =>
      database.runTransaction(transaction =>
        saveValue(transaction, key, value),
      ),
    removeItem: (key: string) =>
      database.runTransaction(transaction => deleteValue(transaction, key)),
  };
}
