import {createTestServices} from '../../../test/support/createTestServices';
import {seedRing} from '../../../test/support/seedRings';
import {startTestStore} from '../../../test/support/startTestStore';
import {importDeviceEvents, logAmount, undoEntry} from './logThunks';
import {selectRingProgress} from './ringSelectors';
import {updateRing} from './ringThunks';

let app;

function getProgress(ringId = 'pushups') {
  return selectRingProgress(app.getState(), ringId);
}

function logRepeatedly(ringId, amount, logCount) {
  return Promise.all(
    Array.from({length: logCount}, () =>
      app.dispatch(logAmount(ringId, amount)),
    ),
  );
}

function buildWatchEntry(overrides) {
  return {
    type: 'log',
    id: 'watch-1',
    ringId: 'pushups',
    day: '2026-12-30',
    at: '2026-12-30T15:00:00.000Z',
    device: 'watch',
    delta: 10,
    ...overrides,
  };
}

function failNextCommit() {
  app.services.database.onStatement = sql => {
    if (sql === 'COMMIT') {
      app.services.database.onStatement = undefined;
      throw new Error('database or disk is full');
    }
  };
}

beforeEach(async () => {
  app = await startTestStore(
    await createTestServices({day: '2026-12-30', timeZone: 'America/Chicago'}),
  );
  await seedRing(app);
});

describe('logAmount', () => {
  it('assigns an evening log to the local day, not the UTC day', async () => {
    await app.dispatch(logAmount('pushups', 10));
    await app.moveToDay('2026-12-30', '19:00');

    await app.dispatch(logAmount('pushups', 10));

    expect(getProgress().recentDays).toMatchObject([
      {day: '2026-12-30', value: 20},
      {day: '2026-12-31', value: 0},
    ]);
  });

  it('shows the new day at midnight without a tap', async () => {
    await app.dispatch(logAmount('pushups', 10));

    await app.moveToDay('2026-12-31', '00:00');

    expect(getProgress().today).toMatchObject({day: '2026-12-31', value: 0});
  });

  it('moves every ring to the new day when a log precedes the clock event', async () => {
    await seedRing(app, {name: 'Squats'});
    app.services.clock.offsetMilliseconds += 86_400_000;

    await app.dispatch(logAmount('pushups', 10));

    expect(getProgress('squats').today.day).toBe('2026-12-31');
  });

  it('completes a goal of 1 with ten steps of 0.1', async () => {
    await seedRing(app, {name: 'Water', goal: 1, step: 0.1});

    await logRepeatedly('water', 0.1, 10);

    expect(getProgress('water').today).toMatchObject({
      value: 1,
      completed: true,
    });
  });

  it('returns to exactly 0 after ten steps of 0.1 up and down', async () => {
    await logRepeatedly('pushups', 0.1, 10);

    await logRepeatedly('pushups', -0.1, 10);

    expect(getProgress().today.value).toBe(0);
  });

  it('subtracts at most the current value when presses overlap', async () => {
    await app.dispatch(logAmount('pushups', 15));

    await logRepeatedly('pushups', -10, 3);

    expect(getProgress().todaySum).toBe(0);
  });

  it('shows an addition in full after two devices subtracted the same amount', async () => {
    await app.dispatch(importDeviceEvents([buildWatchEntry({delta: -10})]));

    await app.dispatch(logAmount('pushups', 10));

    expect(getProgress().today.value).toBe(10);
  });

  it('keeps a displayed value when the app is terminated without cleanup', async () => {
    await app.dispatch(logAmount('pushups', 10));

    app = await startTestStore(app.services);

    expect(getProgress().today.value).toBe(10);
  });

  it.each([[[10]], [[10, -10]], [[50, 10]], [[60, -5]], [[60, -20, 5]]])(
    'holds the same progress after logs of %j as a relaunch loads',
    async amounts => {
      await app.moveToDay('2026-12-31');
      await Promise.all(
        amounts.map(amount => app.dispatch(logAmount('pushups', amount))),
      );
      const progress = getProgress();

      app = await startTestStore(app.services);

      expect(getProgress()).toEqual(progress);
    },
  );

  it('judges completion by a goal edit that was queued just before', async () => {
    await app.moveToDay('2026-12-31');

    await Promise.all([
      app.dispatch(updateRing('pushups', {goal: 10})),
      app.dispatch(logAmount('pushups', 10)),
    ]);

    expect(getProgress().streak.current).toBe(1);
  });

  it('leaves the value unchanged when the commit fails', async () => {
    failNextCommit();

    await app.dispatch(logAmount('pushups', 10));

    expect(getProgress().today.value).toBe(0);
  });

  it('shows the cause when the commit fails', async () => {
    failNextCommit();

    await app.dispatch(logAmount('pushups', 10));

    expect(app.getState().toast).toEqual({
      kind: 'error',
      message: expect.stringContaining('disk is full'),
    });
  });
});

describe('undoEntry', () => {
  it('removes the entry from the value', async () => {
    await logRepeatedly('pushups', 10, 2);

    await app.dispatch(undoEntry(getProgress().todayEntries[0]));

    expect(getProgress().today.value).toBe(10);
  });

  it('refuses an undo that would make the sum negative', async () => {
    await app.dispatch(logAmount('pushups', 10));
    const [entry] = getProgress().todayEntries;
    await app.dispatch(logAmount('pushups', -4));

    await app.dispatch(undoEntry(entry));

    expect(getProgress().today.value).toBe(6);
  });
});

describe('importDeviceEvents', () => {
  it('acknowledges an event of a deleted ring', async () => {
    await app.dispatch(
      importDeviceEvents([buildWatchEntry({ringId: 'deleted'})]),
    );

    expect(app.getState().rings.processedEventIds).toEqual(['watch-1']);
  });

  it('retains the last 500 ids of each device', async () => {
    const widgetEntries = Array.from({length: 600}, (_, index) =>
      buildWatchEntry({id: `widget-${index}`, device: 'widget'}),
    );

    await app.dispatch(
      importDeviceEvents([buildWatchEntry(), ...widgetEntries]),
    );

    expect(app.getState().rings.processedEventIds).toEqual([
      'watch-1',
      ...widgetEntries.slice(100).map(entry => entry.id),
    ]);
  });
});
