import {createApiClient} from '../../test/support/createApiClient';
import {
  sendFriendRequest,
  signInTestUser,
} from '../../test/support/signInTestUser';
import {startServerInstance} from '../../test/support/startTestServer';
import {
  buildChallenge,
  buildScores,
  CHALLENGE_PATH,
  createAcceptedChallenge,
  getChallenge,
} from './support/challengeRequests';
import {
  buildNudge,
  buildSnapshot,
  getFriends,
  listFeedItems,
  registerDevice,
  signInAliceAndBob,
} from './support/requests';
import {setUpRouteTests} from './support/setUpRouteTests';

const server = setUpRouteTests();

let secondServer;
let alice;
let bob;

beforeEach(async () => {
  secondServer = await startServerInstance(server.databaseUrl, {
    getNow: server.context.getNow,
  });
  [alice, bob] = await signInAliceAndBob(server);
});

afterEach(() => secondServer.stop());

/** Sends each `[user, method, path, body]` at once, alternating between the instances. Returns the sorted statuses. */
async function sendConcurrently(requests) {
  const responses = await Promise.all(
    requests.map(([user, ...request], index) =>
      createApiClient(
        index % 2 ? secondServer : server,
        user.token,
      ).sendRequest(...request),
    ),
  );
  return responses.map(response => response.status).sort();
}

function signInUsers(count) {
  return Promise.all(
    Array.from({length: count}, (_, index) =>
      signInTestUser(server, `User ${index}`),
    ),
  );
}

it('stores exactly 3 of 20 concurrent nudges', async () => {
  const statuses = await sendConcurrently(
    Array.from({length: 20}, () => [alice, 'POST', '/nudges', buildNudge(bob)]),
  );

  expect(statuses).toEqual([...Array(3).fill(204), ...Array(17).fill(429)]);
  expect(await server.database('nudges')).toHaveLength(3);
});

it.each([
  ['accepts ten requests', other => [other, bob]],
  ['has ten requests accepted', other => [bob, other]],
])(
  'keeps the friend limit when a free user %s at once',
  async (_scenario, getParties) => {
    const acceptances = [];
    for (const other of await signInUsers(10)) {
      const [requester, addressee] = getParties(other);
      const requestId = await sendFriendRequest(requester, addressee);
      acceptances.push([
        addressee,
        'POST',
        '/friends/respond',
        {requestId, accept: true},
      ]);
    }

    const statuses = await sendConcurrently(acceptances);

    expect(statuses.at(-1)).toBeLessThan(500);
    expect((await getFriends(bob)).friends).toHaveLength(3);
  },
);

it.each([
  ['nudge', 204, async () => [alice, 'POST', '/nudges', buildNudge(bob)]],
  [
    'completion',
    204,
    async () => [alice, 'PUT', '/snapshots', buildSnapshot({value: 50})],
  ],
  [
    'challenge',
    201,
    async () => [alice, 'POST', '/challenges', buildChallenge([bob])],
  ],
  [
    'friend request',
    200,
    async () => [
      await signInTestUser(server, 'Carol'),
      'POST',
      '/friends/request',
      {id: 'request', inviteCode: bob.inviteCode},
    ],
  ],
])('applies a repeated %s once', async (_write, status, buildRequest) => {
  await registerDevice(bob);

  const statuses = await sendConcurrently(Array(10).fill(await buildRequest()));

  await server.runJobs();
  expect(statuses).toEqual(Array(10).fill(status));
  expect(server.sentPushes).toHaveLength(1);
});

describe('when a season has ended', () => {
  beforeEach(async () => {
    await createAcceptedChallenge(alice, [bob], {recurring: true});
    server.setNow('2027-03-05T00:00:00Z');
  });

  it('finalizes it once among concurrent jobs and reads', async () => {
    const [statuses] = await Promise.all([
      sendConcurrently(Array(6).fill([bob, 'GET', CHALLENGE_PATH])),
      server.runJobs(),
      secondServer.runJobs(),
    ]);

    expect(statuses).toEqual(Array(6).fill(200));
    expect(await server.database('challenge_results')).toHaveLength(1);
    expect(await listFeedItems(alice, 'challengeResult')).toHaveLength(1);
    expect(await listFeedItems(bob, 'challengeResult')).toHaveLength(1);
  });

  it('picks the winner from both of two concurrent late scores', async () => {
    await sendConcurrently([
      [alice, 'POST', '/scores', buildScores({'2027-03-04': 20})],
      [bob, 'POST', '/scores', buildScores({'2027-03-04': 10})],
    ]);

    expect((await getChallenge(bob)).results).toMatchObject([
      {winnerIds: [alice.userId]},
    ]);
  });
});
