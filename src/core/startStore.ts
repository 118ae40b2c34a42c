import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {persistStore, type Persistor} from 'redux-persist';
import {migrateDatabase} from '../database/migrateDatabase';
import {api} from '../services/api';
import type {AppServices} from '../services/AppServices';
import {loadCurrentDay} from './clock/loadCurrentDay';
import {loadPersistedSlices} from './persistence';
import {createRootReducer} from './rootReducer';
import {startListeners} from './startListeners';
import type {AppDispatch, AppStore, RootState} from './storeTypes';
import {showWriteError} from './toast/showWriteError';

export interface StartedStore {
  store: AppStore;
  /** Stops the listeners and stores the pending redux-persist writes. */
  stop: () => Promise<void>;
}

function rehydrateStore(store: AppStore): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/** Loads the stored data into a new store and starts its listeners. Rejects, overwriting nothing, if a read fails. */
export async function startStore(services: AppServices): Promise<StartedStore> {
  const {clock, database} = services;
  await migrateDatabase(database);
  const persistSlice = await loadPersistedSlices(database, error => {
    store.dispatch(showWriteError(error));
  });
  const localTime = clock.getLocalTime();
  const ringData = await loadCurrentDay(services);

  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch>();
  const store: AppStore = configureStore({
    reducer: createRootReducer(persistSlice),
    preloadedState: {clock: localTime, rings: {...ringData, version: 0}},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks traverse the whole state after every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
  });
  const persistor = await rehydrateStore(store);

  const subscriptions = startListeners({
    dispatch: store.dispatch,
    getState: store.getState,
    services,
    startListening: listenerMiddleware.startListening,
  });

  return {
    store,
    stop: async () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      listenerMiddleware.clearListeners();
      await persistor.flush();
      persistor.pause();
      store.dispatch(api.util.resetApiState());
    },
  };
}
