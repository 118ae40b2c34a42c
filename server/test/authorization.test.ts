import {
  createApiClient,
  requireSuccess,
} from '../../test/support/createApiClient';
import {
  makeFriends,
  sendFriendRequest,
  signInTestUser,
} from '../../test/support/signInTestUser';
import {
  buildAcceptance,
  buildChallenge,
  buildScores,
  CHALLENGE_PATH,
  createAcceptedChallenge,
  uploadScores,
} from './support/challengeRequests';
import {dumpDatabase} from './support/dumpDatabase';
import {
  buildNudge,
  buildRefusal,
  buildSnapshot,
  registerDevice,
  shareRing,
  signInAliceAndBob,
} from './support/requests';
import {NOW, setUpRouteTests} from './support/setUpRouteTests';

const PRIVATE_NAME = 'Private ring';

const server = setUpRouteTests();

let alice;
let outsider;
let requestIdToAlice;

// Each request names Alice's data wherever the route allows it. The status is what anyone
// but her friend gets; a 2xx route acts on the caller's own data.
const ROUTES = [
  ['GET', '/profile', 200],
  [
    'PATCH',
    '/profile',
    200,
    () => ({userId: alice.userId, displayName: 'Renamed'}),
  ],
  ['PUT', '/profile/pro', 400, () => ({signedTransaction: 'alice'})],
  ['PUT', '/device-tokens', 204, () => ({token: 'bb', environment: 'sandbox'})],
  ['POST', '/auth/sign-out', 204],
  ['DELETE', '/account', 204, () => ({userId: alice.userId})],
  ['GET', '/friends', 200],
  ['GET', '/friends/:alice/snapshots', 404],
  [
    'POST',
    '/friends/request',
    404,
    () => ({id: requestIdToAlice, inviteCode: 'AAAAAAAA'}),
  ],
  [
    'POST',
    '/friends/respond',
    404,
    () => ({requestId: requestIdToAlice, accept: true}),
  ],
  ['DELETE', '/friends/:alice', 204],
  ['POST', '/friends/:alice/block', 'moderationStatus'],
  [
    'POST',
    '/friends/:alice/report',
    'moderationStatus',
    () => ({id: 'report', reason: 'spam'}),
  ],
  [
    'PUT',
    '/snapshots',
    204,
    () => buildSnapshot({ownerId: alice.userId, value: 99}),
  ],
  ['DELETE', '/snapshots/pushups', 204],
  ['PUT', '/shared-rings', 204, () => ({ringIds: [], recordedAt: NOW})],
  ['POST', '/nudges', 404, () => buildNudge(alice, {ringId: 'pushups'})],
  ['GET', '/feed', 200],
  ['GET', '/challenges', 200],
  [
    'POST',
    '/challenges',
    404,
    () => buildChallenge([alice], {id: 'other', startDay: '2027-03-09'}),
  ],
  ['GET', CHALLENGE_PATH, 404],
  ['POST', `${CHALLENGE_PATH}/accept`, 404, buildAcceptance],
  ['POST', `${CHALLENGE_PATH}/leave`, 404],
  ['POST', `${CHALLENGE_PATH}/stop-recurrence`, 404],
  ['POST', '/scores', 404, () => buildScores({'2027-03-02': 99})],
].map(([method, path, status, buildBody]) => ({
  method,
  path,
  status,
  buildBody,
}));

const RELATIONSHIPS = [
  {name: 'a stranger', moderationStatus: 404, establish: async () => {}},
  {
    name: 'a pending friend',
    moderationStatus: 204,
    establish: () => sendFriendRequest(outsider, alice),
  },
  {
    name: 'a removed friend',
    moderationStatus: 204,
    establish: () => endFriendship('DELETE', `/friends/${outsider.userId}`),
  },
  {
    name: 'a blocked friend',
    moderationStatus: 204,
    establish: () => endFriendship('POST', `/friends/${outsider.userId}/block`),
  },
];

async function endFriendship(method, path) {
  await makeFriends(outsider, alice);
  await shareRing(alice, {name: PRIVATE_NAME, value: 50});
  await requireSuccess(alice.sendRequest(method, path));
}

function sendRequest(client, {method, path, buildBody}) {
  return client.sendRequest(
    method,
    path.replace(':alice', alice.userId),
    buildBody?.(),
  );
}

/** Returns Alice's rows and her feed. Rows that also name the outsider belong to both. */
async function readAliceData() {
  const rows = (await dumpDatabase(server)).filter(
    line => line.includes(alice.userId) && !line.includes(outsider.userId),
  );
  return {rows, feed: await alice.get('/feed')};
}

beforeEach(async () => {
  let bob;
  [alice, bob] = await signInAliceAndBob(server);
  outsider = await signInTestUser(server, 'Outsider', {pro: true});
  requestIdToAlice = await sendFriendRequest(
    await signInTestUser(server, 'Carol'),
    alice,
  );
  await createAcceptedChallenge(alice, [bob], {
    metric: PRIVATE_NAME,
    recurring: true,
  });
  await registerDevice(alice);
  server.setNow('2027-03-02T09:00:00Z');
  await uploadScores(alice, {'2027-03-02': 10});
});

it.each(ROUTES)('$method $path requires a valid token', async route => {
  const refusal = buildRefusal(401, 'unauthorized');

  expect(await sendRequest(createApiClient(server), route)).toEqual(refusal);
  expect(await sendRequest(createApiClient(server, 'unknown'), route)).toEqual(
    refusal,
  );
});

describe.each(RELATIONSHIPS)('$name', ({moderationStatus, establish}) => {
  beforeEach(async () => {
    await establish();
    await shareRing(alice, {name: PRIVATE_NAME, day: '2027-03-02', value: 50});
  });

  it.each(ROUTES)(
    'neither reads nor changes the user’s data with $method $path',
    async route => {
      const dataBefore = await readAliceData();

      const response = await sendRequest(outsider, route);

      expect(response.status).toBe(
        route.status === 'moderationStatus' ? moderationStatus : route.status,
      );
      expect(JSON.stringify(response.body)).not.toContain(PRIVATE_NAME);
      expect(await readAliceData()).toEqual(dataBefore);
    },
  );
});
