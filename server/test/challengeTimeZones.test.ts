import {
  createAcceptedChallenge,
  getChallenge,
  uploadScores,
} from './support/challengeRequests';
import {signInAliceAndBob} from './support/requests';
import {setUpRouteTests} from './support/setUpRouteTests';

const server = setUpRouteTests();

let alice;
let bob;

describe('with Alice in Los Angeles and Bob in Tokyo', () => {
  beforeEach(async () => {
    [alice, bob] = await signInAliceAndBob(server, [
      'America/Los_Angeles',
      'Asia/Tokyo',
    ]);
    await createAcceptedChallenge(alice, [bob]);
  });

  it('starts for each at their own midnight', async () => {
    server.setNow('2027-03-02T00:00:00+09:00');

    expect(await getChallenge(bob)).toMatchObject({
      status: 'active',
    });
    expect(await getChallenge(alice)).toMatchObject({
      status: 'pending',
    });
  });

  it('counts Tokyo’s first score before the start day begins for the creator', async () => {
    server.setNow('2027-03-02T08:00:00+09:00');

    await uploadScores(bob, {'2027-03-02': 10});

    expect((await getChallenge(alice)).participants[0].total).toBe(10);
  });

  it('publishes no result while the last day continues in Los Angeles', async () => {
    server.setNow('2027-03-04T23:59:59-08:00');

    expect(await getChallenge(bob)).toMatchObject({
      status: 'active',
      winnerIds: [],
    });
  });

  it('counts the last evening in Los Angeles', async () => {
    server.setNow('2027-03-04T23:00:00-08:00');
    await uploadScores(bob, {'2027-03-04': 10});
    await uploadScores(alice, {'2027-03-04': 11});
    server.setNow('2027-03-05T00:00:00-08:00');

    expect(await getChallenge(bob)).toMatchObject({
      status: 'finished',
      winnerIds: [alice.userId],
    });
  });

  it('ends at Tokyo’s midnight once Alice has traveled there', async () => {
    server.setNow('2027-03-03T12:00:00Z');
    await server.runJobs();
    await uploadScores(alice, {'2027-03-03': 1}, {timeZone: 'Asia/Tokyo'});
    server.setNow('2027-03-05T00:00:00+09:00');

    expect((await getChallenge(bob)).status).toBe('finished');
  });

  it('keeps Bob’s last day open when an upload from before his flight west arrives late', async () => {
    server.setNow('2027-03-04T12:00:00Z');
    await bob.patch('/profile', {timeZone: 'Pacific/Honolulu'});
    await uploadScores(
      bob,
      {'2027-03-03': 1},
      {timeZone: 'Asia/Tokyo', recordedAt: '2027-03-03T12:00:00.000Z'},
    );
    server.setNow('2027-03-04T23:59:59-10:00');

    expect((await getChallenge(bob)).status).toBe('active');
  });
});

it('counts the same date for participants who are 25 hours apart', async () => {
  [alice, bob] = await signInAliceAndBob(server, [
    'Pacific/Pago_Pago',
    'Pacific/Kiritimati',
  ]);
  await createAcceptedChallenge(alice, [bob], {days: 1});
  await uploadScores(bob, {'2027-03-02': 10});
  server.setNow('2027-03-02T23:59:59-11:00');
  await uploadScores(alice, {'2027-03-02': 10});
  server.setNow('2027-03-03T00:00:00-11:00');

  expect((await getChallenge(bob)).winnerIds).toEqual([
    alice.userId,
    bob.userId,
  ]);
});
