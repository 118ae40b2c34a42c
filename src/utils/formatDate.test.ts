import {
  formatDay,
  formatInstantTime,
  formatRelativeTime,
  formatTime,
  formatWeekday,
} from './formatDate';

it.each([
  ['short', 'Jan 1'],
  ['medium', 'Fri, Jan 1'],
  ['long', 'January 1, 2027'],
  ['full', 'Friday, January 1'],
  ['monthYear', 'January 2027'],
])('formats a day in the %s style as %s', (style, expected) => {
  expect(formatDay('2027-01-01', style)).toBe(expected);
});

it.each([
  [0, 'Sun'],
  [6, 'Sat'],
])('formats weekday %d as %s', (weekday, expected) => {
  expect(formatWeekday(weekday)).toBe(expected);
});

it.each([
  ['00:05', /^12:05\sAM$/],
  ['19:30', /^7:30\sPM$/],
])('formats the wall-clock time %s', (time, expected) => {
  expect(formatTime(time)).toMatch(expected);
});

it('formats an instant in the given time zone', () => {
  expect(formatInstantTime('2027-01-01T03:00:00.000Z', 'Asia/Kolkata')).toMatch(
    /^8:30\sAM$/,
  );
});

it.each([
  ['2027-01-04T12:05:00Z', 'just now'],
  ['2027-01-04T11:59:01Z', 'just now'],
  ['2027-01-04T11:01:00Z', '59 min ago'],
  ['2027-01-04T11:00:00Z', '1 hour ago'],
  ['2027-01-02T11:00:00Z', '2 days ago'],
])('formats %s relative to noon on 2027-01-04 as %s', (at, expected) => {
  expect(formatRelativeTime(at, '2027-01-04T12:00:00Z')).toBe(expected);
});
