import {
  addFriends,
  buildNudge,
  buildRefusal,
  getFriends,
  listFeedItems,
  shareRing,
  signInAliceAndBob,
} from './support/requests';
import {setUpRouteTests} from './support/setUpRouteTests';

const server = setUpRouteTests();

let alice;
let bob;

beforeEach(async () => {
  [alice, bob] = await signInAliceAndBob(server, ['Asia/Tokyo', 'UTC']);
});

function nudgeBob(overrides = {}) {
  return alice.post('/nudges', buildNudge(bob, overrides));
}

it('shows the sender and the ring in the recipient’s feed', async () => {
  await shareRing(bob);

  await nudgeBob({ringId: 'pushups'});

  expect(await listFeedItems(bob, 'nudge')).toMatchObject([
    {
      payload: {
        user: {displayName: 'Alice'},
        ring: {ringId: 'pushups', name: 'Pushups'},
      },
    },
  ]);
});

it('sends a general nudge for a ring that is not shared', async () => {
  await nudgeBob({ringId: 'pushups'});

  expect(await listFeedItems(bob, 'nudge')).toMatchObject([
    {payload: {ring: null}},
  ]);
});

it('reports how many nudges remain', async () => {
  await nudgeBob();

  expect((await getFriends(alice)).friends[0].remainingNudgeCount).toBe(2);
});

it('requires Pro', async () => {
  expect(await bob.post('/nudges', buildNudge(alice))).toEqual(
    buildRefusal(403, 'proRequired'),
  );
});

describe('after three nudges', () => {
  beforeEach(async () => {
    await nudgeBob();
    await nudgeBob();
    await nudgeBob({id: 'third'});
  });

  it('refuses a fourth', async () => {
    expect(await nudgeBob()).toEqual(buildRefusal(429, 'nudgeLimitReached'));
  });

  it('acknowledges a retry of the third', async () => {
    expect((await nudgeBob({id: 'third'})).status).toBe(204);
  });

  it('allows a nudge to another friend', async () => {
    const [friend] = await addFriends(server, alice, 1);

    expect((await alice.post('/nudges', buildNudge(friend))).status).toBe(204);
  });

  it('allows more from the sender’s midnight', async () => {
    server.setNow('2027-03-02T00:00:00+09:00');

    expect((await nudgeBob()).status).toBe(204);
  });
});
