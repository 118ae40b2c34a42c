import {ALL_WEEKDAYS, listDays} from '../../../common/day';
import {createTestServices} from '../../../test/support/createTestServices';
import {seedDayValues, seedRing} from '../../../test/support/seedRings';
import {startTestStore} from '../../../test/support/startTestStore';
import {acknowledgeBadges, markRestDays, setDayValue} from './historyThunks';
import {logAmount} from './logThunks';
import {selectRingProgress} from './ringSelectors';
import {archiveRing, restoreRing, updateRing} from './ringThunks';

let app;

async function startWithRing(clockOptions, ringFields?) {
  app = await startTestStore(await createTestServices(clockOptions));
  await seedRing(app, ringFields);
}

async function completeOnDays(days) {
  for (const day of days) {
    await app.moveToDay(day);
    await app.dispatch(logAmount('pushups', 50));
  }
}

function getProgress() {
  return selectRingProgress(app.getState(), 'pushups');
}

it('keeps both days after flying from Tokyo back into the previous day', async () => {
  await startWithRing({day: '2026-06-09', timeZone: 'Asia/Tokyo'});
  await completeOnDays(['2026-06-09', '2026-06-10']);

  app.services.clock.setTimeZone('Pacific/Honolulu');
  await app.moveToDay('2026-06-09', '22:00');

  expect(getProgress().streak).toEqual({current: 2, best: 2});
});

it('counts each day once across the Berlin clock change', async () => {
  await startWithRing({day: '2026-10-24', timeZone: 'Europe/Berlin'});

  await completeOnDays(listDays('2026-10-24', '2026-10-26'));

  expect(getProgress().streak.current).toBe(3);
});

it('keeps ten completed days when the goal doubles', async () => {
  await startWithRing({day: '2027-01-01'});
  await completeOnDays(listDays('2027-01-01', '2027-01-10'));
  await app.moveToDay('2027-01-11');

  await app.dispatch(updateRing('pushups', {goal: 100}));

  expect(getProgress().streak.current).toBe(10);
});

it('keeps the goal of added past days when it changes on the creation day', async () => {
  await startWithRing({day: '2027-01-04'});
  await seedDayValues(app, 'pushups', ['2027-01-03']);

  await app.dispatch(updateRing('pushups', {goal: 100}));

  expect(getProgress().recentDays.map(({goal}) => goal)).toEqual([
    50, 100, 100,
  ]);
});

it('keeps two weeks of Mon/Wed/Fri when the schedule becomes daily', async () => {
  await startWithRing({day: '2027-01-04'}, {activeDays: [1, 3, 5]});
  await completeOnDays(
    ['04', '06', '08', '11', '13', '15'].map(date => `2027-01-${date}`),
  );
  await app.moveToDay('2027-01-18');

  await app.dispatch(updateRing('pushups', {activeDays: ALL_WEEKDAYS}));

  expect(getProgress().streak.current).toBe(6);
});

describe('after six completed days', () => {
  beforeEach(async () => {
    await startWithRing({day: '2027-01-01'});
    await completeOnDays(listDays('2027-01-01', '2027-01-06'));
    await app.moveToDay('2027-01-07', '08:00');
  });

  it('shows 6 and no badge while today is incomplete', () => {
    expect(getProgress()).toMatchObject({streak: {current: 6}, badges: []});
  });

  it('awards the 7-day badge on completion', async () => {
    await app.dispatch(logAmount('pushups', 50));

    expect(getProgress()).toMatchObject({
      streak: {current: 7},
      badges: [{milestone: 7, announced: false}],
    });
  });

  it('keeps the badge when the completion is reverted', async () => {
    await app.dispatch(logAmount('pushups', 50));

    await app.dispatch(logAmount('pushups', -10));

    expect(getProgress().badges).toMatchObject([{milestone: 7}]);
  });

  it('does not announce a badge again when the streak reaches it again', async () => {
    await app.dispatch(logAmount('pushups', 50));
    await app.dispatch(acknowledgeBadges('pushups'));

    await app.dispatch(logAmount('pushups', -10));
    await app.dispatch(logAmount('pushups', 10));

    expect(getProgress().badges).toEqual([{milestone: 7, announced: true}]);
  });

  it('ends the streak when a day passes without completion', async () => {
    await app.moveToDay('2027-01-08');

    expect(getProgress().streak).toEqual({current: 0, best: 6});
  });

  it('restores the streak when the missed day gets its value', async () => {
    await app.moveToDay('2027-01-08');

    await app.dispatch(setDayValue('pushups', '2027-01-07', 50));

    expect(getProgress().streak.current).toBe(7);
  });

  it('restores the streak when the missed days become rest days', async () => {
    await app.moveToDay('2027-01-10');

    await app.dispatch(
      markRestDays(['pushups'], {startDay: '2027-01-07', endDay: '2027-01-09'}),
    );

    expect(getProgress().streak.current).toBe(6);
  });

  it('keeps the streak while the ring is archived', async () => {
    await app.dispatch(archiveRing('pushups'));
    await app.moveToDay('2027-02-01');

    await app.dispatch(restoreRing('pushups'));

    expect(getProgress().streak.current).toBe(6);
  });

  it('counts a day that was completed before archiving', async () => {
    await app.dispatch(logAmount('pushups', 50));

    await app.dispatch(archiveRing('pushups'));

    expect(getProgress().streak.current).toBe(7);
  });

  it('refuses a value for a future day', async () => {
    expect(await app.dispatch(setDayValue('pushups', '2027-01-08', 50))).toBe(
      false,
    );
  });
});
