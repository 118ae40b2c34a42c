import {
  CHALLENGE_PATH,
  createAcceptedChallenge,
  getChallenge,
  uploadScores,
} from './support/challengeRequests';
import {
  addFriends,
  buildRefusal,
  listFeedItems,
  refundPurchase,
  registerDevice,
  signInAliceAndBob,
} from './support/requests';
import {setUpRouteTests} from './support/setUpRouteTests';

const server = setUpRouteTests();

let alice;
let bob;

beforeEach(async () => {
  [alice, bob] = await signInAliceAndBob(server);
});

/** Seasons last three days from 2 March. The clock stops on 3 March, with Bob in the lead. */
async function startRecurringChallenge(friends) {
  await createAcceptedChallenge(alice, friends, {recurring: true});
  server.setNow('2027-03-03T12:00:00Z');
  await uploadScores(bob, {'2027-03-02': 20});
}

describe('with two participants', () => {
  beforeEach(() => startRecurringChallenge([bob]));

  it('starts season 2 from zero on the day after season 1', async () => {
    server.setNow('2027-03-05T00:00:00Z');

    expect(await getChallenge(alice)).toMatchObject({
      status: 'active',
      season: 2,
      startDay: '2027-03-05',
      endDay: '2027-03-07',
      winnerIds: [],
      results: [{season: 1, winnerIds: [bob.userId]}],
      participants: [
        {displayName: 'Alice', total: 0, seasonWinCount: 0},
        {displayName: 'Bob', total: 0, seasonWinCount: 1},
      ],
    });
  });

  it('shows each viewer the season of their own day', async () => {
    await bob.patch('/profile', {timeZone: 'Asia/Tokyo'});
    server.setNow('2027-03-05T00:00:00+09:00');

    expect((await getChallenge(bob)).season).toBe(2);
    expect((await getChallenge(alice)).season).toBe(1);
  });

  it('keeps a closed season’s result when a later one changes', async () => {
    server.setNow('2027-03-05T00:00:00Z');
    await server.runJobs();
    server.setNow('2027-03-08T12:00:00Z');

    await uploadScores(alice, {'2027-03-07': 5});

    expect((await getChallenge(alice)).results).toMatchObject([
      {season: 2, winnerIds: [alice.userId]},
      {season: 1, winnerIds: [bob.userId]},
    ]);
  });

  it('deletes the scores of a season that is closed and no longer displayed', async () => {
    for (const day of ['2027-03-05', '2027-03-08', '2027-03-11']) {
      server.setNow(day);
      await uploadScores(bob, {[day]: 1});
    }

    expect(
      await server.database('challenge_scores').pluck('day'),
    ).not.toContain('2027-03-02');
  });

  it('publishes every season that ended during downtime', async () => {
    server.setNow('2027-03-12T12:00:00Z');

    await server.runJobs();

    const items = await listFeedItems(alice, 'challengeResult');
    expect(items.map(item => item.payload.season)).toEqual([3, 2, 1]);
  });

  it('shows the current season after downtime', async () => {
    server.setNow('2027-03-12T12:00:00Z');

    expect(await getChallenge(alice)).toMatchObject({
      status: 'active',
      season: 4,
    });
  });

  it('sends one push for the seasons that ended during downtime', async () => {
    await registerDevice(alice);
    server.setNow('2027-03-12T12:00:00Z');

    await server.runJobs();

    expect(server.sentPushes).toHaveLength(1);
  });

  it('lets only the creator stop the recurrence', async () => {
    expect(await bob.post(`${CHALLENGE_PATH}/stop-recurrence`)).toEqual(
      buildRefusal(403, 'notChallengeCreator'),
    );
  });

  it('does not add a season when the stop is repeated later', async () => {
    await alice.post(`${CHALLENGE_PATH}/stop-recurrence`);
    server.setNow('2027-03-06T12:00:00Z');

    const response = await alice.post(`${CHALLENGE_PATH}/stop-recurrence`);

    expect(response.body).toMatchObject({status: 'finished', lastSeason: 1});
  });

  it.each([
    ['leaves', () => bob.post(`${CHALLENGE_PATH}/leave`)],
    ['deletes the account', () => bob.delete('/account')],
  ])('is cancelled when the opponent %s', async (_action, removeOpponent) => {
    await removeOpponent();
    server.setNow('2027-03-12T12:00:00Z');

    expect(await getChallenge(alice)).toMatchObject({
      status: 'cancelled',
      season: 1,
      results: [],
    });
  });
});

describe.each([
  [
    'stops the recurrence',
    () => alice.post(`${CHALLENGE_PATH}/stop-recurrence`),
  ],
  ['is refunded', () => refundPurchase(server, 'alice')],
  ['leaves', () => alice.post(`${CHALLENGE_PATH}/leave`)],
  ['deletes the account', () => alice.delete('/account')],
])(
  'with three participants, when the creator %s mid-season',
  (_action, endRecurrence) => {
    beforeEach(async () => {
      await startRecurringChallenge([
        bob,
        ...(await addFriends(server, alice, 1)),
      ]);
      await endRecurrence();
    });

    it('continues the running season', async () => {
      expect(await getChallenge(bob)).toMatchObject({
        status: 'active',
        recurring: false,
      });
    });

    it('finishes without another season', async () => {
      server.setNow('2027-03-12T12:00:00Z');

      expect(await getChallenge(bob)).toMatchObject({
        status: 'finished',
        season: 1,
        winnerIds: [bob.userId],
      });
    });
  },
);
