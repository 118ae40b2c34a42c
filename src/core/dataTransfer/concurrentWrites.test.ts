import {listDays} from '../../../common/day';
import {buildDeviceEntry} from '../../../test/support/buildDeviceEntry';
import {
  createBackupBytes,
  importBytes,
  restoreBytes,
} from '../../../test/support/dataTransfer';
import {buildCircletCsv} from '../../../test/support/importFiles';
import {seedRing} from '../../../test/support/seedRings';
import {
  startTestStore,
  waitForListeners,
} from '../../../test/support/startTestStore';
import {logAmount} from '../rings/logThunks';
import {selectRingProgress} from '../rings/ringSelectors';

let app;

function getProgress(ringId = 'pushups') {
  return selectRingProgress(app.getState(), ringId);
}

async function deliverEntry() {
  app.services.deviceSync.deliverEvent(buildDeviceEntry({delta: 10}));
  await waitForListeners();
}

beforeEach(async () => {
  app = await startTestStore();
});

describe('restoring a backup with a value of 20 today', () => {
  let backupBytes;

  beforeEach(async () => {
    await app.dispatch(logAmount(await seedRing(app), 20));
    backupBytes = await createBackupBytes(app);
  });

  it('adds an entry that arrives during the restore', async () => {
    await restoreBytes(app, backupBytes, deliverEntry);
    await waitForListeners();

    expect(getProgress().today.value).toBe(30);
  });

  it('adds an entry that reached a new phone before the restore', async () => {
    app = await startTestStore();
    await deliverEntry();

    await restoreBytes(app, backupBytes);
    await waitForListeners();

    expect(getProgress().today.value).toBe(30);
  });

  it('shows the new day if midnight passes during the restore', async () => {
    await restoreBytes(app, backupBytes, () =>
      app.moveToDay('2027-01-05', '00:00'),
    );

    expect(getProgress().today).toMatchObject({day: '2027-01-05', value: 0});
  });
});

it('adds an entry that arrives during an import', async () => {
  await seedRing(app);
  const bytes = buildCircletCsv([{date: '2027-01-04', value: 20}]);

  await importBytes(app, bytes, deliverEntry);
  await waitForListeners();

  expect(getProgress().today.value).toBe(30);
});

it('reads the Health days since the backup if a refresh overlaps the restore', async () => {
  const {health} = app.services;
  for (const day of listDays('2027-01-04', '2027-01-31')) {
    health.setDailySum('steps', day, 6000);
  }
  await seedRing(app, {name: 'Steps', source: 'steps', goal: 5000});
  await waitForListeners();
  const backupBytes = await createBackupBytes(app);
  await app.moveToDay('2027-01-30');
  let finishRead;
  jest
    .spyOn(health, 'listDailySums')
    .mockReturnValueOnce(new Promise(resolve => (finishRead = resolve)));
  await app.moveToDay('2027-01-31');

  await restoreBytes(app, backupBytes, async () => finishRead({}));

  expect(getProgress('steps').streak.current).toBe(28);
});
