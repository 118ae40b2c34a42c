import {setImmediate} from 'node:timers/promises';
import {startStore} from '../../src/core/startStore';
import {createTestServices} from './createTestServices';

const startedStores = [];

afterEach(() => Promise.all(startedStores.splice(0).map(({stop}) => stop())));

/** Waits for listener work that needs no timer or network: the fakes settle in microtasks. */
export function waitForListeners() {
  return setImmediate();
}

/** Starts the real store and listeners. Pass the `services` of an earlier store to relaunch. */
export async function startTestStore(existingServices?) {
  const services = existingServices ?? (await createTestServices());
  const {store, stop} = await startStore(services);
  startedStores.push({stop});
  await waitForListeners();
  return {
    services,
    store,
    stop,
    dispatch: store.dispatch,
    getState: store.getState,
    async moveToDay(day, time = '09:00') {
      services.clock.setLocalTime(day, time);
      await waitForListeners();
    },
  };
}
