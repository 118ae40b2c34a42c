import fc from 'fast-check';
import {addDays, ALL_WEEKDAYS} from '../../../common/day';
import {createTestServices} from '../../../test/support/createTestServices';
import {
  createBackupBytes,
  dumpRingTables,
  findRingsByName,
  importBytes,
  restoreBytes,
} from '../../../test/support/dataTransfer';
import {buildCsv} from '../../../test/support/importFiles';
import {seedCounter, seedRing} from '../../../test/support/seedRings';
import {
  startTestStore,
  waitForListeners,
} from '../../../test/support/startTestStore';
import {loadHistoryCsv} from '../export/loadHistoryCsv';
import {refreshHealthRings} from '../health/healthThunks';
import {recordCelebration} from '../rings/clusterThunks';
import {adjustCounter, resetCounters} from '../rings/counterThunks';
import {markRestDays, setDayValue} from '../rings/historyThunks';
import {undoEntry} from '../rings/logThunks';
import {selectRingProgress, selectToday} from '../rings/ringSelectors';
import {archiveRing, restoreRing, updateRing} from '../rings/ringThunks';

const RING_NAME = '=Бег, "5/10"';
const PROPERTY_OPTIONS = {numRuns: 20};

const amounts = fc.constantFrom(0.001, 1.5, 1.125, 50, 1250);
const schedules = fc.subarray(ALL_WEEKDAYS, {minLength: 1});

function undoLatestEntry() {
  return (dispatch, getState) => {
    const [entry] = selectRingProgress(getState(), 'run').todayEntries;
    return entry && dispatch(undoEntry(entry));
  };
}

// Each action receives today and the services, and returns a thunk.
const actions = fc.oneof(
  {
    weight: 6,
    arbitrary: amounts.map(value => day => setDayValue('run', day, value)),
  },
  fc.nat(20).map(age => day => setDayValue('run', addDays(day, -age), 50)),
  amounts.map(goal => () => updateRing('run', {goal})),
  schedules.map(activeDays => () => updateRing('run', {activeDays})),
  amounts.map(amount => () => adjustCounter('life', -amount)),
  amounts.map(value => (day, {health}) => {
    health.setDailySum('steps', day, value);
    return refreshHealthRings();
  }),
  fc.constant(undoLatestEntry),
  fc.constantFrom(
    day =>
      markRestDays(['run', 'steps'], {startDay: day, endDay: addDays(day, 2)}),
    day => recordCelebration('daily', day),
    () => archiveRing('run'),
    () => restoreRing('run'),
    () => resetCounters(['life']),
  ),
);

const histories = fc.array(
  fc.record({dayGap: fc.nat(2), createThunk: actions}),
  {
    maxLength: 50,
    size: 'max',
  },
);

async function startStoreWithHistory(history) {
  const store = await startTestStore();
  await seedRing(store, {id: 'run', name: RING_NAME, goal: 1.5});
  await seedRing(store, {name: 'Steps', source: 'steps'});
  await seedCounter(store);
  for (const {dayGap, createThunk} of history) {
    const day = addDays(selectToday(store.getState()), dayGap);
    await store.moveToDay(day);
    await store.dispatch(createThunk(day, store.services));
  }
  await waitForListeners();
  return store;
}

/** Starts an empty store with the same date and Health data as `store`. */
async function startNewPhone({getState, services}) {
  const day = selectToday(getState());
  const newServices = await createTestServices({day});
  return startTestStore({...newServices, health: services.health});
}

function exportCsv({getState, services}) {
  return loadHistoryCsv(services.database, selectToday(getState()));
}

function listStreaks(store) {
  return [RING_NAME, 'Steps'].map(
    name => findRingsByName(store, name)[0].streak,
  );
}

it('restores a backup to equal tables', () =>
  fc.assert(
    fc.asyncProperty(histories, async history => {
      const oldStore = await startStoreWithHistory(history);
      const newStore = await startNewPhone(oldStore);

      await restoreBytes(newStore, await createBackupBytes(oldStore));

      expect(await dumpRingTables(newStore)).toEqual(
        await dumpRingTables(oldStore),
      );
    }),
    PROPERTY_OPTIONS,
  ));

it('imports an export to equal values, goals and streaks', () =>
  fc.assert(
    fc.asyncProperty(histories, async history => {
      const oldStore = await startStoreWithHistory(history);
      const newStore = await startNewPhone(oldStore);
      const csv = await exportCsv(oldStore);

      await importBytes(newStore, buildCsv([csv]));

      expect(await exportCsv(newStore)).toBe(csv);
      expect(listStreaks(newStore)).toEqual(listStreaks(oldStore));
    }),
    PROPERTY_OPTIONS,
  ));

it('changes no ring when a phone imports its own export', () =>
  fc.assert(
    fc.asyncProperty(histories, async history => {
      const store = await startStoreWithHistory(history);
      const expectedTables = await dumpRingTables(store);

      await importBytes(store, buildCsv([await exportCsv(store)]));

      expect(await dumpRingTables(store)).toEqual({
        ...expectedTables,
        celebrations: expect.any(Array),
      });
    }),
    PROPERTY_OPTIONS,
  ));
