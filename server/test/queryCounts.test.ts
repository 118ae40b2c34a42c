import {requireSuccess} from '../../test/support/createApiClient';
import {
  sendFriendRequest,
  signInTestUser,
} from '../../test/support/signInTestUser';
import {
  buildAcceptance,
  buildChallenge,
  buildScores,
  CHALLENGE_PATH,
  createAcceptedChallenge,
} from './support/challengeRequests';
import {
  addFriends,
  buildNudge,
  buildSnapshot,
  registerDevice,
  shareRing,
} from './support/requests';
import {NOW, setUpRouteTests} from './support/setUpRouteTests';

const server = setUpRouteTests();

/** Gives Alice friends who each have a device, a closed ring and an entry in her challenge. */
async function signInAliceWithFriends(friendCount) {
  await server.reset();
  const alice = await signInTestUser(server, 'Alice', {pro: true});
  const friends = await addFriends(server, alice, friendCount);
  for (const [index, friend] of friends.entries()) {
    await registerDevice(friend, `a${index}`);
    await shareRing(friend, {value: 50});
  }
  await createAcceptedChallenge(alice, friends, {recurring: true});
  server.setNow('2027-03-02T09:00:00Z');
  await server.runJobs();
  return {alice, friends};
}

async function countQueriesByRoute(friendCount) {
  const {alice, friends} = await signInAliceWithFriends(friendCount);
  const stranger = await signInTestUser(server, 'Stranger');
  const requestId = await sendFriendRequest(
    await signInTestUser(server, 'Requester'),
    alice,
  );
  const requests = [
    ['GET', '/profile'],
    ['GET', '/friends'],
    ['GET', '/friends/:friend/snapshots'],
    ['GET', '/feed'],
    ['GET', '/challenges'],
    ['GET', CHALLENGE_PATH],
    ['PATCH', '/profile', {displayName: 'Renamed'}],
    [
      'POST',
      '/friends/request',
      {id: 'request', inviteCode: stranger.inviteCode},
    ],
    ['POST', '/friends/respond', {requestId, accept: true}],
    ['PUT', '/snapshots', buildSnapshot({day: '2027-03-02', value: 50})],
    ['DELETE', '/snapshots/pushups'],
    ['PUT', '/shared-rings', {ringIds: [], recordedAt: NOW}],
    ['POST', '/nudges', buildNudge(friends[0])],
    [
      'POST',
      '/challenges',
      buildChallenge(friends, {id: 'second', startDay: '2027-03-09'}),
    ],
    ['POST', `${CHALLENGE_PATH}/accept`, buildAcceptance()],
    ['POST', '/scores', buildScores({'2027-03-02': 10})],
    ['POST', `${CHALLENGE_PATH}/stop-recurrence`],
    ['POST', `${CHALLENGE_PATH}/leave`],
    ['POST', '/friends/:friend/report', {id: 'report', reason: 'spam'}],
    ['DELETE', '/friends/:friend'],
    ['POST', '/friends/:friend/block'],
    ['DELETE', '/account'],
  ];

  const queryCounts = {};
  for (const [method, path, body] of requests) {
    const onQuery = jest.fn();
    server.database.on('query', onQuery);
    await requireSuccess(
      alice.sendRequest(
        method,
        path.replace(':friend', friends[0].userId),
        body,
      ),
    );
    server.database.removeListener('query', onQuery);
    queryCounts[`${method} ${path}`] = onQuery.mock.calls.length;
  }
  return queryCounts;
}

it('runs as many queries on each route with nine friends as with two', async () => {
  expect(await countQueriesByRoute(9)).toEqual(await countQueriesByRoute(2));
});

it('authenticates and stores a snapshot in two queries', async () => {
  const {alice} = await signInAliceWithFriends(2);
  const onQuery = jest.fn();
  server.database.on('query', onQuery);

  await shareRing(alice);

  expect(onQuery).toHaveBeenCalledTimes(2);
});
