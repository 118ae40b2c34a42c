import {signInTestUser} from '../../test/support/signInTestUser';
import {
  acceptChallenge,
  buildAcceptance,
  buildChallenge,
  CHALLENGE_PATH,
  createChallenge,
  getChallenge,
} from './support/challengeRequests';
import {dumpDatabase} from './support/dumpDatabase';
import {addFriends, buildRefusal, signInAliceAndBob} from './support/requests';
import {setUpRouteTests} from './support/setUpRouteTests';

const server = setUpRouteTests();

let alice;
let bob;

beforeEach(async () => {
  [alice, bob] = await signInAliceAndBob(server);
});

describe('POST /challenges', () => {
  it('creates a pending challenge with the creator entered', async () => {
    const response = await alice.post('/challenges', buildChallenge([bob]));

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      status: 'pending',
      season: 1,
      startDay: '2027-03-02',
      endDay: '2027-03-04',
      ringId: 'creator-ring',
      participants: [
        {displayName: 'Alice', status: 'accepted'},
        {displayName: 'Bob', status: 'invited'},
      ],
    });
  });

  it('accepts ten participants', async () => {
    const friends = await addFriends(server, alice, 9);

    expect((await createChallenge(alice, friends)).participants).toHaveLength(
      10,
    );
  });

  it('makes one challenge when the response is lost and the queue retries a day later', async () => {
    await createChallenge(alice, [bob]);
    await acceptChallenge(bob);
    server.setNow('2027-03-02T12:00:00Z');

    await createChallenge(alice, [bob]);

    expect((await alice.get('/challenges')).body.challenges).toMatchObject([
      {status: 'active'},
    ]);
  });

  it('requires Pro', async () => {
    expect(await bob.post('/challenges', buildChallenge([alice]))).toEqual(
      buildRefusal(403, 'proRequired'),
    );
  });

  it('refuses the id of another user’s challenge', async () => {
    await createChallenge(alice, [bob]);
    await signInTestUser(server, 'Bob', {pro: true});

    expect(await bob.post('/challenges', buildChallenge([alice]))).toEqual(
      buildRefusal(409, 'idConflict'),
    );
  });

  it.each([
    [{friendIds: ['stranger']}, 404, 'friendNotFound'],
    [{friendIds: []}, 400, 'invalidRequest'],
    [{friendIds: ['same', 'same']}, 400, 'invalidRequest'],
    [{friendIds: [...'0123456789']}, 400, 'invalidRequest'],
    [{days: 0}, 400, 'invalidRequest'],
    [{days: 1.5}, 400, 'invalidRequest'],
    [{days: 31}, 400, 'invalidRequest'],
    [{startDay: '2027-03-01'}, 422, 'invalidStartDay'],
    [{startDay: '9999-12-31'}, 422, 'invalidStartDay'],
    [
      {startDay: '2027-03-02', timeZone: 'Pacific/Auckland'},
      422,
      'invalidStartDay',
    ],
  ])('refuses %j and changes nothing', async (overrides, status, code) => {
    const rowsBefore = await dumpDatabase(server);

    const response = await alice.post(
      '/challenges',
      buildChallenge([bob], overrides),
    );

    expect(response).toEqual(buildRefusal(status, code));
    expect(await dumpDatabase(server)).toEqual(rowsBefore);
  });
});

describe('an invitation', () => {
  beforeEach(() => createChallenge(alice, [bob]));

  function sendAcceptance(overrides = {}) {
    return bob.post(`${CHALLENGE_PATH}/accept`, buildAcceptance(overrides));
  }

  it('is listed for the invitee without an entered ring', async () => {
    expect((await bob.get('/challenges')).body.challenges).toMatchObject([
      {status: 'pending', ringId: null},
    ]);
  });

  it('can be accepted without Pro', async () => {
    await sendAcceptance();

    expect((await bob.get('/challenges')).body).toMatchObject({
      challenges: [{ringId: 'invitee-ring'}],
    });
  });

  it('can be accepted again with another ring', async () => {
    await sendAcceptance();
    server.setNow('2027-03-03T12:00:00Z');

    expect((await sendAcceptance({ringId: 'new-ring'})).body.ringId).toBe(
      'new-ring',
    );
  });

  it('requires a ring of the same source', async () => {
    expect(await sendAcceptance({source: 'steps'})).toEqual(
      buildRefusal(422, 'ringSourceMismatch'),
    );
  });

  it('expires when the start day begins', async () => {
    server.setNow('2027-03-02T00:00:00Z');

    expect(await sendAcceptance()).toEqual(
      buildRefusal(409, 'invitationClosed'),
    );
  });

  it('is no longer listed once it has expired', async () => {
    server.setNow('2027-03-02T00:00:00Z');

    expect((await bob.get('/challenges')).body).toEqual({
      challenges: [],
    });
  });

  it('cancels the challenge if it expires as the only one', async () => {
    server.setNow('2027-03-02T00:00:00Z');

    expect((await getChallenge(alice)).status).toBe('cancelled');
  });

  it('cancels the challenge if it is declined as the only one', async () => {
    await bob.post(`${CHALLENGE_PATH}/leave`);

    expect((await getChallenge(alice)).status).toBe('cancelled');
  });

  it('can be declined twice', async () => {
    await bob.post(`${CHALLENGE_PATH}/leave`);

    expect((await bob.post(`${CHALLENGE_PATH}/leave`)).status).toBe(204);
  });
});

it.each([
  ['deletes an old challenge that everyone has left', () => [alice, bob], []],
  ['keeps an old challenge that has a participant', () => [bob], ['challenge']],
])('%s', async (_outcome, getLeavingUsers, expectedIds) => {
  await createChallenge(alice, [bob]);
  for (const user of getLeavingUsers()) {
    await user.post(`${CHALLENGE_PATH}/leave`);
  }
  server.setNow('2027-04-15T00:00:00Z');

  await server.runJobs();

  expect(await server.database('challenges').pluck('id')).toEqual(expectedIds);
});

it('starts without the invitees who did not answer', async () => {
  const [silentFriend] = await addFriends(server, alice, 1);
  await createChallenge(alice, [bob, silentFriend]);
  await acceptChallenge(bob);
  server.setNow('2027-03-02T00:00:00Z');

  expect(await getChallenge(alice)).toMatchObject({
    status: 'active',
    participants: [{displayName: 'Alice'}, {displayName: 'Bob'}],
  });
});
