import {
  buildScores,
  createAcceptedChallenge,
  getChallenge,
  uploadScores,
} from './support/challengeRequests';
import {dumpDatabase} from './support/dumpDatabase';
import {
  addFriends,
  buildRefusal,
  listFeedItems,
  registerDevice,
  signInAliceAndBob,
} from './support/requests';
import {setUpRouteTests} from './support/setUpRouteTests';

const server = setUpRouteTests();

let alice;
let bob;

describe('on the second of three days', () => {
  beforeEach(async () => {
    [alice, bob] = await signInAliceAndBob(server);
    await createAcceptedChallenge(alice, [bob]);
    server.setNow('2027-03-03T12:00:00Z');
  });

  it('lists the leader first, with daily amounts and the last update', async () => {
    await uploadScores(bob, {'2027-03-02': 20, '2027-03-03': 5.5});

    expect((await getChallenge(alice)).participants).toMatchObject([
      {
        displayName: 'Bob',
        dailyAmounts: [20, 5.5, 0],
        total: 25.5,
        lastUpdatedAt: '2027-03-03T12:00:00.000Z',
      },
      {
        displayName: 'Alice',
        dailyAmounts: [0, 0, 0],
        total: 0,
        lastUpdatedAt: null,
      },
    ]);
  });

  it('replaces a day’s total, so an undo lowers it', async () => {
    await uploadScores(bob, {'2027-03-03': 30});
    await uploadScores(bob, {'2027-03-03': 20});

    expect((await getChallenge(bob)).participants[0].total).toBe(20);
  });

  it('ignores a retry that arrives after a newer score', async () => {
    await uploadScores(
      bob,
      {'2027-03-03': 30},
      {recordedAt: '2027-03-03T11:00:00.000Z'},
    );
    await uploadScores(
      bob,
      {'2027-03-03': 20},
      {recordedAt: '2027-03-03T10:00:00.000Z'},
    );

    expect((await getChallenge(bob)).participants[0].total).toBe(30);
  });

  it.each([
    [{day: '2027-03-03', amount: -1}, 400, 'invalidRequest'],
    [{day: '2027-03-02', amount: 1}, 400, 'invalidRequest'],
    [null, 400, 'invalidRequest'],
    [{day: '2027-03-01', amount: 1}, 422, 'dayOutsideChallenge'],
    [{day: '2027-03-05', amount: 1}, 422, 'dayOutsideChallenge'],
    [{day: '2027-03-04', amount: 1}, 422, 'dayNotStarted'],
  ])(
    'refuses a score for 2 March together with %j, and changes nothing',
    async (score, status, code) => {
      const scores = [{day: '2027-03-02', amount: 10}, score];
      await uploadScores(bob, {'2027-03-02': 5});
      const rowsBefore = await dumpDatabase(server);

      const response = await bob.post(
        '/scores',
        buildScores({}, {scores, timeZone: 'Europe/Berlin'}),
      );

      expect(response).toEqual(buildRefusal(status, code));
      expect(await dumpDatabase(server)).toEqual(rowsBefore);
    },
  );
});

describe('after Alice has won 30 to 20', () => {
  beforeEach(async () => {
    [alice, bob] = await signInAliceAndBob(server);
    await createAcceptedChallenge(alice, [bob]);
    server.setNow('2027-03-02T12:00:00Z');
    await uploadScores(alice, {'2027-03-02': 30});
    await uploadScores(bob, {'2027-03-02': 20});
    server.setNow('2027-03-05T00:00:00Z');
  });

  it('shows the result before the job has run', async () => {
    expect(await getChallenge(bob)).toMatchObject({
      status: 'finished',
      winnerIds: [alice.userId],
    });
  });

  it('adds a feed item for both from the job', async () => {
    await server.runJobs();

    const payload = {
      challengeId: 'challenge',
      metric: 'Pushups',
      season: 1,
      winners: [{userId: alice.userId, displayName: 'Alice'}],
    };
    expect(await listFeedItems(alice, 'challengeResult')).toMatchObject([
      {payload},
    ]);
    expect(await listFeedItems(bob, 'challengeResult')).toMatchObject([
      {payload},
    ]);
  });

  it('changes the winner of the same feed item with a late score', async () => {
    await server.runJobs();
    const [{id}] = await listFeedItems(alice, 'challengeResult');
    server.setNow('2027-03-06T23:59:59Z');

    await uploadScores(bob, {'2027-03-04': 11});

    expect((await getChallenge(alice)).winnerIds).toEqual([bob.userId]);
    expect(await listFeedItems(alice, 'challengeResult')).toMatchObject([
      {id, payload: {winners: [{displayName: 'Bob'}]}},
    ]);
  });

  it('counts a tie as a win for both', async () => {
    await uploadScores(bob, {'2027-03-04': 10});

    expect(await getChallenge(alice)).toMatchObject({
      winnerIds: [alice.userId, bob.userId],
      participants: [{seasonWinCount: 1}, {seasonWinCount: 1}],
    });
  });

  it.each([
    [9, []],
    [11, ['A late score changed the result.']],
  ])(
    'pushes only a changed result: a late %i sends %j',
    async (amount, expectedBodies) => {
      await server.runJobs();
      await registerDevice(alice);

      await uploadScores(bob, {'2027-03-04': amount});
      await server.runJobs();

      expect(server.sentPushes.map(push => push.body)).toEqual(expectedBodies);
    },
  );

  it('counts a score that was queued through three days of server downtime', async () => {
    server.setNow('2027-03-08T00:00:00Z');
    await server.runJobs();

    await uploadScores(bob, {'2027-03-04': 11});

    expect((await getChallenge(alice)).winnerIds).toEqual([bob.userId]);
  });

  it('refuses a score 48 hours after the result', async () => {
    await server.runJobs();
    server.setNow('2027-03-07T00:00:00Z');

    expect(await bob.post('/scores', buildScores({'2027-03-04': 11}))).toEqual(
      buildRefusal(409, 'seasonClosed'),
    );
  });

  it('keeps the totals after the season has closed', async () => {
    await server.runJobs();
    server.setNow('2027-04-20T00:00:00Z');
    await server.runJobs();

    expect(await getChallenge(bob)).toMatchObject({
      participants: [{total: 30}, {total: 20}],
    });
  });
});

it('gives a late score no win over a winner who has left', async () => {
  [alice, bob] = await signInAliceAndBob(server);
  const [carol] = await addFriends(server, alice, 1);
  await createAcceptedChallenge(alice, [bob, carol]);
  server.setNow('2027-03-04T12:00:00Z');
  await uploadScores(carol, {'2027-03-04': 100});
  server.setNow('2027-03-05T12:00:00Z');
  await carol.delete('/account');

  await uploadScores(bob, {'2027-03-04': 1});

  expect((await getChallenge(bob)).winnerIds).toEqual([]);
});
