import {
  LOCAL_APP_SETTINGS,
  LOOPBACK_HOST,
} from '../../dev/server/localSettings';
import {createApp} from '../../server/src/createApp';
import {startHttpServer} from '../../server/src/http/startHttpServer';
import {addFriend, sendNudge} from '../../src/core/friends/friendThunks';
import {logAmount} from '../../src/core/rings/logThunks';
import {selectRingProgress} from '../../src/core/rings/ringSelectors';
import {fetchFeedPayloads, fetchVisibleRings} from '../support/friendActivity';
import {setUpTestServer} from '../support/setUpTestServer';
import {makeFriends, signInTestUser} from '../support/signInTestUser';
import {
  startSharingStore,
  waitForEmptyQueue,
} from '../support/startSignedInStore';
import {startTestStore} from '../support/startTestStore';

const server = setUpTestServer();
let listener;
let maya;
let ben;

/** Starts the HTTP listener that Maya's phone uses. Ben's stays up. */
function startListener(port) {
  const app = createApp(server.context, {
    ...LOCAL_APP_SETTINGS,
    rateLimits: {
      ...LOCAL_APP_SETTINGS.rateLimits,
      inviteCode: {points: 1, duration: 60},
    },
  });
  return startHttpServer(app, {host: LOOPBACK_HOST, port});
}

async function logAndNudge() {
  await maya.dispatch(logAmount('pushups', 20));
  await maya.dispatch(
    sendNudge({userId: ben.userId, displayName: 'Ben'}, null),
  );
}

async function expectWritesDeliveredOnce() {
  expect(await fetchVisibleRings(ben)).toMatchObject([{value: 20}]);
  expect(await fetchFeedPayloads(ben, 'nudge')).toHaveLength(1);
}

beforeEach(async () => {
  listener = await startListener(0);
  const url = `http://${LOOPBACK_HOST}:${listener.port}`;
  maya = await startSharingStore({url}, 'Maya', {pro: true});
  ben = await signInTestUser(server, 'Ben');
  await makeFriends(ben, maya);
});

afterEach(() => listener.stop());

describe('while the server is down', () => {
  beforeEach(async () => {
    await listener.stop();
    await logAndNudge();
  });

  it('drains the queue by itself once the server is back', async () => {
    listener = await startListener(listener.port);

    await waitForEmptyQueue(maya);

    await expectWritesDeliveredOnce();
  });

  it('keeps the log and the queue across a relaunch', async () => {
    await maya.stop();
    listener = await startListener(listener.port);

    const relaunchedApp = await startTestStore(maya.services);
    await waitForEmptyQueue(relaunchedApp);

    expect(
      selectRingProgress(relaunchedApp.getState(), 'pushups').today.value,
    ).toBe(20);
    await expectWritesDeliveredOnce();
  });
});

it('loses no write while the server’s queries fail', async () => {
  await server.database.schema.renameTable('users', 'unavailable_users');
  await logAndNudge();
  await server.database.schema.renameTable('unavailable_users', 'users');

  maya.services.lifecycle.emitForeground();
  await waitForEmptyQueue(maya);

  await expectWritesDeliveredOnce();
});

it('stores a nudge once when its response is lost', async () => {
  const {network} = maya.services;
  network.fetch = async request => {
    const response = await fetch(request);
    if (request.url.endsWith('/nudges')) {
      throw new TypeError('Network request failed');
    }
    return response;
  };
  await logAndNudge();

  network.fetch = fetch;
  network.setOnline(true);
  await waitForEmptyQueue(maya);

  await expectWritesDeliveredOnce();
});

it('keeps a rate-limited friend request queued', async () => {
  await maya.dispatch(addFriend('AAAA2222'));

  const result = await maya.dispatch(addFriend('BBBB2222'));

  expect(result).toEqual({status: 'queued'});
});
