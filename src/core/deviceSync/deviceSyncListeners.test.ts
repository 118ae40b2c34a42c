import {addDays} from '../../../common/day';
import {buildDeviceEntry} from '../../../test/support/buildDeviceEntry';
import {seedDayValues, seedRing} from '../../../test/support/seedRings';
import {
  startTestStore,
  waitForListeners,
} from '../../../test/support/startTestStore';
import {DARK_THEME} from '../../theme/theme';
import {markRestDays} from '../rings/historyThunks';
import {logAmount} from '../rings/logThunks';
import {archiveRing, updateRing} from '../rings/ringThunks';
import {selectToast} from '../toast/toastSlice';

let testStore;
let deviceSync;

beforeEach(async () => {
  testStore = await startTestStore();
  deviceSync = testStore.services.deviceSync;
  await seedRing(testStore);
  await waitForListeners();
});

async function dispatchAndWait(action) {
  await testStore.dispatch(action);
  await waitForListeners();
}

function getPublishedRing() {
  return deviceSync.readSnapshot().clusters[0].rings[0];
}

it('publishes a snapshot at launch', async () => {
  await testStore.stop();
  deviceSync.snapshotJson = null;

  await startTestStore(testStore.services);

  expect(getPublishedRing().name).toBe('Pushups');
});

it('publishes the new value after a log', async () => {
  await dispatchAndWait(logAmount('pushups', 10));

  expect(getPublishedRing().daySums).toEqual({'2027-01-04': 10});
});

it('omits the values before yesterday', async () => {
  await seedDayValues(testStore, 'pushups', ['2027-01-02', '2027-01-03']);
  await waitForListeners();

  expect(getPublishedRing().daySums).toEqual({'2027-01-03': 50});
});

it('publishes the value of a watch that is already on the next day', async () => {
  deviceSync.deliverEvent(
    buildDeviceEntry({device: 'watch', day: '2027-01-05'}),
  );
  await waitForListeners();

  expect(getPublishedRing().daySums).toEqual({'2027-01-05': 10});
});

it('publishes the color that the dark theme draws', async () => {
  await dispatchAndWait(updateRing('pushups', {colorHex: '#5C2E91'}));

  expect(getPublishedRing().darkColorHex).toBe(
    DARK_THEME.getRingColor('#5C2E91'),
  );
});

it('omits a cluster whose only ring is archived', async () => {
  await dispatchAndWait(archiveRing('pushups'));

  expect(deviceSync.readSnapshot().clusters).toEqual([]);
});

it('publishes at most ten breaks of a ring', async () => {
  for (let weekIndex = 0; weekIndex < 12; weekIndex += 1) {
    const day = addDays('2027-01-05', weekIndex * 7);
    await dispatchAndWait(
      markRestDays(['pushups'], {startDay: day, endDay: day}),
    );
  }

  expect(getPublishedRing().restRanges).toHaveLength(10);
});

it('combines the logs made during a publication into one more', async () => {
  let finishPublication;
  const publishSnapshot = jest
    .spyOn(deviceSync, 'publishSnapshot')
    .mockReturnValueOnce(new Promise(resolve => (finishPublication = resolve)));
  for (let logCount = 0; logCount < 5; logCount += 1) {
    await dispatchAndWait(logAmount('pushups', 10));
  }

  finishPublication();
  await waitForListeners();

  expect(publishSnapshot).toHaveBeenCalledTimes(2);
  expect(getPublishedRing().daySums).toEqual({'2027-01-04': 50});
});

describe('after a failed publication', () => {
  beforeEach(async () => {
    jest
      .spyOn(deviceSync, 'publishSnapshot')
      .mockRejectedValueOnce(new Error('Disk full'));
    await dispatchAndWait(logAmount('pushups', 10));
  });

  it('tells the user', () => {
    expect(selectToast(testStore.getState()).message).toBe(
      'Couldn’t sync with your widgets and watch. Nothing was lost. (Disk full)',
    );
  });

  it('publishes again when the app enters the foreground', async () => {
    testStore.services.lifecycle.emitForeground();
    await waitForListeners();

    expect(getPublishedRing().daySums).toEqual({'2027-01-04': 10});
  });
});
