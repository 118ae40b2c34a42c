import {createLinkService} from './createLinkService';

const RING_URL = 'circlet://rings/ring1';

/** Returns the service of an app that `RING_URL` launched. */
function createLaunchedLinkService() {
  const pendingUrls = [RING_URL];
  const listeners = [];
  return createLinkService({
    takePendingUrl: () => pendingUrls.pop() ?? null,
    onPendingUrl: listener => listeners.push(listener),
    startUrlEvents: () => listeners.forEach(listener => listener()),
  });
}

it('returns the link that launched the app', async () => {
  expect(await createLaunchedLinkService().getInitialUrl()).toBe(RING_URL);
});

it('delivers a link that arrived before the subscription', () => {
  const handler = jest.fn();

  createLaunchedLinkService().onUrl(handler);

  expect(handler.mock.calls).toEqual([[RING_URL]]);
});

it('does not deliver the initial link a second time', async () => {
  const links = createLaunchedLinkService();
  const handler = jest.fn();
  await links.getInitialUrl();

  links.onUrl(handler);

  expect(handler).not.toHaveBeenCalled();
});
