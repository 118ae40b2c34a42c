import {
  fetchFeedPayloads,
  fetchVisibleRings,
} from '../../../test/support/friendActivity';
import {seedRing} from '../../../test/support/seedRings';
import {setUpTestServer} from '../../../test/support/setUpTestServer';
import {
  makeFriends,
  signInTestUser,
} from '../../../test/support/signInTestUser';
import {
  dispatchAndSync,
  signInStore,
  startSharingStore,
  waitForEmptyQueue,
} from '../../../test/support/startSignedInStore';
import {waitForListeners} from '../../../test/support/startTestStore';
import {signedOut} from '../account/accountSlice';
import {markRestDays, setDayValue} from '../rings/historyThunks';
import {logAmount, undoEntry} from '../rings/logThunks';
import {selectRingProgress} from '../rings/ringSelectors';
import {
  archiveRing,
  deleteRing,
  setRingSharing,
  updateRing,
} from '../rings/ringThunks';
import {selectQueuedRequests} from '../syncQueue/syncQueueSelectors';

const server = setUpTestServer();
let maya;
let ben;

async function moveToDay(day) {
  server.setNow(`${day}T15:00:00Z`);
  await maya.moveToDay(day);
}

async function listQueuedSnapshots() {
  await waitForListeners();
  return selectQueuedRequests(maya.getState())
    .filter(request => request.url === '/snapshots')
    .map(request => request.body);
}

beforeEach(async () => {
  maya = await startSharingStore(server, 'Maya');
  ben = await signInTestUser(server, 'Ben');
  await makeFriends(maya, ben);
});

describe('a shared ring', () => {
  it.each([
    ['a log', logAmount('pushups', 10), {value: 10}],
    ['a new name', updateRing('pushups', {name: 'Dips'}), {name: 'Dips'}],
    ['a new goal', updateRing('pushups', {goal: 80}), {goal: 80}],
    [
      'a rest day',
      markRestDays(['pushups'], {startDay: '2027-01-04', endDay: '2027-01-04'}),
      {active: false},
    ],
  ])('uploads %s', async (_description, thunk, expectedFields) => {
    await dispatchAndSync(maya, thunk);

    expect(await fetchVisibleRings(ben)).toMatchObject([expectedFields]);
  });

  it('uploads the new day at midnight', async () => {
    await moveToDay('2027-01-05');
    await waitForEmptyQueue(maya);

    expect(await fetchVisibleRings(ben)).toMatchObject([
      {day: '2027-01-05', value: 0},
    ]);
  });

  it('removes the completion after an undo', async () => {
    await dispatchAndSync(maya, logAmount('pushups', 50));
    const {todayEntries} = selectRingProgress(maya.getState(), 'pushups');

    await dispatchAndSync(maya, undoEntry(todayEntries[0]));

    expect(await fetchFeedPayloads(ben, 'completion')).toEqual([]);
  });

  it.each(['2027-01-05', '2027-01-24'])(
    'removes the completion after its day is edited on %s',
    async editDay => {
      await dispatchAndSync(maya, logAmount('pushups', 50));
      await moveToDay(editDay);

      await dispatchAndSync(maya, setDayValue('pushups', '2027-01-04', 0));

      expect(await fetchFeedPayloads(ben, 'completion')).toEqual([]);
    },
  );

  it('uploads no day from before it was shared', async () => {
    await dispatchAndSync(maya, setDayValue('pushups', '2027-01-03', 50));

    expect(await fetchFeedPayloads(ben, 'completion')).toEqual([]);
  });

  it.each([
    ['unshared', setRingSharing(['pushups'], false)],
    ['archived', archiveRing('pushups')],
    ['deleted', deleteRing('pushups')],
  ])('is deleted from the server when %s', async (_description, thunk) => {
    await dispatchAndSync(maya, thunk);

    expect(await server.database('snapshots')).toEqual([]);
  });

  it('is uploaded again after signing out and in', async () => {
    maya.dispatch(signedOut());

    await signInStore(maya);

    expect(await fetchVisibleRings(ben)).toMatchObject([{name: 'Pushups'}]);
  });
});

describe('offline', () => {
  beforeEach(() => maya.services.network.setOnline(false));

  it('queues nothing for a ring that is not shared', async () => {
    await seedRing(maya, {name: 'Water'});

    await maya.dispatch(logAmount('water', 10));

    expect(await listQueuedSnapshots()).toEqual([]);
  });

  it('coalesces the logs of one day', async () => {
    await maya.dispatch(logAmount('pushups', 10));
    await maya.dispatch(logAmount('pushups', 10));

    expect(await listQueuedSnapshots()).toMatchObject([{value: 20}]);
  });

  it('discards unsent snapshots on unsharing', async () => {
    await maya.dispatch(logAmount('pushups', 50));

    await maya.dispatch(setRingSharing(['pushups'], false));

    expect(await listQueuedSnapshots()).toEqual([]);
  });

  it('delivers a completion of the previous day on reconnection', async () => {
    await maya.dispatch(logAmount('pushups', 50));
    await moveToDay('2027-01-05');

    maya.services.network.setOnline(true);
    await waitForEmptyQueue(maya);

    expect(await fetchFeedPayloads(ben, 'completion')).toMatchObject([
      {day: '2027-01-04', value: 50},
    ]);
  });
});
