import {
  buildChallenge,
  buildScores,
  createAcceptedChallenge,
  createChallenge,
} from './support/challengeRequests';
import {buildRefusal, signInAliceAndBob} from './support/requests';
import {setUpRouteTests} from './support/setUpRouteTests';

const server = setUpRouteTests();

let alice;
let bob;

beforeEach(async () => {
  [alice, bob] = await signInAliceAndBob(server);
});

async function waitForBlockedQuery() {
  let blockedQuery;
  while (!blockedQuery) {
    blockedQuery = await server
      .database('pg_stat_activity')
      .whereRaw('datname = current_database()')
      .where('wait_event_type', 'Lock')
      .first();
  }
}

it('refuses a challenge whose creator is refunded during the request', async () => {
  const refund = await server.database.transaction();
  await refund('users').where('id', alice.userId).update({pro: false});

  const response = alice.post(
    '/challenges',
    buildChallenge([bob], {recurring: true}),
  );
  await waitForBlockedQuery();
  await refund.commit();

  expect(await response).toEqual(buildRefusal(403, 'proRequired'));
});

it('locks challenges in id order for a late score from a new time zone', async () => {
  await createAcceptedChallenge(alice, [bob]);
  await createChallenge(alice, [bob], {id: 'later', startDay: '2027-03-20'});
  server.setNow('2027-03-05T12:00:00Z');
  await server.runJobs();
  const transaction = await server.database.transaction();
  await transaction('challenges').where('id', 'challenge').forNoKeyUpdate();

  const response = bob.post(
    '/scores',
    buildScores({'2027-03-04': 1}, {timeZone: 'Asia/Tokyo'}),
  );
  await waitForBlockedQuery();
  const lockableRows = await transaction('challenges')
    .forNoKeyUpdate()
    .skipLocked()
    .select('id');
  await transaction.commit();
  await response;

  expect(lockableRows).toContainEqual({id: 'later'});
});

it('locks a purchase before its user for an account deletion, as a refund does', async () => {
  const refund = await server.database.transaction();
  await refund('purchases').where('user_id', alice.userId).forNoKeyUpdate();

  const response = alice.delete('/account');
  await waitForBlockedQuery();
  const lockableRows = await refund('users')
    .forNoKeyUpdate()
    .skipLocked()
    .select('id');
  await refund.commit();
  await response;

  expect(lockableRows).toContainEqual({id: alice.userId});
});
