import {createTestServices} from '../../../test/support/createTestServices';
import {seedRing} from '../../../test/support/seedRings';
import {startTestStore} from '../../../test/support/startTestStore';
import {recordCelebration} from './clusterThunks';
import {logAmount} from './logThunks';
import {selectIsCelebrationDue} from './ringSelectors';
import {updateRing} from './ringThunks';

describe('selectIsCelebrationDue, with one ring completed on a Tuesday', () => {
  let app;

  function isCelebrationDue() {
    return selectIsCelebrationDue(app.getState(), 'daily');
  }

  beforeEach(async () => {
    app = await startTestStore(
      await createTestServices({day: '2026-06-09', timeZone: 'Asia/Tokyo'}),
    );
    await seedRing(app);
    await app.dispatch(logAmount('pushups', 50));
  });

  it('is false while another active ring is incomplete', async () => {
    await seedRing(app, {name: 'Squats'});

    expect(isCelebrationDue()).toBe(false);
  });

  it('ignores a ring that has an off-day', async () => {
    await seedRing(app, {name: 'Squats', activeDays: [1]});

    expect(isCelebrationDue()).toBe(true);
  });

  it('is false without an active ring', async () => {
    await app.dispatch(updateRing('pushups', {activeDays: [1]}));

    expect(isCelebrationDue()).toBe(false);
  });

  it('stays false after a relaunch', async () => {
    await app.dispatch(recordCelebration('daily', '2026-06-09'));

    app = await startTestStore(app.services);

    expect(isCelebrationDue()).toBe(false);
  });

  it('is true again for the next day', async () => {
    await app.dispatch(recordCelebration('daily', '2026-06-09'));
    await app.moveToDay('2026-06-10');

    await app.dispatch(logAmount('pushups', 50));

    expect(isCelebrationDue()).toBe(true);
  });

  it('stays false when travel repeats a celebrated day', async () => {
    await app.dispatch(recordCelebration('daily', '2026-06-09'));
    await app.moveToDay('2026-06-10');

    app.services.clock.setTimeZone('Pacific/Honolulu');
    await app.moveToDay('2026-06-09', '22:00');

    expect(isCelebrationDue()).toBe(false);
  });
});
