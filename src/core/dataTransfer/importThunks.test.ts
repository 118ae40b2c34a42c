import {listDays} from '../../../common/day';
import {
  dumpRingTables,
  failAtSecondRing,
  findRingsByName,
  importBytes,
} from '../../../test/support/dataTransfer';
import {buildCircletCsv, buildLoopZip} from '../../../test/support/importFiles';
import {
  seedCounter,
  seedDayValues,
  seedRing,
} from '../../../test/support/seedRings';
import {
  startTestStore,
  waitForListeners,
} from '../../../test/support/startTestStore';
import {
  selectAllRings,
  selectClusters,
  selectIsCelebrationDue,
} from '../rings/ringSelectors';
import {archiveRing} from '../rings/ringThunks';
import {pickImportFile} from './importThunks';

const TODAY = '2027-01-04';
const LAST_WEEK = listDays('2026-12-28', '2027-01-03').map(date => ({date}));

let store;

beforeEach(async () => {
  store = await startTestStore();
});

function importRows(rows) {
  return importBytes(store, buildCircletCsv(rows));
}

function getPushups() {
  return findRingsByName(store, 'Pushups')[0];
}

it('does not read a file over 25 MB', async () => {
  const readBytes = jest.fn();
  store.services.files.pickResult = {fileName: 'a', byteCount: 3e7, readBytes};

  await expect(store.dispatch(pickImportFile())).rejects.toThrow('25 MB');
  expect(readBytes).not.toHaveBeenCalled();
});

it('keeps the earlier data when an import fails midway', async () => {
  await seedRing(store);
  const expectedTables = await dumpRingTables(store);
  failAtSecondRing(store);

  await importRows([{}, {ring: 'Water'}, {ring: 'Read'}]);

  expect(await dumpRingTables(store)).toEqual(expectedTables);
});

describe('a new ring', () => {
  it('earns badges without announcing them', async () => {
    await importRows(LAST_WEEK);

    expect(getPushups().badges).toEqual([{milestone: 7, announced: true}]);
  });

  it('plays no celebration when today is complete', async () => {
    await importRows([{date: TODAY}]);

    expect(
      selectIsCelebrationDue(store.getState(), getPushups().clusterId),
    ).toBe(false);
  });

  it('has entries made at the time of the import', async () => {
    await importRows([{date: '2026-06-01'}]);

    expect((await dumpRingTables(store)).ring_events).toMatchObject([
      {day: '2026-06-01', at: '2027-01-04T15:00:00.000Z'},
    ]);
  });

  it.each([
    [0.5, 0.5],
    [8, 1],
    [50, 10],
    [2000, 100],
  ])('with the goal %d has the step %d', async (goal, expectedStep) => {
    await importRows([{goal}]);

    expect(getPushups().step).toBe(expectedStep);
  });

  it('stays archived with its streak if the other app archived it', async () => {
    const checkmarks = ['2026-06-01,YES_MANUAL,'];

    await importBytes(
      store,
      buildLoopZip([{name: 'Pushups', archived: true, checkmarks}]),
    );

    expect(getPushups()).toMatchObject({archived: true, streak: {current: 1}});
  });
});

describe('a ring whose name is in use', () => {
  it.each([
    [20, 30],
    [30, 30],
    [40, 40],
  ])(
    'merges a stored %d and an imported 30 into %d',
    async (value, expected) => {
      await seedDayValues(store, await seedRing(store), [TODAY], value);

      await importRows([{date: TODAY, ring: 'PUSHUPS', value: 30}]);

      expect(getPushups().today.value).toBe(expected);
    },
  );

  it('applies the imported goal to earlier days only', async () => {
    await seedRing(store, {goal: 100});

    await importRows([...LAST_WEEK, {date: TODAY}]);

    expect(getPushups()).toMatchObject({
      today: {goal: 100},
      streak: {current: 7},
    });
  });

  it('keeps a logged day active', async () => {
    await seedDayValues(store, await seedRing(store), ['2027-01-03']);

    await importRows([{date: '2027-01-03', value: 0, active: false}]);

    expect(getPushups().streak.current).toBe(1);
  });

  it('merges into an archived ring, which stays archived', async () => {
    await store.dispatch(archiveRing(await seedRing(store)));

    await importRows(LAST_WEEK);

    expect(findRingsByName(store, 'Pushups')).toMatchObject([
      {archived: true, streak: {best: 7}},
    ]);
  });

  it.each([
    ['a counter', {goal: null}],
    ['a health ring', {source: 'steps'}],
  ])('does not merge into %s', async (_description, overrides) => {
    await seedRing(store, overrides);

    await importRows(LAST_WEEK);

    expect(findRingsByName(store, 'Pushups')).toHaveLength(2);
  });

  it('changes nothing when two rings of one name are imported again', async () => {
    const bytes = buildLoopZip([
      {checkmarks: ['2027-01-01,YES_MANUAL,', '2027-01-02,SKIP,']},
      {checkmarks: ['2027-01-03,YES_MANUAL,']},
    ]);
    await importBytes(store, bytes);
    const expectedTables = await dumpRingTables(store);

    await importBytes(store, bytes);

    expect(await dumpRingTables(store)).toEqual(expectedTables);
  });
});

describe('free limits', () => {
  it('archives the sixth ring with its history', async () => {
    await seedRing(store, {name: 'A'});

    await importRows([...[...'BCDE'].map(ring => ({ring})), ...LAST_WEEK]);

    expect(
      selectAllRings(store.getState()).filter(ring => ring.archived),
    ).toHaveLength(1);
    expect(getPushups()).toMatchObject({archived: true, streak: {current: 7}});
  });

  it('archives every ring if the only cluster is a session cluster', async () => {
    await seedCounter(store);

    await importRows(LAST_WEEK);

    expect(getPushups()).toMatchObject({archived: true, streak: {current: 7}});
  });

  it.each([
    [false, ['Morning']],
    [true, ['Morning', 'Evening']],
  ])('with Pro %s creates the clusters %j', async (isPro, expectedNames) => {
    store.services.billing.setOwned(isPro);
    await waitForListeners();

    await importRows([
      {cluster: 'Morning'},
      {cluster: 'Evening', ring: 'Read'},
    ]);

    expect(selectClusters(store.getState()).map(({name}) => name)).toEqual(
      expectedNames,
    );
  });
});
