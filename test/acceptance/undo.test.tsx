import {fireEvent, screen} from '@testing-library/react-native';
import {logAmount} from '../../src/core/rings/logThunks';
import {buildReminderId} from '../../src/domain/localNotification';
import {renderApp, runInApp} from '../support/renderApp';
import {pressButton} from '../support/userActions';

const TODAY = '2027-01-04';
const FIVE_STEPS = [10, 10, 10, 10, 10];

async function openRingDetail(amounts, time = '09:00') {
  const app = await renderApp({
    day: TODAY,
    time,
    rings: [{reminderTime: '18:00'}],
    seed: async ({dispatch, services}) => {
      services.push.permission = 'granted';
      for (const amount of amounts) {
        await dispatch(logAmount('pushups', amount));
      }
    },
  });
  await pressButton('Pushups');
  return app;
}

async function undoOneStep() {
  fireEvent.press(screen.getAllByRole('button', {name: /^Undo \+10/})[0]);
  await runInApp();
}

async function isReminderPending({services}) {
  const notifications = await services.push.listPending();
  return notifications.some(({id}) => id === buildReminderId('pushups', TODAY));
}

describe('undoing an entry in Ring Detail', () => {
  it('takes a complete ring to 40/50', async () => {
    await openRingDetail(FIVE_STEPS);

    await undoOneStep();

    expect(screen.getByText('40/50')).toBeOnTheScreen();
  });

  it('persists across a relaunch', async () => {
    const app = await openRingDetail(FIVE_STEPS);
    await undoOneStep();

    await app.relaunch();

    expect(screen.getByText('40/50')).toBeOnTheScreen();
  });

  it('reschedules a reminder whose time is later than now', async () => {
    const app = await openRingDetail(FIVE_STEPS);
    expect(await isReminderPending(app)).toBe(false);

    await undoOneStep();

    expect(await isReminderPending(app)).toBe(true);
  });

  it('does not reschedule a reminder whose time has passed', async () => {
    const app = await openRingDetail(FIVE_STEPS, '18:30');

    await undoOneStep();

    expect(await isReminderPending(app)).toBe(false);
  });

  it('restores a subtracted amount', async () => {
    await openRingDetail([30, -10]);

    await pressButton(/^Undo −10/);

    expect(screen.getByText('30/50')).toBeOnTheScreen();
  });

  it('is disabled if it would make the value negative', async () => {
    await openRingDetail([30, -10]);

    expect(screen.getByRole('button', {name: /^Undo \+30/})).toBeDisabled();
  });
});
