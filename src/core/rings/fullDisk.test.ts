import {buildDeviceEntry} from '../../../test/support/buildDeviceEntry';
import {seedRing} from '../../../test/support/seedRings';
import {
  startTestStore,
  waitForListeners,
} from '../../../test/support/startTestStore';
import {logAmount} from './logThunks';
import {selectRingProgress} from './ringSelectors';

let app;

/** SQLite buffers a small transaction, so a full disk fails its commit, and only if it wrote. */
function simulateFullDisk() {
  let hasWritten = false;
  app.services.database.onStatement = sql => {
    hasWritten ||= /^(INSERT|REPLACE|UPDATE|DELETE)/.test(sql);
    if (sql === 'COMMIT' && hasWritten) {
      hasWritten = false;
      throw new Error('database or disk is full');
    }
  };
}

function getProgress() {
  return selectRingProgress(app.getState(), 'pushups');
}

beforeEach(async () => {
  // redux-persist logs each failed write.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  app = await startTestStore();
  await app.dispatch(logAmount(await seedRing(app), 50));
  simulateFullDisk();
});

it('launches on the next day', async () => {
  await app.stop();
  app.services.clock.setLocalTime('2027-01-05', '09:00');

  app = await startTestStore(app.services);

  expect(getProgress().streak.current).toBe(1);
});

it('shows the new day at midnight', async () => {
  await app.moveToDay('2027-01-05', '00:00');

  expect(getProgress().today).toMatchObject({day: '2027-01-05', value: 0});
});

it('imports a widget entry once there is free space', async () => {
  app.services.deviceSync.deliverEvent(buildDeviceEntry());
  await waitForListeners();

  app.services.database.onStatement = undefined;
  app.services.lifecycle.emitForeground();
  await waitForListeners();

  expect(getProgress().today.value).toBe(60);
});
