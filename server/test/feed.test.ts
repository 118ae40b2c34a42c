import {
  listVisibleRings,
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

/** Bob's feed also holds the accepted friend request. */
async function closeRings(ringCount) {
  for (let index = 0; index < ringCount; index++) {
    await shareRing(alice, {ringId: `ring-${index}`, value: 50});
  }
}

async function getFeedPage(cursor?) {
  return (await bob.get(cursor ? `/feed?cursor=${cursor}` : '/feed')).body;
}

describe('GET /feed', () => {
  it('lists the newest item first', async () => {
    await closeRings(1);

    expect((await getFeedPage()).items).toMatchObject([
      {type: 'completion'},
      {type: 'friendAccepted'},
    ]);
  });

  it('has no cursor when the items fill exactly one page', async () => {
    await closeRings(29);

    const page = await getFeedPage();

    expect(page.items).toHaveLength(30);
    expect(page.nextCursor).toBeNull();
  });

  it('continues from the cursor although a new item has arrived', async () => {
    await closeRings(30);
    const {nextCursor} = await getFeedPage();
    await shareRing(alice, {value: 50});

    expect(await getFeedPage(nextCursor)).toMatchObject({
      items: [{type: 'friendAccepted'}],
      nextCursor: null,
    });
  });
});

describe('the expiry job', () => {
  it.each([
    ['keeps', '2027-03-31T11:00:00Z', 1],
    ['deletes', '2027-04-01T00:00:00Z', 0],
  ])(
    '%s a snapshot and a feed item of 1 March at %s',
    async (_outcome, now, expectedCount) => {
      await shareRing(alice);
      server.setNow(now);

      await server.runJobs();

      expect(await listVisibleRings(bob, alice)).toHaveLength(expectedCount);
      expect((await getFeedPage()).items).toHaveLength(expectedCount);
    },
  );
});
