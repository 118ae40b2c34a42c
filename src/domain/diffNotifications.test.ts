import {diffNotifications} from './diffNotifications';

const NOW = {day: '2027-01-04', time: '09:00'};
const REMINDER = {
  id: 'reminder:pushups:2027-01-04',
  day: '2027-01-04',
  time: '18:00',
  title: 'Pushups',
  body: 'Close this ring.',
  url: 'circlet://rings/pushups',
  logRingId: 'pushups',
};

it('returns no changes when the plan is pending', () => {
  expect(diffNotifications([REMINDER], [{...REMINDER}], NOW)).toEqual({
    obsoleteIds: [],
    missing: [],
  });
});

it.each([{time: '20:00'}, {title: 'Squats'}, {body: 'Other text'}])(
  'replaces a notification after the change %j',
  change => {
    const planned = {...REMINDER, ...change};

    expect(diffNotifications([REMINDER], [planned], NOW)).toEqual({
      obsoleteIds: [],
      missing: [planned],
    });
  },
);

it('cancels a notification that left the plan', () => {
  expect(diffNotifications([REMINDER], [], NOW).obsoleteIds).toEqual([
    REMINDER.id,
  ]);
});

it('does not cancel a notification during the minute of its delivery', () => {
  const now = {day: '2027-01-04', time: '18:00'};

  expect(diffNotifications([REMINDER], [], now).obsoleteIds).toEqual([]);
});
