import {buildDeviceEntry} from '../../../test/support/buildDeviceEntry';
import {createTestServices} from '../../../test/support/createTestServices';
import {seedRing} from '../../../test/support/seedRings';
import {
  startTestStore,
  waitForListeners,
} from '../../../test/support/startTestStore';
import {setDayValue} from '../rings/historyThunks';
import {importDeviceEvents, logAmount} from '../rings/logThunks';
import {archiveRing, deleteRing, updateRing} from '../rings/ringThunks';
import {settingsChanged} from '../settings/settingsSlice';
import {requestNotificationPermission} from './notificationThunks';

const TODAY_REMINDER_ID = 'reminder:pushups:2027-01-04';
const SUMMARY_ID = 'weeklySummary:2027-01-10';

let app;
let push;

async function dispatchAndWait(action) {
  await app.dispatch(action);
  await waitForListeners();
}

async function returnToForeground() {
  app.services.lifecycle.emitForeground();
  await waitForListeners();
}

function findPending(id) {
  return push.getPendingInOrder().find(notification => notification.id === id);
}

function listReminders() {
  return push.getPendingInOrder().filter(({id}) => id.startsWith('reminder:'));
}

beforeEach(async () => {
  const services = await createTestServices({
    day: '2027-01-04',
    time: '10:00',
    timeZone: 'Europe/Amsterdam',
  });
  push = services.push;
  push.permission = 'granted';
  app = await startTestStore(services);
  await seedRing(app, {reminderTime: '18:00'});
  await waitForListeners();
});

describe('after a log', () => {
  it('skips the completed day and the off-days, and keeps the later days', async () => {
    await dispatchAndWait(updateRing('pushups', {activeDays: [1, 3, 5]}));

    await dispatchAndWait(logAmount('pushups', 50));

    expect(listReminders().slice(0, 3)).toMatchObject([
      {day: '2027-01-06'},
      {day: '2027-01-08'},
      {day: '2027-01-11'},
    ]);
  });

  it('restores today’s reminder after a decrement', async () => {
    await dispatchAndWait(logAmount('pushups', 50));

    await dispatchAndWait(logAmount('pushups', -10));

    expect(findPending(TODAY_REMINDER_ID)).toBeDefined();
  });

  it('does not restore a reminder whose time has passed', async () => {
    await dispatchAndWait(logAmount('pushups', 50));
    await app.moveToDay('2027-01-04', '18:30');

    await dispatchAndWait(logAmount('pushups', -10));

    expect(findPending(TODAY_REMINDER_ID)).toBeUndefined();
  });

  it.each(['getPermission', 'listPending', 'scheduleLocal', 'cancel'])(
    'does not call %s when no completion changed',
    async methodName => {
      const method = jest.spyOn(push, methodName);

      await dispatchAndWait(logAmount('pushups', 10));
      await dispatchAndWait(importDeviceEvents([buildDeviceEntry()]));

      expect(method).not.toHaveBeenCalled();
    },
  );

  it('schedules only the refill and the summary on completion', async () => {
    const scheduleLocal = jest.spyOn(push, 'scheduleLocal');

    await dispatchAndWait(logAmount('pushups', 50));

    expect(scheduleLocal.mock.calls.map(([{id}]) => id)).toEqual([
      'reminder:pushups:2027-03-05',
      SUMMARY_ID,
    ]);
  });
});

describe('after a ring change', () => {
  it.each([
    ['archived', archiveRing('pushups')],
    ['deleted', deleteRing('pushups')],
    ['left without a reminder', updateRing('pushups', {reminderTime: null})],
  ])(
    'cancels every reminder of a ring that is %s',
    async (_description, action) => {
      await dispatchAndWait(action);

      expect(listReminders()).toEqual([]);
    },
  );

  it('keeps the earliest 60 reminders of twelve rings, and the summary', async () => {
    for (let index = 2; index <= 12; index += 1) {
      await seedRing(app, {name: `Ring${index}`, reminderTime: '18:00'});
    }
    await waitForListeners();

    expect(push.getPendingInOrder().slice(59)).toMatchObject([
      {day: '2027-01-08'},
      {id: SUMMARY_ID},
    ]);
  });
});

describe('as time passes', () => {
  it('refills at the day rollover', async () => {
    await app.moveToDay('2027-01-05', '00:00');

    expect(listReminders().at(-1).day).toBe('2027-03-05');
  });

  it.each(['emitForeground', 'emitBackgroundRefresh'])(
    'refills on %s',
    async emitName => {
      await push.cancel(TODAY_REMINDER_ID);

      app.services.lifecycle[emitName]();
      await waitForListeners();

      expect(findPending(TODAY_REMINDER_ID)).toBeDefined();
    },
  );

  it('keeps 15:00 as the local time after travel from Amsterdam to New York', async () => {
    await app.moveToDay('2027-01-04', '19:00');
    await dispatchAndWait(updateRing('pushups', {reminderTime: '15:00'}));

    app.services.clock.setTimeZone('America/New_York');
    await waitForListeners();

    expect(listReminders()[0]).toMatchObject({
      day: '2027-01-04',
      time: '15:00',
    });
  });
});

describe('weekly summary', () => {
  it('counts a past day that is completed later', async () => {
    await app.moveToDay('2027-01-10');

    await dispatchAndWait(setDayValue('pushups', '2027-01-04', 50));

    expect(findPending(SUMMARY_ID).body).toBe('Pushups 1/7');
  });

  it('is cancelled when it is turned off', async () => {
    await dispatchAndWait(settingsChanged({weeklySummary: false}));

    expect(findPending(SUMMARY_ID)).toBeUndefined();
  });
});

describe('without permission', () => {
  beforeEach(async () => {
    push.permission = 'undetermined';
    await returnToForeground();
  });

  it('keeps nothing pending', () => {
    expect(push.getPendingInOrder()).toEqual([]);
  });

  it('schedules once the prompt is accepted', async () => {
    await dispatchAndWait(requestNotificationPermission());

    expect(findPending(TODAY_REMINDER_ID)).toBeDefined();
  });

  it('schedules on returning from the Settings app with permission', async () => {
    push.permission = 'granted';

    await returnToForeground();

    expect(findPending(TODAY_REMINDER_ID)).toBeDefined();
  });
});

describe('after scheduleLocal fails', () => {
  beforeEach(async () => {
    jest
      .spyOn(push, 'scheduleLocal')
      .mockRejectedValueOnce(new Error('connection interrupted'));
    await dispatchAndWait(updateRing('pushups', {reminderTime: '20:00'}));
  });

  it('shows the cause', () => {
    expect(app.getState().toast.message).toBe(
      'Couldn’t update your reminders. (connection interrupted)',
    );
  });

  it('retries on the next foreground', async () => {
    await returnToForeground();

    expect(findPending(TODAY_REMINDER_ID).time).toBe('20:00');
  });
});
