import {ALL_WEEKDAYS, listDays} from '../../../common/day';
import {createTestServices} from '../../../test/support/createTestServices';
import {seedDayValues, seedRing} from '../../../test/support/seedRings';
import {startTestStore} from '../../../test/support/startTestStore';
import {getPeriod} from '../../domain/historyPeriod';
import {loadHistoryCsv} from '../export/loadHistoryCsv';
import {logAmount} from '../rings/logThunks';
import {archiveRing, restoreRing, updateRing} from '../rings/ringThunks';
import {loadChartDays, loadPeriodHistory} from './historyQueries';

/** Creates Pushups on the first of `days`, and completes it on each. */
async function completeDays(
  days,
  {timeZone = 'UTC', time = '09:00', ...ringOverrides} = {},
) {
  const app = await startTestStore(
    await createTestServices({day: days[0], timeZone}),
  );
  await seedRing(app, ringOverrides);
  for (const day of days) {
    await app.moveToDay(day, time);
    await app.dispatch(logAmount('pushups', 50));
  }
  return app;
}

function loadPeriod(
  {services: {clock, database}},
  {kind = 'month', isPro = true} = {},
) {
  const today = clock.getLocalTime().day;
  return loadPeriodHistory(database, {
    ringId: 'pushups',
    period: getPeriod(kind, today),
    today,
    isPro,
  });
}

function loadChart({services: {clock, database}}) {
  return loadChartDays(database, 'pushups', clock.getLocalTime().day);
}

function listDaysWithShade(days, expectedShade) {
  return days.filter(({shade}) => shade === expectedShade).map(({day}) => day);
}

describe('after completing 9 and 10 June in Tokyo and landing in Honolulu on 9 June', () => {
  let history;

  beforeEach(async () => {
    const app = await completeDays(['2026-06-09', '2026-06-10'], {
      timeZone: 'Asia/Tokyo',
    });
    app.services.clock.setTimeZone('Pacific/Honolulu');
    await app.moveToDay('2026-06-09', '22:00');
    history = await loadPeriod(app);
  });

  it('shows both days as complete', () => {
    expect(listDaysWithShade(history.days, 'complete')).toEqual([
      '2026-06-09',
      '2026-06-10',
    ]);
  });

  it('counts no missed day', () => {
    expect(history.statistics).toMatchObject({
      completedDayCount: 2,
      countedDayCount: 2,
    });
  });
});

describe('across the clock change in Berlin', () => {
  const DAYS = ['2026-10-24', '2026-10-25', '2026-10-26'];
  let app;

  beforeEach(async () => {
    app = await completeDays(DAYS, {timeZone: 'Europe/Berlin', time: '23:30'});
  });

  it('has each date once in the heat map', async () => {
    const {days} = await loadPeriod(app);

    expect(listDaysWithShade(days, 'complete')).toEqual(DAYS);
  });

  it('has each date once in the chart', async () => {
    expect(listDaysWithShade(await loadChart(app), 'complete')).toEqual(DAYS);
  });

  it('has each date once in the CSV', async () => {
    const csv = await loadHistoryCsv(app.services.database, '2026-10-26');

    expect(csv.match(/^\d{4}-\d\d-\d\d/gm)).toEqual(DAYS);
  });
});

describe('after ten days at 50/50 and a new goal of 100', () => {
  const DAYS = listDays('2027-01-01', '2027-01-10');
  let app;

  beforeEach(async () => {
    app = await completeDays(DAYS);
    await app.moveToDay('2027-01-11');
    await app.dispatch(updateRing('pushups', {goal: 100}));
  });

  it('keeps those days complete in the heat map', async () => {
    const {days} = await loadPeriod(app);

    expect(listDaysWithShade(days, 'complete')).toEqual(DAYS);
  });

  it('gives each day of the chart its own goal', async () => {
    const days = await loadChart(app);

    expect(days.slice(-3).map(({goal}) => goal)).toEqual([50, 50, 100]);
  });
});

describe('loadPeriodHistory', () => {
  it('keeps earlier Tuesdays gray after a Mon/Wed/Fri schedule becomes daily', async () => {
    const app = await completeDays(
      ['04', '06', '08', '11', '13', '15'].map(date => `2027-01-${date}`),
      {activeDays: [1, 3, 5]},
    );
    await app.moveToDay('2027-01-18');
    await app.dispatch(updateRing('pushups', {activeDays: ALL_WEEKDAYS}));

    const {days} = await loadPeriod(app);

    expect(listDaysWithShade(days, 'inactive')).toEqual(
      expect.arrayContaining(['2027-01-05', '2027-01-12']),
    );
  });

  it('shows the days between archiving and restoring as inactive', async () => {
    const app = await completeDays(['2027-01-04']);
    await app.dispatch(archiveRing('pushups'));
    await app.moveToDay('2027-01-07');
    await app.dispatch(restoreRing('pushups'));

    const {days} = await loadPeriod(app);

    expect(listDaysWithShade(days, 'inactive')).toEqual([
      '2027-01-05',
      '2027-01-06',
    ]);
  });

  it('returns no data for the 31st day back without Pro', async () => {
    const app = await completeDays(['2027-01-01', '2027-01-02', '2027-01-31']);

    const {days} = await loadPeriod(app, {isPro: false});

    expect(days.slice(0, 2)).toEqual([
      {day: '2027-01-01', shade: 'locked'},
      expect.objectContaining({day: '2027-01-02', value: 50}),
    ]);
  });

  it.each([
    [false, 50],
    [true, 950],
  ])(
    'totals the unlocked days of the year when isPro is %s',
    async (isPro, expectedTotal) => {
      const app = await completeDays(['2027-06-01']);
      await seedDayValues(app, 'pushups', ['2027-02-01'], 900);

      const {statistics} = await loadPeriod(app, {kind: 'year', isPro});

      expect(statistics.total).toBe(expectedTotal);
    },
  );
});
