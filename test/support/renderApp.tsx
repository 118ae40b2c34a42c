import {act, cleanup, render, waitFor} from '@testing-library/react-native';
import {setTimeout} from 'node:timers/promises';
import {App} from '../../src/App';
import {createAppRuntime} from '../../src/core/createAppRuntime';
import {settingsChanged} from '../../src/core/settings/settingsSlice';
import {createTestServices} from './createTestServices';
import {seedRing} from './seedRings';
import {startTestStore, waitForListeners} from './startTestStore';
import {testNativeViews} from './testNativeViews';

const TAB_TRANSITION_DELAY_MS = 32;

let activeRuntime;

async function terminateApp() {
  cleanup();
  await activeRuntime?.stop();
  activeRuntime = undefined;
}

afterEach(terminateApp);

/** Runs `operation`, such as a change to a fake, renders what its listeners do, and returns its result. */
export function runInApp(operation = () => {}) {
  return act(async () => {
    const result = await operation();
    await waitForListeners();
    // Redux Toolkit notifies subscribers of a query's result in the next
    // animation frame, which Jest implements as a timer.
    await setTimeout(0);
    return result;
  });
}

/** The tab navigator sets state on a timer after it mounts or changes tabs. */
export function waitForTabTransition() {
  return runInApp(() => setTimeout(TAB_TRANSITION_DELAY_MS));
}

/** Terminates any running app, then launches it on `services` as they are. */
export async function launchApp(services) {
  await terminateApp();
  const runtime = createAppRuntime(services);
  activeRuntime = runtime;
  render(<App runtime={runtime} nativeViews={testNativeViews} />);
  // Not in act, whose exit yields to timers, the tab navigator's among them.
  await waitFor(runtime.load);
  await waitFor(waitForListeners);
  await waitForTabTransition();

  const {store} = runtime.getState();
  return {
    services,
    store,
    dispatch: store?.dispatch,
    getState: store?.getState,
    relaunch: () => launchApp(services),
    moveToDay: (day, time = '09:00') =>
      runInApp(() => services.clock.setLocalTime(day, time)),
  };
}

/**
 * Stores a starting state, then launches the whole app on it. `rings` lists
 * `seedRing` overrides, and `seed` receives a `startTestStore` result. The
 * remaining options go to `createTestServices`.
 */
export async function renderApp({
  onboarded = true,
  pro = false,
  rings = [],
  seed = async _testStore => {},
  services: existingServices = undefined,
  ...serviceOptions
} = {}) {
  const services =
    existingServices ?? (await createTestServices(serviceOptions));
  if (pro) {
    services.billing.setOwned(true);
  }

  const testStore = await startTestStore(services);
  testStore.dispatch(
    settingsChanged({
      onboarded,
      lastSeenVersion: onboarded ? services.appVersion : null,
      proCached: services.billing.isOwned,
    }),
  );
  for (const overrides of rings) {
    await seedRing(testStore, overrides);
  }
  await seed(testStore);
  await waitForListeners();
  await testStore.stop();

  return launchApp(services);
}
