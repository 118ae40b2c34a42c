import {fakeAppleIdentity} from '../../dev/server/fakeServices';
import {
  createApiClient,
  requireSuccess,
} from '../../test/support/createApiClient';
import {signInTestUser} from '../../test/support/signInTestUser';
import {
  createAcceptedChallenge,
  uploadScores,
} from './support/challengeRequests';
import {dumpDatabase} from './support/dumpDatabase';
import {
  addFriends,
  buildNudge,
  getFriends,
  registerDevice,
  shareRing,
  signInAliceAndBob,
} from './support/requests';
import {NOW, setUpRouteTests} from './support/setUpRouteTests';

const revokeAuthorization = jest.fn();
const verifyNotification = jest.fn();
const server = setUpRouteTests({
  appleIdentity: {
    ...fakeAppleIdentity,
    revokeAuthorization,
    verifyNotification,
  },
});

let alice;
let bob;

beforeEach(async () => {
  jest.resetAllMocks();
  [alice, bob] = await signInAliceAndBob(server);
});

/** Gives Alice a row in every table, and leaves pushes from and to her undelivered. */
async function useEveryFeature() {
  const [blockedFriend] = await addFriends(server, alice, 1);
  await registerDevice(alice, 'aa');
  await registerDevice(bob, 'bb');
  await createAcceptedChallenge(alice, [bob], {days: 1, recurring: true});
  server.setNow('2027-03-03T12:00:00Z');
  await uploadScores(alice, {'2027-03-02': 10});
  await server.runJobs();
  await shareRing(alice, {day: '2027-03-03', value: 50});
  await shareRing(bob, {day: '2027-03-03', value: 50});
  await requireSuccess(alice.post('/nudges', buildNudge(bob)));
  await requireSuccess(alice.post(`/friends/${blockedFriend.userId}/block`));
  await requireSuccess(
    bob.post(`/friends/${alice.userId}/report`, {id: 'report', reason: 'spam'}),
  );
}

function sendAppleEvent(type, appleUserId = 'alice') {
  verifyNotification.mockResolvedValue({
    type,
    appleUserId,
    occurredAt: new Date(NOW),
  });
  return createApiClient(server).post('/apple/account-notifications', {
    payload: 'signed',
  });
}

describe('PATCH /profile', () => {
  it('shows the trimmed name to friends', async () => {
    await alice.patch('/profile', {displayName: " Al'; -- :id ? $1 "});

    expect((await getFriends(bob)).friends[0].displayName).toBe(
      "Al'; -- :id ? $1",
    );
  });

  it('counts an emoji sequence as one character', async () => {
    const displayName = '👨‍👩‍👧‍👦'.repeat(30);

    expect(await alice.patch('/profile', {displayName})).toMatchObject({
      status: 200,
      body: {displayName},
    });
  });

  it('changes only the editable fields that it receives', async () => {
    await bob.patch('/profile', {timeZone: 'Asia/Tokyo', pro: true});

    expect((await bob.get('/profile')).body).toMatchObject({
      displayName: 'Bob',
      timeZone: 'Asia/Tokyo',
      pro: false,
    });
  });
});

describe('DELETE /account', () => {
  it('leaves the user’s id and name in no table', async () => {
    await useEveryFeature();
    const alicePattern = new RegExp(`${alice.userId}|alice`, 'i');

    await requireSuccess(alice.delete('/account'));

    const lines = (await dumpDatabase(server)).filter(line =>
      alicePattern.test(line),
    );
    // The test's transaction id is the lowercase name.
    expect(lines).toEqual([
      expect.stringContaining(
        'purchases: {"original_transaction_id":"alice","user_id":null',
      ),
    ]);
  });

  it('deletes a challenge with its last participant', async () => {
    await createAcceptedChallenge(alice, [bob]);

    await alice.delete('/account');
    await bob.delete('/account');

    expect(await server.database('challenges')).toEqual([]);
  });

  it('revokes the Apple authorization', async () => {
    await alice.delete('/account');
    await server.runJobs();

    expect(revokeAuthorization.mock.calls).toEqual([['fake-refresh-token']]);
  });

  it('keeps no refresh token after the revocation', async () => {
    await alice.delete('/account');
    await bob.delete('/account');
    await server.runJobs();

    expect((await dumpDatabase(server)).join()).not.toContain(
      'fake-refresh-token',
    );
  });

  it('retries the revocation when Apple is unavailable', async () => {
    revokeAuthorization.mockRejectedValueOnce(new Error('status 503'));
    await alice.delete('/account');
    await server.runJobs();

    await server.skipRetryDelays();
    await server.runJobs();

    expect(revokeAuthorization).toHaveBeenCalledTimes(2);
  });
});

describe('POST /apple/account-notifications', () => {
  it('deletes the account of a deleted Apple Account', async () => {
    await sendAppleEvent('accountDeleted');

    expect((await getFriends(bob)).friends).toEqual([]);
  });

  it('signs the user out when consent is revoked', async () => {
    await sendAppleEvent('consentRevoked');

    expect((await alice.get('/profile')).status).toBe(401);
  });

  it('keeps an auth session that is newer than the revocation', async () => {
    server.setNow('2027-03-01T13:00:00Z');
    const newPhone = await signInTestUser(server, 'Alice');

    await sendAppleEvent('consentRevoked');

    expect((await newPhone.get('/profile')).status).toBe(200);
  });

  it('acknowledges an event for an unknown user', async () => {
    expect((await sendAppleEvent('accountDeleted', 'unknown')).status).toBe(
      200,
    );
  });
});
