import {
  fetchVisibleRings,
  uploadSnapshot,
} from '../../../test/support/friendActivity';
import {interceptRequest} from '../../../test/support/interceptRequest';
import {setUpTestServer} from '../../../test/support/setUpTestServer';
import {
  makeFriends,
  signInTestUser,
} from '../../../test/support/signInTestUser';
import {
  dispatchAndSync,
  relaunchAndSync,
  startSharingStore,
  waitForEmptyQueue,
} from '../../../test/support/startSignedInStore';
import {deleteKeyValue} from '../../database/keyValueRepository';
import {logAmount} from '../rings/logThunks';
import {setRingSharing} from '../rings/ringThunks';

const server = setUpTestServer();
let maya;
let ben;

beforeEach(async () => {
  maya = await startSharingStore(server, 'Maya');
  ben = await signInTestUser(server, 'Ben');
  await makeFriends(maya, ben);
});

describe('a launch', () => {
  it('uploads the current snapshot again', async () => {
    await server.database('snapshots').delete();

    await relaunchAndSync(maya);

    expect(await fetchVisibleRings(ben)).toMatchObject([{name: 'Pushups'}]);
  });

  it('deletes the snapshots of a ring that the phone does not share', async () => {
    await maya.put('/shared-rings', {
      ringIds: ['pushups', 'water'],
      recordedAt: '2027-01-04T15:00:00.000Z',
    });
    await uploadSnapshot(maya, {ringId: 'water', name: 'Water'});

    await relaunchAndSync(maya);

    expect(await fetchVisibleRings(ben)).toMatchObject([{name: 'Pushups'}]);
  });
});

describe('after a force-quit before the queue was persisted', () => {
  it.each([
    ['a log', logAmount('pushups', 10), [{value: 10}]],
    ['unsharing', setRingSharing(['pushups'], false), []],
  ])('delivers %s', async (_description, thunk, expectedRings) => {
    const {clock, database, network} = maya.services;
    network.setOnline(false);
    await maya.dispatch(thunk);
    await maya.stop();
    await database.runTransaction(transaction =>
      deleteKeyValue(transaction, 'persist:syncQueue'),
    );
    clock.advanceTime(1000);
    network.setOnline(true);

    await relaunchAndSync(maya);

    expect(await fetchVisibleRings(ben)).toMatchObject(expectedRings);
  });
});

describe('a snapshot that reaches the server after unsharing', () => {
  it.each([
    ['correct', '2027-01-04', '09:00'],
    ['3 minutes ahead', '2027-01-04', '09:03'],
    ['a year ahead', '2028-01-04', '09:00'],
  ])('stays hidden if the clock was %s', async (_description, day, time) => {
    const {services} = maya;
    await maya.moveToDay(day, time);
    await dispatchAndSync(maya, logAmount('pushups', 10));
    await maya.moveToDay('2027-01-04', '09:00');
    await waitForEmptyQueue(maya);
    const interception = interceptRequest(services, '/snapshots');
    await maya.dispatch(logAmount('pushups', 10));
    const {failConnection, sendToServer} = await interception;

    services.clock.advanceTime(1000);
    await maya.dispatch(setRingSharing(['pushups'], false));
    failConnection();
    services.network.setOnline(true);
    await waitForEmptyQueue(maya);
    await sendToServer();

    expect(await fetchVisibleRings(ben)).toEqual([]);
  });
});

it('uploads a snapshot that was refused before its day began, on foreground', async () => {
  server.setNow('2027-01-04T23:50:00-06:00');
  await maya.moveToDay('2027-01-05', '00:05');
  await dispatchAndSync(maya, logAmount('pushups', 10));
  server.setNow('2027-01-05T00:00:00-06:00');

  maya.services.lifecycle.emitForeground();
  await waitForEmptyQueue(maya);

  expect(await fetchVisibleRings(ben)).toMatchObject([
    {day: '2027-01-05', value: 10},
  ]);
});
