import type {Reducer} from '@reduxjs/toolkit';
import {
  getStoredState,
  persistReducer,
  type PersistedState,
} from 'redux-persist';
import {createKeyValueStorage} from '../database/createKeyValueStorage';
import type {Database} from '../database/Database';

const PERSISTED_KEYS = [
  'settings',
  'account',
  'syncQueue',
  'friendCache',
] as const;
const PERSISTED_STATE_VERSION = 1;

type PersistedKey = (typeof PERSISTED_KEYS)[number];

export type PersistSlice = <State>(
  key: PersistedKey,
  reducer: Reducer<State>,
) => Reducer<State>;

/**
 * Reads every persisted slice, and returns the function that wraps a reducer
 * with its stored state. After a failed read redux-persist would store the
 * initial state, so the reads happen here, where a failure rejects before a
 * store exists.
 */
export async function loadPersistedSlices(
  database: Database,
  onWriteError: (error: Error) => void,
): Promise<PersistSlice> {
  const storage = createKeyValueStorage(database);
  const storedStates = new Map<PersistedKey, PersistedState>();
  for (const key of PERSISTED_KEYS) {
    storedStates.set(
      key,
      (await getStoredState({key, storage})) as PersistedState,
    );
  }

  return <State>(key: PersistedKey, reducer: Reducer<State>) =>
    // The cast hides the `_persist` field, which only redux-persist reads.
    persistReducer(
      {
        key,
        storage,
        version: PERSISTED_STATE_VERSION,
        timeout: 0,
        getStoredState: async () => storedStates.get(key),
        writeFailHandler: onWriteError,
      },
      reducer,
    ) as unknown as Reducer<State>;
}
