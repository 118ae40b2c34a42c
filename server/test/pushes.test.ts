import {
  makeFriends,
  sendFriendRequest,
  signInTestUser,
} from '../../test/support/signInTestUser';
import {startJobWorker} from '../src/jobs/jobWorker';
import {
  createAcceptedChallenge,
  createChallenge,
} from './support/challengeRequests';
import {
  buildNudge,
  registerDevice,
  shareRing,
  signInAliceAndBob,
} from './support/requests';
import {setUpRouteTests} from './support/setUpRouteTests';

const sendPush = jest.fn();
const server = setUpRouteTests({pushSender: {sendPush}});

let alice;
let bob;

beforeEach(async () => {
  sendPush.mockReset().mockResolvedValue({status: 'delivered'});
  [alice, bob] = await signInAliceAndBob(server);
  await registerDevice(bob, 'bb');
});

/** Returns every delivery attempt of the test so far. */
async function deliverPushes() {
  await server.skipRetryDelays();
  await server.runJobs();
  return sendPush.mock.calls.map(([push]) => push);
}

function nudgeBob() {
  return alice.post('/nudges', buildNudge(bob));
}

describe('content', () => {
  it.each([
    [
      'Friend request',
      'circlet://friends?section=friends',
      async () => sendFriendRequest(await signInTestUser(server, 'Carol'), bob),
    ],
    [
      'New friend',
      'circlet://friends?section=activity',
      async () => makeFriends(bob, await signInTestUser(server, 'Carol')),
    ],
    ['Alice nudged you', 'circlet://friends?section=activity', nudgeBob],
    [
      'Challenge invitation',
      'circlet://challenges/challenge',
      () => createChallenge(alice, [bob]),
    ],
  ])('links "%s" to %s', async (title, url, causePush) => {
    await causePush();

    expect(await deliverPushes()).toMatchObject([
      {deviceToken: 'bb', environment: 'sandbox', title, url},
    ]);
  });

  it('announces a completion once, and passively', async () => {
    await shareRing(alice, {value: 50});
    await shareRing(alice, {value: 40});
    await shareRing(alice, {value: 50});

    expect(await deliverPushes()).toMatchObject([
      {body: 'Alice closed Pushups.', interruptionLevel: 'passive'},
    ]);
  });

  it('does not announce the completion of a past day', async () => {
    await shareRing(alice, {value: 50, day: '2027-02-28'});

    expect(await deliverPushes()).toEqual([]);
  });
});

describe('device tokens', () => {
  it('delivers to each signed-in device', async () => {
    await registerDevice(await signInTestUser(server, 'Bob'), 'cc');
    await nudgeBob();

    const pushes = await deliverPushes();

    expect(pushes.map(push => push.deviceToken).sort()).toEqual(['bb', 'cc']);
  });

  it('replaces the previous token of the same device', async () => {
    await registerDevice(bob, 'cc');
    await nudgeBob();

    expect(await deliverPushes()).toMatchObject([{deviceToken: 'cc'}]);
  });

  it('cancels a push when its device signs out', async () => {
    await nudgeBob();
    await bob.post('/auth/sign-out');

    expect(await deliverPushes()).toEqual([]);
  });

  it('cancels a push when another account registers its device', async () => {
    await nudgeBob();
    await registerDevice(alice, 'bb');

    expect(await deliverPushes()).toEqual([]);
  });

  it.each([
    ['removes a token that was unregistered after', '2027-03-01T13:00:00Z', []],
    [
      'keeps a token that was unregistered before',
      '2027-03-01T11:00:00Z',
      ['bb'],
    ],
  ])(
    '%s its latest registration',
    async (_outcome, unregisteredAt, expectedTokens) => {
      sendPush.mockResolvedValue({
        status: 'unregistered',
        unregisteredAt: new Date(unregisteredAt),
      });
      await nudgeBob();

      await deliverPushes();

      expect(await server.database('device_tokens').pluck('token')).toEqual(
        expectedTokens,
      );
    },
  );
});

describe('delivery', () => {
  it('retries only the push that failed', async () => {
    sendPush.mockRejectedValueOnce(new Error('status 503'));
    await nudgeBob();
    await nudgeBob();
    await deliverPushes();

    expect(await deliverPushes()).toHaveLength(3);
  });

  it.each([
    ['the ring is unshared', () => alice.delete('/snapshots/pushups')],
    [
      'the recipient blocks the owner',
      () => bob.post(`/friends/${alice.userId}/block`),
    ],
  ])(
    'cancels an undelivered completion when %s',
    async (_cause, revokeAccess) => {
      await shareRing(alice, {value: 50});

      await revokeAccess();

      expect(await deliverPushes()).toEqual([]);
    },
  );

  it('does not retry a refused push', async () => {
    sendPush.mockResolvedValue({status: 'refused', reason: 'BadDeviceToken'});
    await nudgeBob();
    await deliverPushes();

    expect(await deliverPushes()).toHaveLength(1);
  });

  it('pushes a challenge result from the worker, without any request', async () => {
    await createAcceptedChallenge(alice, [bob]);
    await deliverPushes();
    server.setNow('2027-03-05T00:00:00Z');
    const nextPush = new Promise(resolve =>
      sendPush.mockImplementation(async push => {
        resolve(push);
        return {status: 'delivered'};
      }),
    );

    const worker = startJobWorker(server.context);
    const push = await nextPush;
    await worker.stop();

    expect(push).toMatchObject({
      title: 'Pushups challenge',
      url: 'circlet://challenges/challenge',
    });
  });
});
