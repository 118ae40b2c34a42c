import fc from 'fast-check';
import {ALL_WEEKDAYS, getWeekday, listDays} from '../../common/day';
import {planNotifications} from './planNotifications';

const MONDAY = '2027-01-04';
const SUNDAY = '2027-01-10';
const MONDAY_MORNING = {day: MONDAY, time: '09:00'};

function buildSchedule(ringOverrides = {}, progressOverrides = {}) {
  return {
    ring: {
      id: 'pushups',
      name: 'Pushups',
      source: 'manual',
      activeDays: ALL_WEEKDAYS,
      reminderTime: '18:00',
      ...ringOverrides,
    },
    progress: {
      historyStartDay: '2026-12-01',
      recentDays: [],
      upcomingRestDays: [],
      ...progressOverrides,
    },
  };
}

function planReminders(schedules, now = MONDAY_MORNING) {
  return planNotifications({schedules, now, weeklySummary: false});
}

function planSummary(schedules, now = MONDAY_MORNING) {
  return planNotifications({schedules, now, weeklySummary: true}).at(-1);
}

describe('reminders', () => {
  it('opens the ring and offers to log a step', () => {
    expect(planReminders([buildSchedule()])[0]).toEqual({
      id: 'reminder:pushups:2027-01-04',
      day: MONDAY,
      time: '18:00',
      title: 'Pushups',
      body: 'There’s still time to close this ring today.',
      url: 'circlet://rings/pushups',
      logRingId: 'pushups',
    });
  });

  it('offers no log action for a health ring', () => {
    expect(
      planReminders([buildSchedule({source: 'steps'})])[0].logRingId,
    ).toBeNull();
  });

  it.each([{reminderTime: null}, {activeDays: []}])(
    'plans none for a ring with %j',
    overrides => {
      expect(planReminders([buildSchedule(overrides)])).toEqual([]);
    },
  );

  it.each([
    ['17:59', '2027-01-04'],
    ['18:00', '2027-01-05'],
  ])('at %s starts an 18:00 reminder on %s', (time, expectedDay) => {
    expect(planReminders([buildSchedule()], {day: MONDAY, time})[0].day).toBe(
      expectedDay,
    );
  });

  it('resumes after a break of more than 60 days', () => {
    const schedule = buildSchedule(
      {},
      {upcomingRestDays: listDays(MONDAY, '2027-04-30')},
    );

    expect(planReminders([schedule])[0].day).toBe('2027-05-01');
  });

  it('plans the earliest 60 reminder times of any schedules', () => {
    const days = listDays(MONDAY, '2028-03-31');
    const ringArbitrary = fc.record({
      activeDays: fc.subarray(ALL_WEEKDAYS, {minLength: 1}),
      reminderTime: fc.constantFrom(
        '00:00',
        '08:59',
        '09:00',
        '09:01',
        '23:59',
      ),
    });

    fc.assert(
      fc.property(
        fc.array(ringArbitrary, {minLength: 1, maxLength: 12}),
        rings => {
          const expectedTimes = rings
            .flatMap(({activeDays, reminderTime}) =>
              days
                .filter(day => activeDays.includes(getWeekday(day)))
                .map(day => `${day} ${reminderTime}`),
            )
            .filter(dayAndTime => dayAndTime > `${MONDAY} 09:00`)
            .sort()
            .slice(0, 60);

          const reminders = planReminders(
            rings.map(ring => buildSchedule(ring)),
          );

          expect(reminders.map(({day, time}) => `${day} ${time}`)).toEqual(
            expectedTimes,
          );
        },
      ),
    );
  });
});

describe('weekly summary', () => {
  it('opens History on Sunday at 19:00', () => {
    expect(planSummary([buildSchedule()])).toMatchObject({
      day: SUNDAY,
      time: '19:00',
      url: 'circlet://history',
    });
  });

  it.each([
    ['18:59', '2027-01-10'],
    ['19:00', '2027-01-17'],
  ])('on Sunday at %s is planned for %s', (time, expectedDay) => {
    expect(planSummary([buildSchedule()], {day: SUNDAY, time}).day).toBe(
      expectedDay,
    );
  });

  it('lists the completed and active days of each ring', () => {
    const schedules = [
      buildSchedule(
        {},
        {recentDays: [{day: MONDAY, active: true, completed: true}]},
      ),
      buildSchedule({name: 'Running', activeDays: [1, 3, 5]}),
    ];

    expect(planSummary(schedules).body).toBe('Pushups 1/7 · Running 0/3');
  });

  it('does not count the previous Sunday', () => {
    const recentDays = [{day: '2027-01-03', active: true, completed: true}];

    expect(planSummary([buildSchedule({}, {recentDays})]).body).toBe(
      'Pushups 0/7',
    );
  });

  it('does not count a completed rest day', () => {
    const recentDays = [{day: MONDAY, active: false, completed: true}];

    expect(planSummary([buildSchedule({}, {recentDays})]).body).toBe(
      'Pushups 0/6',
    );
  });

  it('does not count the days before the ring existed', () => {
    const schedule = buildSchedule({}, {historyStartDay: '2027-01-08'});

    expect(
      planSummary([schedule], {day: '2027-01-08', time: '09:00'}).body,
    ).toBe('Pushups 0/3');
  });

  it('is not planned without rings', () => {
    expect(planSummary([])).toBeUndefined();
  });
});
