import {buildFakeSignedTransaction} from '../../dev/testAccounts';
import {signIn} from '../../src/core/account/authThunks';
import {setRingSharing} from '../../src/core/rings/ringThunks';
import {selectQueuedRequests} from '../../src/core/syncQueue/syncQueueSelectors';
import {waitUntil} from '../../src/core/waitUntil';
import {createApiClient} from './createApiClient';
import {createTestServices} from './createTestServices';
import {seedRing} from './seedRings';
import {startTestStore, waitForListeners} from './startTestStore';

/** Returns the services of a phone that reaches `server`, with the Apple Account of `signInTestUser(server, name)`. */
export async function createAccountServices(
  server,
  name,
  {pro = false, ...serviceOptions} = {},
) {
  const appleUserId = name.toLowerCase();
  const services = await createTestServices({
    apiUrl: server.url,
    ...serviceOptions,
  });
  services.appleSignIn.account = {appleUserId, fullName: name};
  if (pro) {
    services.billing.isOwned = true;
    services.billing.signedTransaction =
      buildFakeSignedTransaction(appleUserId);
  }
  return services;
}

/** Resolves once the listeners have run and the state satisfies `predicate`. */
export async function waitForState({dispatch, getState}, predicate) {
  await waitForListeners();
  if (!predicate(getState())) {
    await dispatch(waitUntil(predicate));
  }
}

/** Waits until the listeners have queued their writes and the server has answered them all. */
export function waitForEmptyQueue(testStore) {
  return waitForState(
    testStore,
    state => selectQueuedRequests(state).length === 0,
  );
}

export async function dispatchAndSync(testStore, thunk) {
  await testStore.dispatch(thunk);
  await waitForEmptyQueue(testStore);
}

/** Stops the store, and returns a new one on the same services once its queue is empty. */
export async function relaunchAndSync({services, stop}) {
  await stop();
  const relaunchedStore = await startTestStore(services);
  await waitForEmptyQueue(relaunchedStore);
  return relaunchedStore;
}

/** Signs the store in. Returns the same fields as `signInTestUser`. */
export async function signInStore(testStore) {
  const {dispatch, getState, services} = testStore;
  if (!(await dispatch(signIn()))) {
    throw new Error(`signIn failed: ${getState().toast?.message}`);
  }
  await waitForEmptyQueue(testStore);
  const {token} = services.tokenStore;
  const {userId, inviteCode, timeZone} = getState().account.profile;
  const client = createApiClient({url: services.apiUrl}, token);
  return {...client, userId, inviteCode, timeZone, token};
}

/** The result is both a `startTestStore` result and a `TestUser`. */
export async function startSignedInStore(server, name, options = {}) {
  const testStore = await startTestStore(
    await createAccountServices(server, name, options),
  );
  return {...testStore, ...(await signInStore(testStore))};
}

/** Starts a signed-in store that shares a Pushups ring. */
export async function startSharingStore(server, name, options = {}) {
  const testStore = await startSignedInStore(server, name, options);
  await seedRing(testStore);
  await dispatchAndSync(testStore, setRingSharing(['pushups'], true));
  return testStore;
}
