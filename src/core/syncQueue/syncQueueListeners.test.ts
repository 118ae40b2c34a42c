import {
  buildErrorResponse,
  startScriptedStore,
  TEST_PROFILE,
} from '../../../test/support/startScriptedStore';
import {waitForListeners} from '../../../test/support/startTestStore';
import {sendNudgeRequest} from '../../services/nudges.api';
import {selectAccountStatus, signedIn} from '../account/accountSlice';
import {selectToast} from '../toast/toastSlice';
import {enqueueRequest} from './syncQueueThunks';

const MINUTE_MS = 60_000;

let app;

beforeEach(async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  app = await startScriptedStore();
  await app.enqueue('/first');
});

describe('a temporary failure', () => {
  it.each([
    [408, 'invalidRequest'],
    [429, 'rateLimited'],
    [500, 'internalError'],
    [503, 'serviceUnavailable'],
  ])('retries after %i %s', async (status, code) => {
    await app.sendResponse(buildErrorResponse(status, code));

    await jest.advanceTimersByTimeAsync(2000);

    expect(app.listSentUrls()).toEqual(['/first', '/first']);
  });

  it.each([
    [200, '<h1>Hotel Wi-Fi</h1>'],
    [200, ''],
    [401, '<h1>Hotel Wi-Fi</h1>'],
    [403, '<h1>Hotel Wi-Fi</h1>'],
    [403, '{"code": 403, "message": "Forbidden"}'],
    [502, '<h1>Bad Gateway</h1>'],
  ])('retries after a proxy answers %i with %j', async (status, body) => {
    await app.sendResponse(new Response(body, {status}));

    await jest.advanceTimersByTimeAsync(2000);

    expect(app.listSentUrls()).toEqual(['/first', '/first']);
  });

  it('retries after the request timeout', async () => {
    await jest.advanceTimersByTimeAsync(15_000 + 2000);

    expect(app.listSentUrls()).toEqual(['/first', '/first']);
  });

  it('waits longer after a second failure', async () => {
    await app.failConnection();
    await jest.advanceTimersByTimeAsync(2000);
    await app.failConnection();

    await jest.advanceTimersByTimeAsync(1999);

    expect(app.listSentUrls()).toEqual(['/first', '/first']);
  });

  it('keeps the delay when another request is queued', async () => {
    await app.failConnection();

    await app.enqueue('/second');

    expect(app.listSentUrls()).toEqual(['/first']);
  });

  it.each([
    ['reconnection', ({network}) => network.setOnline(true)],
    ['foreground', ({lifecycle}) => lifecycle.emitForeground()],
    ['background refresh', ({lifecycle}) => lifecycle.emitBackgroundRefresh()],
  ])('retries immediately on %s', async (_eventName, emitEvent) => {
    await app.failConnection();

    emitEvent(app.services);
    await waitForListeners();

    expect(app.listSentUrls()).toEqual(['/first', '/first']);
  });
});

describe('a request that fails five times', () => {
  async function failFiveTimes(status, code) {
    await app.sendResponse(buildErrorResponse(status, code));
    for (let retryCount = 0; retryCount < 4; retryCount++) {
      app.services.lifecycle.emitForeground();
      await app.sendResponse(buildErrorResponse(status, code));
    }
  }

  beforeEach(() => app.enqueue('/second'));

  it.each([
    [429, 'rateLimited'],
    [500, 'internalError'],
  ])('does not block the next request after %i %s', async (status, code) => {
    await failFiveTimes(status, code);

    expect(app.listSentUrls().slice(4)).toEqual(['/first', '/second']);
  });

  it('is retried after the next request', async () => {
    await failFiveTimes(500, 'internalError');
    await app.sendResponse();

    await jest.advanceTimersByTimeAsync(2000);

    expect(app.listSentUrls().slice(5)).toEqual(['/second', '/first']);
  });

  it('does not delay a request that is queued later', async () => {
    await failFiveTimes(500, 'internalError');
    await app.sendResponse();

    await app.enqueue('/third');
    await app.sendResponse(buildErrorResponse(500, 'internalError'));

    expect(app.listSentUrls().at(-1)).toBe('/third');
  });

  it('keeps the order while the server is unavailable', async () => {
    await failFiveTimes(503, 'serviceUnavailable');

    expect(app.listSentUrls()).not.toContain('/second');
  });
});

describe('a refusal', () => {
  it.each([
    [400, 'invalidRequest'],
    [403, 'proRequired'],
    [409, 'seasonClosed'],
    [413, 'payloadTooLarge'],
    [429, 'nudgeLimitReached'],
  ])('continues with the next request after %i %s', async (status, code) => {
    await app.enqueue('/second');

    await app.sendResponse(buildErrorResponse(status, code));

    expect(app.listSentUrls()).toEqual(['/first', '/second']);
  });

  it('shows the reason', async () => {
    await app.sendResponse(
      buildErrorResponse(403, 'proRequired', 'This needs Pro.'),
    );

    expect(selectToast(app.getState())).toEqual({
      kind: 'error',
      message: 'Couldn’t save. This needs Pro.',
    });
  });
});

describe('a refused token', () => {
  it('pauses the queue', async () => {
    await app.sendResponse(buildErrorResponse(401, 'unauthorized'));

    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(app.listSentUrls()).toEqual(['/first']);
  });

  it('keeps earlier and later requests', async () => {
    await app.sendResponse(buildErrorResponse(401, 'unauthorized'));

    await app.enqueue('/second');

    expect(app.listQueuedUrls()).toEqual(['/first', '/second']);
  });

  it('resumes after sign-in', async () => {
    await app.sendResponse(buildErrorResponse(401, 'unauthorized'));

    app.dispatch(signedIn(TEST_PROFILE));
    await waitForListeners();

    expect(app.listSentUrls()).toEqual(['/first', '/first']);
  });

  it('is ignored if the token has been replaced', async () => {
    app.services.tokenStore.token = 'newer-token';

    await app.sendResponse(buildErrorResponse(401, 'unauthorized'));

    expect(selectAccountStatus(app.getState())).toBe('signedIn');
  });
});

describe('a queued nudge', () => {
  beforeEach(() => {
    app.dispatch(
      enqueueRequest(sendNudgeRequest, {
        id: 'nudge',
        toId: 'ben',
        ringId: null,
      }),
    );
  });

  it('is sent after 59 minutes', async () => {
    app.services.clock.advanceTime(59 * MINUTE_MS);

    await app.sendResponse();

    expect(app.listSentUrls()).toEqual(['/first', '/nudges']);
  });

  it('expires after an hour', async () => {
    app.services.clock.advanceTime(60 * MINUTE_MS);

    await app.sendResponse();

    expect(app.listQueuedUrls()).toEqual([]);
    expect(selectToast(app.getState()).message).toBe(
      'Your nudge expired before it could be sent.',
    );
  });
});
