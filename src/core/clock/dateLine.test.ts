import {createTestServices} from '../../../test/support/createTestServices';
import {seedDayValues, seedRing} from '../../../test/support/seedRings';
import {
  startTestStore,
  waitForListeners,
} from '../../../test/support/startTestStore';
import {unmarkRestDays} from '../rings/historyThunks';
import {logAmount} from '../rings/logThunks';
import {selectRingProgress} from '../rings/ringSelectors';

let app;

/** Completes 8 and 9 June in `timeZone`. */
async function startTwoDayStreak(timeZone) {
  app = await startTestStore(
    await createTestServices({day: '2026-06-09', time: '21:00', timeZone}),
  );
  await seedDayValues(app, await seedRing(app), ['2026-06-08', '2026-06-09']);
}

async function relaunchAt(timeZone, day) {
  await app.stop();
  app.services.clock.setTimeZone(timeZone);
  app.services.clock.setLocalTime(day, '07:00');
  app = await startTestStore(app.services);
}

function getCurrentStreak() {
  return selectRingProgress(app.getState(), 'pushups').streak.current;
}

describe('a flight that leaves Los Angeles on 9 June and lands in Sydney on 11 June', () => {
  beforeEach(() => startTwoDayStreak('America/Los_Angeles'));

  it('keeps the streak if the app was closed', async () => {
    await relaunchAt('Australia/Sydney', '2026-06-11');

    expect(getCurrentStreak()).toBe(2);
  });

  it('keeps the streak if the app ran on Los Angeles time until landing', async () => {
    await app.moveToDay('2026-06-10', '14:00');

    app.services.clock.setTimeZone('Australia/Sydney');
    await waitForListeners();

    expect(getCurrentStreak()).toBe(2);
  });

  it('counts 10 June if it was completed during the flight', async () => {
    await app.moveToDay('2026-06-10', '03:00');
    await app.dispatch(logAmount('pushups', 50));

    await relaunchAt('Australia/Sydney', '2026-06-11');

    expect(getCurrentStreak()).toBe(3);
  });

  it('does not mark 10 June again after the user removed the rest day', async () => {
    await relaunchAt('Australia/Sydney', '2026-06-11');
    const range = {startDay: '2026-06-10', endDay: '2026-06-10'};
    await app.dispatch(unmarkRestDays(['pushups'], range));

    await relaunchAt('Australia/Sydney', '2026-06-11');

    expect(getCurrentStreak()).toBe(0);
  });

  it('ends the streak if 11 June is missed', async () => {
    await relaunchAt('Australia/Sydney', '2026-06-11');

    await app.moveToDay('2026-06-12');

    expect(getCurrentStreak()).toBe(0);
  });
});

it.each([
  ['America/Los_Angeles', 'America/Los_Angeles'],
  ['America/Los_Angeles', 'Europe/Berlin'],
  ['Australia/Sydney', 'America/Los_Angeles'],
])(
  'ends the streak if a day is missed between %s and %s',
  async (originZone, destinationZone) => {
    await startTwoDayStreak(originZone);

    await relaunchAt(destinationZone, '2026-06-11');

    expect(getCurrentStreak()).toBe(0);
  },
);
