import type {Storage} from 'redux-persist';
import type {Database} from './Database';
import {deleteKeyValue, findKeyValue, saveKeyValue} from './keyValueRepository';

/** Returns the redux-persist storage engine over the `key_values` table. */
export function createKeyValueStorage(database: Database): Storage {
  return {
    getItem: (key: string) =>
      database.runTransaction(transaction => findKeyValue(transaction, key)),
    setItem: (key: string, value: string) =>
      database.runTransaction(transaction =>
        saveKeyValue(transaction, key, value),
      ),
    removeItem: (key: string) =>
      database.runTransaction(transaction => deleteKeyValue(transaction, key)),
  };
}
