import type {FakeServices} from '../fakes/createFakeServices';

interface DevPush {
  title: string;
  body: string;
  url: string;
}

const POLL_INTERVAL_MS = 2000;

/** The pushes that this phone has received since the page loaded, newest first. */
export const receivedPushes: DevPush[] = [];

async function fetchPushes(
  apiUrl: string,
  deviceToken: string,
): Promise<DevPush[]> {
  const response = await fetch(`${apiUrl}/dev/pushes/${deviceToken}`);
  const {pushes} = await response.json();
  return pushes;
}

/** Replaces APNs: polls the dev server, and emits its pushes through `PushService.onRemote`. */
export function startRemotePushes({
  apiUrl,
  network,
  push,
  tokenStore,
}: FakeServices): void {
  push.deviceToken ??= {
    token: crypto.randomUUID().replaceAll('-', ''),
    environment: 'sandbox',
  };
  const deviceToken = push.deviceToken.token;

  setInterval(async () => {
    if (!network.isOnline || tokenStore.token === null) {
      return;
    }
    // The preview also runs without the dev server.
    const pushes = await fetchPushes(apiUrl, deviceToken).catch(() => []);
    for (const devPush of pushes) {
      receivedPushes.unshift(devPush);
      push.emitRemote({url: devPush.url});
    }
  }, POLL_INTERVAL_MS);
}
