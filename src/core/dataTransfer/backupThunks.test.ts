import {strFromU8, unzipSync} from 'fflate';
import {VERSION_1_BACKUP} from '../../../test/support/backupFixture';
import {buildDeviceEntry} from '../../../test/support/buildDeviceEntry';
import {
  createBackupBytes,
  dumpRingTables,
  failAtSecondRing,
  findRingsByName,
  restoreBytes,
} from '../../../test/support/dataTransfer';
import {seedDayValues, seedRing} from '../../../test/support/seedRings';
import {startTestStore} from '../../../test/support/startTestStore';
import {importDeviceEvents} from '../rings/logThunks';
import {selectAllRings, selectCounter} from '../rings/ringSelectors';
import {setRingSharing} from '../rings/ringThunks';
import {selectSettings} from '../settings/settingsSlice';

const WATCH_EVENT = buildDeviceEntry({id: 'watch-1', device: 'watch'});

async function restoreOnNewPhone(bytes) {
  const store = await startTestStore();
  await restoreBytes(store, bytes);
  return store;
}

describe('a version 1 backup', () => {
  it.each([
    [
      'Pushups',
      {
        reminderTime: '18:00',
        today: {value: 10, goal: 60},
        streak: {current: 7, best: 7},
        badges: [{milestone: 7, announced: true}],
      },
    ],
    ['Steps', {source: 'steps', streak: {current: 1}}],
    ['Чтение', {archived: true}],
  ])('restores the ring %s', async (name, expectedRing) => {
    const store = await restoreOnNewPhone(VERSION_1_BACKUP);

    expect(findRingsByName(store, name)).toMatchObject([expectedRing]);
  });

  it('restores the counter', async () => {
    const {getState} = await restoreOnNewPhone(VERSION_1_BACKUP);

    expect(selectCounter(getState(), 'life').value).toBe(-5);
  });

  it('restores the settings', async () => {
    const {getState} = await restoreOnNewPhone(VERSION_1_BACKUP);

    expect(selectSettings(getState()).weeklySummary).toBe(false);
  });
});

describe('shareBackup', () => {
  it('omits the Pro status and the sharing flags', async () => {
    const store = await startTestStore();
    store.services.billing.setOwned(true);
    await store.dispatch(setRingSharing([await seedRing(store)], true));

    const entries = unzipSync(await createBackupBytes(store));

    expect(strFromU8(entries['circlet-backup.json'])).not.toMatch(
      /proCached|shareWithFriends/,
    );
  });
});

describe('restoreBackup', () => {
  it('deletes the rings that the backup lacks', async () => {
    const store = await startTestStore();
    await seedRing(store, {name: 'Water'});

    await restoreBytes(store, VERSION_1_BACKUP);

    expect(findRingsByName(store, 'Water')).toEqual([]);
  });

  it('archives no ring over the free limit', async () => {
    const oldStore = await startTestStore();
    for (const name of 'ABCDEF') {
      await seedRing(oldStore, {name});
    }

    const {getState} = await restoreOnNewPhone(
      await createBackupBytes(oldStore),
    );

    expect(
      selectAllRings(getState()).filter(ring => !ring.archived),
    ).toHaveLength(6);
  });

  it('keeps the earlier data when it fails midway', async () => {
    const store = await startTestStore();
    await seedDayValues(store, await seedRing(store), ['2027-01-03']);
    const expectedTables = await dumpRingTables(store);
    failAtSecondRing(store);

    await restoreBytes(store, VERSION_1_BACKUP);

    expect(await dumpRingTables(store)).toEqual(expectedTables);
  });

  it('keeps the earlier settings when it fails midway', async () => {
    const store = await startTestStore();
    failAtSecondRing(store);

    await restoreBytes(store, VERSION_1_BACKUP);

    expect(selectSettings(store.getState()).weeklySummary).toBe(true);
  });

  it('reports its progress ring by ring', async () => {
    const onProgress = jest.fn();

    await restoreBytes(await startTestStore(), VERSION_1_BACKUP, onProgress);

    expect(onProgress.mock.calls.map(([{ringName}]) => ringName)).toEqual([
      'Pushups',
      'Steps',
      'Чтение',
      'Life',
    ]);
  });

  it('requests notification permission for a restored reminder', async () => {
    const {services} = await restoreOnNewPhone(VERSION_1_BACKUP);

    expect(services.push.permission).toBe('granted');
  });

  it('requests Health access for a restored health ring', async () => {
    const store = await startTestStore();
    jest.spyOn(store.services.health, 'requestAuthorization');

    await restoreBytes(store, VERSION_1_BACKUP);

    expect(store.services.health.requestAuthorization).toHaveBeenCalledWith([
      'steps',
    ]);
  });
});

describe('watch events across a restore', () => {
  async function restoreBackupWithWatchEvent() {
    const oldStore = await startTestStore();
    await seedRing(oldStore);
    await oldStore.dispatch(importDeviceEvents([WATCH_EVENT]));
    return restoreOnNewPhone(await createBackupBytes(oldStore));
  }

  it('counts a resent event once', async () => {
    const store = await restoreBackupWithWatchEvent();

    await store.dispatch(importDeviceEvents([WATCH_EVENT]));

    expect(findRingsByName(store, 'Pushups')[0].today.value).toBe(10);
  });

  it('acknowledges the events that the backup includes', async () => {
    const {getState} = await restoreBackupWithWatchEvent();

    expect(getState().rings.processedEventIds).toEqual(['watch-1']);
  });

  it('keeps acknowledging the events that this phone processed', async () => {
    const store = await startTestStore();
    await store.dispatch(importDeviceEvents([WATCH_EVENT]));

    await restoreBytes(store, VERSION_1_BACKUP);

    expect(store.getState().rings.processedEventIds).toContain('watch-1');
  });
});
