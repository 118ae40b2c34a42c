import {
  buildErrorResponse,
  startScriptedStore,
  testRequest,
} from '../../../test/support/startScriptedStore';
import {startTestStore} from '../../../test/support/startTestStore';
import {putSharedRingsRequest} from '../../services/snapshots.api';
import {signedOut} from '../account/accountSlice';
import {selectToast} from '../toast/toastSlice';
import {selectQueuedRequests} from './syncQueueSelectors';
import {enqueueRequest, submitRequest} from './syncQueueThunks';

let app;

beforeEach(async () => {
  app = await startScriptedStore();
});

describe('enqueueRequest', () => {
  it('sends the bearer token', async () => {
    await app.enqueue('/first');

    expect(app.sentRequests[0].headers.get('authorization')).toBe(
      'Bearer token',
    );
  });

  it('sends one request at a time', async () => {
    await app.enqueue('/first');
    await app.enqueue('/second');

    expect(app.listSentUrls()).toEqual(['/first']);
  });

  it('sends requests in the order queued', async () => {
    await app.enqueue('/first');
    await app.enqueue('/second');
    await app.enqueue('/third');

    await app.sendResponse();
    await app.sendResponse();

    expect(app.listSentUrls()).toEqual(['/first', '/second', '/third']);
  });

  it('replaces a request with the same key at its index', async () => {
    await app.enqueue('/first');
    await app.enqueue('/old', {coalescingKey: 'a'});
    await app.enqueue('/other', {coalescingKey: 'b'});

    await app.enqueue('/new', {coalescingKey: 'a'});

    expect(app.listQueuedUrls()).toEqual(['/first', '/new', '/other']);
  });

  it('sends the replacement of a request that was in flight', async () => {
    await app.enqueue('/old', {coalescingKey: 'a'});
    await app.enqueue('/new', {coalescingKey: 'a'});

    await app.sendResponse();

    expect(app.listSentUrls()).toEqual(['/old', '/new']);
  });

  it('keeps an unanswered request across a relaunch', async () => {
    await app.enqueue('/first');
    await app.stop();

    const {getState} = await startTestStore(app.services);

    expect(selectQueuedRequests(getState())[0].url).toBe('/first');
  });

  it('queues nothing after sign-out', async () => {
    app.dispatch(signedOut());

    await app.enqueue('/first');

    expect(app.listQueuedUrls()).toEqual([]);
  });

  it('increases recordedAt when the clock is set back', () => {
    app.services.clock.setLocalTime('2027-01-04', '08:00');

    const request = app.dispatch(enqueueRequest(putSharedRingsRequest, []));

    expect(request.body.recordedAt).toBe('2027-01-04T15:00:00.001Z');
  });
});

describe('submitRequest', () => {
  function submitTestRequest() {
    return app.dispatch(submitRequest(testRequest, {url: '/submitted'}));
  }

  it('resolves with its own response, after earlier requests', async () => {
    await app.enqueue('/first');
    const result = submitTestRequest();

    await app.sendResponse(new Response('{"id": 1}'));
    await app.sendResponse(new Response('{"id": 2}'));

    expect(await result).toEqual({status: 'sent', response: {id: 2}});
  });

  it('returns a refusal instead of showing it', async () => {
    const result = submitTestRequest();

    await app.sendResponse(buildErrorResponse(404, 'inviteCodeNotFound'));

    expect(await result).toMatchObject({
      status: 'refused',
      error: {code: 'inviteCodeNotFound'},
    });
    expect(selectToast(app.getState())).toBeNull();
  });

  it('resolves as queued when the connection fails', async () => {
    const result = submitTestRequest();

    await app.failConnection();

    expect(await result).toEqual({status: 'queued'});
  });

  it('shows a refusal that arrives after it resolved as queued', async () => {
    submitTestRequest();
    await app.failConnection();
    app.services.network.setOnline(true);

    await app.sendResponse(buildErrorResponse(404, 'inviteCodeNotFound'));

    expect(selectToast(app.getState()).message).toBe('Couldn’t save. Reason.');
  });
});
