import {randomUUID} from 'node:crypto';
import {buildFakeRefundNotification} from '../../../dev/testAccounts';
import {
  createApiClient,
  requireSuccess,
} from '../../../test/support/createApiClient';
import {
  makeFriends,
  signInTestUser,
} from '../../../test/support/signInTestUser';
import {NOW, TODAY} from './setUpRouteTests';

export function buildSnapshot(overrides = {}) {
  return {
    ringId: 'pushups',
    name: 'Pushups',
    colorHex: '#00AEEF',
    unit: 'reps',
    day: TODAY,
    value: 20,
    goal: 50,
    active: true,
    timeZone: 'UTC',
    recordedAt: NOW,
    ...overrides,
  };
}

export function buildNudge(recipient, overrides = {}) {
  return {id: randomUUID(), toId: recipient.userId, ringId: null, ...overrides};
}

/** Signs in Alice, who has Pro, and her friend Bob, who does not. */
export async function signInAliceAndBob(
  server,
  [aliceTimeZone, bobTimeZone] = ['UTC', 'UTC'],
) {
  const alice = await signInTestUser(server, 'Alice', {
    pro: true,
    timeZone: aliceTimeZone,
  });
  const bob = await signInTestUser(server, 'Bob', {timeZone: bobTimeZone});
  await makeFriends(alice, bob);
  return [alice, bob];
}

/** Signs in `count` new users as friends of `user`. */
export async function addFriends(server, user, count) {
  const friends = [];
  for (let index = 0; index < count; index++) {
    const friend = await signInTestUser(server, randomUUID());
    await makeFriends(friend, user);
    friends.push(friend);
  }
  return friends;
}

export function shareRing(user, overrides = {}) {
  const snapshot = buildSnapshot({timeZone: user.timeZone, ...overrides});
  return requireSuccess(user.put('/snapshots', snapshot));
}

export function registerDevice(user, token = 'aa') {
  return requireSuccess(
    user.put('/device-tokens', {token, environment: 'sandbox'}),
  );
}

export function refundPurchase(server, transactionId) {
  const signedPayload = buildFakeRefundNotification(transactionId);
  return requireSuccess(
    createApiClient(server).post('/apple/purchase-notifications', {
      signedPayload,
    }),
  );
}

export function getFriends(user) {
  return requireSuccess(user.get('/friends'));
}

export async function listVisibleRings(viewer, owner) {
  const friend = await requireSuccess(
    viewer.get(`/friends/${owner.userId}/snapshots`),
  );
  return friend.rings;
}

export async function listFeedItems(user, type) {
  const {items} = await requireSuccess(user.get('/feed'));
  return items.filter(item => item.type === type);
}

/** Matches a refusal with `toEqual`. */
export function buildRefusal(status, code) {
  return {status, body: {code, message: expect.any(String)}};
}
