import {
  buildErrorResponse,
  startScriptedStore,
} from '../../../test/support/startScriptedStore';
import {startTestStore} from '../../../test/support/startTestStore';
import {fetchStarted, responseReceived} from '../../services/cacheResponse';
import {signedOut} from '../account/accountSlice';
import {
  createCachedDataSelector,
  selectFetchedAt,
} from './friendCacheSelectors';

const FETCHED_AT = '2027-01-04T14:00:00.000Z';

const selectData = createCachedDataSelector('Feed', (data, request) => [
  ...data,
  request.url,
]);

let app;

function receiveResponse(data) {
  app.dispatch(
    responseReceived({tag: 'Feed', response: {data, fetchedAt: FETCHED_AT}}),
  );
}

beforeEach(async () => {
  app = await startScriptedStore();
  receiveResponse(['cached']);
  await app.enqueue('/write', {invalidatesTags: ['Feed']});
});

it('applies a queued write', () => {
  expect(selectData(app.getState())).toEqual(['cached', '/write']);
});

it('reverts a refused write', async () => {
  await app.sendResponse(buildErrorResponse(404, 'friendNotFound'));

  expect(selectData(app.getState())).toEqual(['cached']);
});

it('applies a sent write to the response of an earlier fetch', async () => {
  app.dispatch(fetchStarted('Feed'));
  await app.sendResponse();

  receiveResponse(['stale']);

  expect(selectData(app.getState())).toEqual(['stale', '/write']);
});

it('does not apply a sent write to the response of a later fetch', async () => {
  await app.sendResponse();
  app.dispatch(fetchStarted('Feed'));

  receiveResponse(['current']);

  expect(selectData(app.getState())).toEqual(['current']);
});

it('returns the same reference after an unrelated write', async () => {
  const previousData = selectData(app.getState());

  await app.enqueue('/unrelated');

  expect(selectData(app.getState())).toBe(previousData);
});

it('keeps the response and its time across a relaunch', async () => {
  await app.stop();

  const {getState} = await startTestStore(app.services);

  expect(selectData(getState())).toEqual(['cached', '/write']);
  expect(selectFetchedAt(getState(), 'Feed')).toBe(FETCHED_AT);
});

it('has no data after sign-out', () => {
  app.dispatch(signedOut());

  expect(selectData(app.getState())).toBeUndefined();
});
