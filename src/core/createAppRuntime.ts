import type {AppServices} from '../services/AppServices';
import type {Unsubscribe} from '../services/Unsubscribe';
import {createEmitter} from '../utils/createEmitter';
import {startStore, type StartedStore} from './startStore';

type RuntimeState =
  | {status: 'loading'}
  | ({status: 'ready'} & StartedStore)
  | {status: 'failed'; error: unknown};

/** The app without its views: the store, and whether it has loaded. */
export interface AppRuntime {
  services: AppServices;
  getState: () => RuntimeState;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Retries after a failure. Resolves when the state is `ready` or `failed`. */
  load: () => Promise<void>;
  stop: () => Promise<void>;
}

/** Creates the runtime and starts loading. */
export function createAppRuntime(services: AppServices): AppRuntime {
  const stateChanges = createEmitter();
  let state: RuntimeState = {status: 'loading'};

  function setState(nextState: RuntimeState): void {
    state = nextState;
    stateChanges.emit();
  }

  function attemptLoad(): Promise<void> {
    return startStore(services).then(
      startedStore => setState({status: 'ready', ...startedStore}),
      error => setState({status: 'failed', error}),
    );
  }

  let loadAttempt = attemptLoad();

  function retryLoad(): Promise<void> {
    if (state.status === 'failed') {
      setState({status: 'loading'});
      loadAttempt = attemptLoad();
    }
    return loadAttempt;
  }

  // A background launch can fail while the database is locked, with no one there to retry.
  const unsubscribe = services.lifecycle.onForeground(retryLoad);

  return {
    services,
    getState: () => state,
    subscribe: stateChanges.subscribe,
    load: retryLoad,
    stop: async () => {
      unsubscribe();
      await loadAttempt;
      if (state.status === 'ready') {
        await state.stop();
      }
    },
  };
}
