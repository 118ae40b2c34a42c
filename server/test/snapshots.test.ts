import {
  buildRefusal,
  buildSnapshot,
  getFriends,
  listFeedItems,
  listVisibleRings,
  shareRing,
  signInAliceAndBob,
} from './support/requests';
import {NOW, setUpRouteTests} from './support/setUpRouteTests';

const EARLIER = '2027-03-01T11:00:00.000Z';

const server = setUpRouteTests();

let alice;
let bob;

beforeEach(async () => {
  [alice, bob] = await signInAliceAndBob(server);
});

describe('PUT /snapshots', () => {
  it('shows the ring in the friend’s list', async () => {
    await shareRing(alice);

    expect((await getFriends(bob)).friends[0].rings).toEqual([
      {
        ringId: 'pushups',
        name: 'Pushups',
        colorHex: '#00AEEF',
        unit: 'reps',
        day: '2027-03-01',
        value: 20,
        goal: 50,
        active: true,
      },
    ]);
  });

  it('accepts a total above the limit of one logged amount', async () => {
    await shareRing(alice, {value: 250_000.125});

    expect(await listVisibleRings(bob, alice)).toMatchObject([
      {value: 250_000.125},
    ]);
  });

  it('shows only the latest day of a ring', async () => {
    await shareRing(alice, {day: '2027-02-28'});
    await shareRing(alice, {day: '2027-02-27'});

    expect(await listVisibleRings(bob, alice)).toMatchObject([
      {day: '2027-02-28'},
    ]);
  });

  it('follows the owner back across the date line', async () => {
    await shareRing(alice, {day: '2027-03-02', timeZone: 'Pacific/Auckland'});
    await shareRing(alice, {day: '2027-03-01', timeZone: 'Pacific/Honolulu'});

    expect((await getFriends(bob)).friends).toMatchObject([
      {today: '2027-03-01', rings: [{day: '2027-03-01'}]},
    ]);
  });

  it('keeps the owner’s time zone when an upload from before the trip arrives late', async () => {
    await alice.patch('/profile', {timeZone: 'Pacific/Auckland'});

    await shareRing(alice, {timeZone: 'UTC', recordedAt: EARLIER});

    expect((await getFriends(bob)).friends[0].today).toBe('2027-03-02');
  });

  it('stores a lone surrogate as U+FFFD', async () => {
    await shareRing(alice, {name: 'Run \ud83c'});

    expect(await listVisibleRings(bob, alice)).toMatchObject([
      {name: 'Run \ufffd'},
    ]);
  });

  it('ignores a retry that arrives after a newer write', async () => {
    await shareRing(alice, {value: 30});
    await shareRing(alice, {value: 20, recordedAt: EARLIER});

    expect(await listVisibleRings(bob, alice)).toMatchObject([{value: 30}]);
  });

  it('replaces a write from a clock that was set ahead', async () => {
    await shareRing(alice, {value: 30, recordedAt: '2030-01-01T00:00:00.000Z'});
    await shareRing(alice, {value: 40});

    expect(await listVisibleRings(bob, alice)).toMatchObject([{value: 40}]);
  });

  it('stores the snapshot under the caller, whatever the body says', async () => {
    await shareRing(alice, {ownerId: bob.userId});

    expect(await listVisibleRings(alice, bob)).toEqual([]);
  });

  it('refuses a day that has not started', async () => {
    const response = await alice.put(
      '/snapshots',
      buildSnapshot({day: '2027-03-02'}),
    );

    expect(response).toEqual(buildRefusal(422, 'dayNotStarted'));
  });

  it('discards a day that has already expired', async () => {
    await shareRing(alice, {day: '0000-01-01'});

    expect(await listVisibleRings(bob, alice)).toEqual([]);
  });
});

describe('a completion', () => {
  it('makes one feed item per ring and day', async () => {
    await shareRing(alice, {value: 50});
    await shareRing(alice, {value: 60});

    expect(await listFeedItems(bob, 'completion')).toEqual([
      {
        id: expect.any(String),
        at: NOW,
        type: 'completion',
        payload: {
          user: {userId: alice.userId, displayName: 'Alice'},
          ringName: 'Pushups',
          colorHex: '#00AEEF',
          unit: 'reps',
          day: '2027-03-01',
          value: 60,
        },
      },
    ]);
  });

  it('leaves the feed on undo', async () => {
    await shareRing(alice, {value: 50});
    await shareRing(alice, {value: 40});

    expect(await listFeedItems(bob, 'completion')).toEqual([]);
  });

  it('returns to the feed when the ring closes again', async () => {
    await shareRing(alice, {value: 50});
    await shareRing(alice, {value: 40});
    await shareRing(alice, {value: 50});

    expect(await listFeedItems(bob, 'completion')).toHaveLength(1);
  });
});

describe.each([
  ['DELETE /snapshots/:ringId', () => alice.delete('/snapshots/pushups')],
  [
    'PUT /shared-rings',
    () => alice.put('/shared-rings', {ringIds: ['water'], recordedAt: NOW}),
  ],
])('unsharing with %s', (_route, unsharePushups) => {
  beforeEach(async () => {
    await shareRing(alice, {value: 50, day: '2027-02-28'});
    await shareRing(alice, {value: 50});
    await shareRing(alice, {value: 50, ringId: 'water', name: 'Water'});
    await unsharePushups();
  });

  it('removes only that ring from the friend’s view', async () => {
    expect(await listVisibleRings(bob, alice)).toMatchObject([{name: 'Water'}]);
  });

  it('removes only that ring from the friend’s feed', async () => {
    expect(await listFeedItems(bob, 'completion')).toMatchObject([
      {payload: {ringName: 'Water'}},
    ]);
  });
});

it('ignores a delayed upload of a ring that was unshared with the clock set ahead', async () => {
  await alice.put('/shared-rings', {
    ringIds: [],
    recordedAt: '2030-01-01T00:00:00.000Z',
  });

  await shareRing(alice);

  expect(await listVisibleRings(bob, alice)).toEqual([]);
});

describe('after PUT /shared-rings', () => {
  beforeEach(() =>
    alice.put('/shared-rings', {ringIds: ['water'], recordedAt: NOW}),
  );

  it('ignores a delayed upload of an unlisted ring', async () => {
    await shareRing(alice, {recordedAt: EARLIER});

    expect(await listVisibleRings(bob, alice)).toEqual([]);
  });

  it('accepts a delayed upload of a listed ring', async () => {
    await shareRing(alice, {ringId: 'water', recordedAt: EARLIER});

    expect(await listVisibleRings(bob, alice)).toHaveLength(1);
  });

  it('accepts a ring that is shared later', async () => {
    await shareRing(alice, {recordedAt: '2027-03-01T12:00:01.000Z'});

    expect(await listVisibleRings(bob, alice)).toHaveLength(1);
  });
});
