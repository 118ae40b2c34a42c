import {signedIn} from '../../src/core/account/accountSlice';
import {selectQueuedRequests} from '../../src/core/syncQueue/syncQueueSelectors';
import {enqueueRequest} from '../../src/core/syncQueue/syncQueueThunks';
import {startTestStore, waitForListeners} from './startTestStore';

export const TEST_PROFILE = {
  userId: 'maya',
  displayName: 'Maya',
  inviteCode: 'MAYA2345',
  pro: false,
  timeZone: 'America/Chicago',
};

/** Its argument overrides the `RequestOptions`. */
export const testRequest = {
  kind: 'test',
  build: options => ({
    method: 'PUT',
    failureMessage: 'Couldn’t save.',
    ...options,
  }),
};

export function buildErrorResponse(status, code, message = 'Reason.') {
  return new Response(JSON.stringify({code, message}), {status});
}

/** Starts a signed-in store whose requests stay in flight until the test answers them. */
export async function startScriptedStore() {
  const testStore = await startTestStore();
  const {dispatch, getState, services} = testStore;
  const sentRequests = [];
  const inFlightCalls = [];
  services.network.fetch = request =>
    new Promise((resolve, reject) => {
      sentRequests.push(request);
      inFlightCalls.push({resolve, reject});
      request.signal.addEventListener('abort', () =>
        reject(request.signal.reason),
      );
    });

  async function sendResponse(response = new Response(null, {status: 204})) {
    await waitForListeners();
    inFlightCalls.shift().resolve(response);
    await waitForListeners();
  }

  services.tokenStore.token = 'token';
  dispatch(signedIn(TEST_PROFILE));
  // Sign-in sends the list of shared rings.
  await sendResponse();
  sentRequests.length = 0;

  return {
    ...testStore,
    sentRequests,
    sendResponse,
    async failConnection() {
      await waitForListeners();
      inFlightCalls.shift().reject(new TypeError('Network request failed'));
      await waitForListeners();
    },
    async enqueue(url, options = {}) {
      dispatch(enqueueRequest(testRequest, {url, ...options}));
      await waitForListeners();
    },
    listSentUrls: () => sentRequests.map(({url}) => new URL(url).pathname),
    listQueuedUrls: () => selectQueuedRequests(getState()).map(({url}) => url),
  };
}
