import {makeFriends} from '../../test/support/signInTestUser';
import {
  acceptChallenge,
  buildAcceptance,
  CHALLENGE_PATH,
  createAcceptedChallenge,
  createChallenge,
  getChallenge,
} from './support/challengeRequests';
import {
  addFriends,
  buildNudge,
  buildRefusal,
  getFriends,
  shareRing,
  signInAliceAndBob,
} from './support/requests';
import {setUpRouteTests} from './support/setUpRouteTests';

const server = setUpRouteTests();

let alice;
let bob;

beforeEach(async () => {
  [alice, bob] = await signInAliceAndBob(server);
});

function removeAlice() {
  return bob.delete(`/friends/${alice.userId}`);
}

function blockAlice() {
  return bob.post(`/friends/${alice.userId}/block`);
}

describe.each([
  ['removing', removeAlice],
  ['blocking', blockAlice],
])('%s a friend', (_action, endFriendship) => {
  it('ends the friendship for both', async () => {
    await endFriendship();

    expect((await getFriends(alice)).friends).toEqual([]);
    expect((await getFriends(bob)).friends).toEqual([]);
  });

  it('removes each from the other’s feed', async () => {
    await shareRing(bob, {value: 50});
    await alice.post('/nudges', buildNudge(bob));

    await endFriendship();

    expect((await alice.get('/feed')).body.items).toEqual([]);
    expect((await bob.get('/feed')).body.items).toEqual([]);
  });

  it('leaves the challenges in common', async () => {
    await createAcceptedChallenge(alice, [bob]);

    await endFriendship();

    expect(await getChallenge(alice)).toMatchObject({
      status: 'cancelled',
      participants: [{displayName: 'Alice'}],
    });
  });

  it('succeeds when repeated', async () => {
    await endFriendship();

    expect((await endFriendship()).status).toBe(204);
  });

  it('can be undone by a new request', async () => {
    await endFriendship();

    await makeFriends(bob, alice);

    expect((await getFriends(bob)).friends).toHaveLength(1);
    expect(await server.database('blocks')).toEqual([]);
  });
});

describe('a block', () => {
  it('makes the blocker’s invite code look unknown', async () => {
    await blockAlice();

    const response = await alice.post('/friends/request', {
      id: 'request',
      inviteCode: bob.inviteCode,
    });

    expect(response).toEqual(buildRefusal(404, 'inviteCodeNotFound'));
  });

  it('keeps the two out of a common friend’s challenge', async () => {
    const [carol] = await addFriends(server, alice, 1);
    await makeFriends(carol, bob);
    await bob.post(`/friends/${carol.userId}/block`);
    await createChallenge(alice, [bob, carol]);
    await acceptChallenge(bob);

    const response = await carol.post(
      `${CHALLENGE_PATH}/accept`,
      buildAcceptance(),
    );

    expect(response).toEqual(buildRefusal(409, 'invitationClosed'));
  });
});

it('stores a repeated report once', async () => {
  const report = {id: 'report', reason: 'harassment'};

  await bob.post(`/friends/${alice.userId}/report`, report);
  await bob.post(`/friends/${alice.userId}/report`, report);

  expect(await server.database('reports')).toMatchObject([
    {reporter_id: bob.userId, reported_id: alice.userId, reason: 'harassment'},
  ]);
});
