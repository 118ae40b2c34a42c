import {addDays, listDays} from '../../../common/day';
import {seedRing} from '../../../test/support/seedRings';
import {
  startTestStore,
  waitForListeners,
} from '../../../test/support/startTestStore';
import {
  selectRingDataVersion,
  selectRingProgress,
} from '../rings/ringSelectors';
import {archiveRing, deleteRing, restoreRing} from '../rings/ringThunks';
import {selectHealthUnavailability} from './healthSlice';
import {refreshHealthRings, requestHealthAccess} from './healthThunks';

const TODAY = '2027-01-04';
const YESTERDAY = '2027-01-03';

let app;
let health;

function getProgress(ringId = 'steps') {
  return selectRingProgress(app.getState(), ringId);
}

/** Changes the health store without a change event. */
function storeSteps(days, stepCount) {
  for (const day of days) {
    health.sumsByMetric.steps = {
      ...health.sumsByMetric.steps,
      [day]: stepCount,
    };
  }
}

async function seedStepsRing() {
  await seedRing(app, {name: 'Steps', source: 'steps', goal: 5000});
  await waitForListeners();
}

beforeEach(async () => {
  app = await startTestStore();
  health = app.services.health;
});

describe('a new health ring', () => {
  it('reads the last 30 days', async () => {
    storeSteps(listDays(addDays(TODAY, -40), TODAY), 6000);

    await seedStepsRing();

    expect(getProgress().streak.current).toBe(30);
  });

  it('treats an empty morning as readable', async () => {
    await seedStepsRing();

    expect(selectHealthUnavailability(app.getState(), 'steps')).toBeUndefined();
  });

  it('gets every day since its creation when access is granted 60 days later', async () => {
    health.setReadable('steps', false);
    await seedStepsRing();
    storeSteps(listDays(TODAY, addDays(TODAY, 60)), 6000);
    await app.moveToDay(addDays(TODAY, 60));

    health.setReadable('steps', true);
    await waitForListeners();

    expect(getProgress().streak.current).toBe(61);
  });
});

describe('a ring with 6,000 steps yesterday and today', () => {
  beforeEach(async () => {
    storeSteps([YESTERDAY, TODAY], 6000);
    await seedStepsRing();
  });

  it.each([
    ['launch', async () => (app = await startTestStore(app.services))],
    ['foreground', () => app.services.lifecycle.emitForeground()],
    [
      'background refresh',
      () => app.services.lifecycle.emitBackgroundRefresh(),
    ],
    ['a health change', () => health.setDailySum('steps', TODAY, 7000)],
    [
      'a time zone change',
      () => app.services.clock.setTimeZone('America/Denver'),
    ],
    ['pull-to-refresh', () => app.dispatch(refreshHealthRings())],
    ['an access request', () => app.dispatch(requestHealthAccess(['steps']))],
  ])('refreshes on %s', async (_description, triggerRefresh) => {
    storeSteps([TODAY], 7000);

    await triggerRefresh();
    await waitForListeners();

    expect(getProgress().today.value).toBe(7000);
  });

  it('refreshes on the day rollover', async () => {
    storeSteps(['2027-01-05'], 40);

    await app.moveToDay('2027-01-05', '00:01');

    expect(getProgress().today.value).toBe(40);
  });

  it('refreshes when it is restored from the archive', async () => {
    await app.dispatch(archiveRing('steps'));
    storeSteps([TODAY], 7000);

    await app.dispatch(restoreRing('steps'));
    await waitForListeners();

    expect(getProgress().today.value).toBe(7000);
  });

  it('stays at 6,000 after repeated and overlapping refreshes', async () => {
    await app.dispatch(refreshHealthRings());

    await Promise.all([
      app.dispatch(refreshHealthRings()),
      app.dispatch(refreshHealthRings()),
    ]);

    expect(getProgress().today.value).toBe(6000);
  });

  it('reads the days since the last refresh, and the seven before it, in one call', async () => {
    const listDailySums = jest.spyOn(health, 'listDailySums');

    await app.moveToDay('2027-01-20');

    expect(listDailySums.mock.calls).toEqual([
      ['steps', '2026-12-28', '2027-01-20'],
    ]);
  });

  it('repairs the streak when yesterday’s samples arrive late', async () => {
    await app.moveToDay('2027-01-06');

    health.setDailySum('steps', '2027-01-05', 6000);
    await waitForListeners();

    expect(getProgress().streak.current).toBe(3);
  });

  it('counts the steps taken after the last refresh of a travel day', async () => {
    storeSteps(['2027-01-05'], 2000);
    await app.moveToDay('2027-01-05');
    await app.stop();
    storeSteps(['2027-01-05'], 9000);
    app.services.clock.setTimeZone('America/Denver');
    app.services.clock.setLocalTime('2027-01-06', '09:00');

    app = await startTestStore(app.services);

    expect(getProgress().streak.current).toBe(3);
  });

  it('commits nothing when no value changed', async () => {
    const previousVersion = selectRingDataVersion(app.getState());

    await app.dispatch(refreshHealthRings());

    expect(selectRingDataVersion(app.getState())).toBe(previousVersion);
  });

  it('does not recompute the streak when only today changed', async () => {
    app.services.database.onStatement = jest.fn();
    storeSteps([TODAY], 7000);

    await app.dispatch(refreshHealthRings());

    expect(app.services.database.onStatement).not.toHaveBeenCalledWith(
      expect.stringContaining('INTO streaks'),
    );
  });

  it('resets only today when access is revoked', async () => {
    health.setReadable('steps', false);
    await waitForListeners();

    expect(getProgress().recentDays.slice(0, 2)).toMatchObject([
      {day: YESTERDAY, value: 6000},
      {day: TODAY, value: 0},
    ]);
  });

  it('keeps every value when a read fails', async () => {
    health.isLocked = true;

    await app.dispatch(refreshHealthRings());

    expect(getProgress().recentDays.slice(0, 2)).toMatchObject([
      {day: YESTERDAY, value: 6000},
      {day: TODAY, value: 6000},
    ]);
  });

  it('does not report a failed background refresh', async () => {
    health.isLocked = true;

    app.services.lifecycle.emitBackgroundRefresh();
    await waitForListeners();

    expect(app.getState().toast).toBeNull();
  });

  describe('and a sleep ring', () => {
    beforeEach(async () => {
      await seedRing(app, {name: 'Sleep', source: 'sleepHours', goal: 8});
      await waitForListeners();
      health.sumsByMetric.sleepHours = {[TODAY]: 8};
    });

    it('stores the night on the wake day', async () => {
      await app.dispatch(refreshHealthRings());

      expect(getProgress('sleep').today).toMatchObject({
        day: TODAY,
        value: 8,
        completed: true,
      });
    });

    it('refreshes one ring when the read of the other fails', async () => {
      jest
        .spyOn(health, 'listDailySums')
        .mockRejectedValueOnce(new Error('query failed'));

      await app.dispatch(refreshHealthRings());

      expect(getProgress('sleep').today.value).toBe(8);
    });

    it('refreshes one ring when the other is deleted during its read', async () => {
      jest.spyOn(health, 'listDailySums').mockImplementationOnce(async () => {
        await app.dispatch(deleteRing('steps'));
        return {[TODAY]: 7000};
      });

      await app.dispatch(refreshHealthRings());

      expect(getProgress('sleep').today.value).toBe(8);
    });
  });
});
