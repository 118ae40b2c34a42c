import {listDays} from '../../../common/day';
import {buildDeviceEntry} from '../../../test/support/buildDeviceEntry';
import {createTestServices} from '../../../test/support/createTestServices';
import {seedDayValues, seedRing} from '../../../test/support/seedRings';
import {
  startTestStore,
  waitForListeners,
} from '../../../test/support/startTestStore';
import {undoEntry} from '../rings/logThunks';
import {selectRingProgress} from '../rings/ringSelectors';

const REMINDER_ID = 'reminder:pushups:2027-01-04';

let services;
let testStore;

beforeEach(async () => {
  services = await createTestServices();
  services.push.permission = 'granted';
  testStore = await startTestStore(services);
  await seedRing(testStore, {reminderTime: '18:00'});
  await waitForListeners();
});

function getProgress() {
  return selectRingProgress(testStore.getState(), 'pushups');
}

async function deliverEvents(events) {
  events.forEach(event => services.deviceSync.deliverEvent(event));
  await waitForListeners();
}

async function listPendingIds() {
  return (await services.push.listPending()).map(({id}) => id);
}

describe('runs', () => {
  it('when the inbox changes', async () => {
    await deliverEvents([buildDeviceEntry()]);

    expect(getProgress().today.value).toBe(10);
  });

  it('at launch', async () => {
    await testStore.stop();
    services.deviceSync.writeEvent(buildDeviceEntry());

    testStore = await startTestStore(services);

    expect(getProgress().today.value).toBe(10);
  });

  it.each(['emitForeground', 'emitBackgroundRefresh'])(
    'on %s',
    async method => {
      services.deviceSync.writeEvent(buildDeviceEntry());

      services.lifecycle[method]();
      await waitForListeners();

      expect(getProgress().today.value).toBe(10);
    },
  );
});

it('deletes an imported file', async () => {
  await deliverEvents([buildDeviceEntry()]);

  expect(services.deviceSync.inboxFiles).toEqual([]);
});

it('imports an inbox of several batches', async () => {
  await deliverEvents(
    Array.from({length: 650}, () => buildDeviceEntry({delta: 1})),
  );

  expect(getProgress().today.value).toBe(650);
});

describe('with a corrupt file before a valid one', () => {
  beforeEach(async () => {
    services.deviceSync.inboxFiles.push({
      fileName: 'corrupt.json',
      content: '{',
    });
    await deliverEvents([buildDeviceEntry()]);
  });

  it('quarantines the corrupt file', () => {
    expect(services.deviceSync.quarantinedFileNames).toEqual(['corrupt.json']);
  });

  it('imports the valid file', () => {
    expect(getProgress().today.value).toBe(10);
  });
});

it('acknowledges the event of a deleted ring', async () => {
  await deliverEvents([buildDeviceEntry({id: 'orphan', ringId: 'deleted'})]);

  expect(services.deviceSync.readSnapshot().processedEventIds).toEqual([
    'orphan',
  ]);
});

it('keeps an entry undone when the watch resends it', async () => {
  const entry = buildDeviceEntry({device: 'watch'});
  await deliverEvents([entry]);
  await testStore.dispatch(undoEntry(entry));

  await deliverEvents([entry]);

  expect(getProgress().today.value).toBe(0);
});

it('joins two streaks when the watch delivers the day between them', async () => {
  await testStore.moveToDay('2027-01-10');
  await seedDayValues(testStore, 'pushups', [
    ...listDays('2027-01-04', '2027-01-06'),
    ...listDays('2027-01-08', '2027-01-10'),
  ]);

  await deliverEvents([
    buildDeviceEntry({device: 'watch', day: '2027-01-07', delta: 50}),
  ]);

  expect(getProgress()).toMatchObject({
    streak: {current: 7, best: 7},
    badges: [{milestone: 7}],
  });
});

it.each(['widget', 'voice', 'watch'])(
  'cancels today’s reminder when a %s entry completes the ring',
  async device => {
    await deliverEvents([buildDeviceEntry({device, delta: 50})]);

    expect(await listPendingIds()).not.toContain(REMINDER_ID);
  },
);

it('restores a reminder that Swift removed before the watch subtracted again', async () => {
  await services.push.cancel(REMINDER_ID);

  await deliverEvents([
    buildDeviceEntry({device: 'watch', delta: 50}),
    buildDeviceEntry({device: 'watch', delta: -10}),
  ]);

  expect(await listPendingIds()).toContain(REMINDER_ID);
});
