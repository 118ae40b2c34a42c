import {
  convertDateToDay,
  convertDateToTime,
  convertDayToDate,
  convertTimeToDate,
} from './pickerDates';

it.each(['00:00', '07:05', '23:59'])('round-trips the time %s', time => {
  expect(convertDateToTime(convertTimeToDate(time))).toBe(time);
});

it.each(['2026-12-31', '2028-02-29'])('round-trips the day %s', day => {
  expect(convertDateToDay(convertDayToDate(day))).toBe(day);
});

it('passes a time to the picker in UTC', () => {
  expect(convertTimeToDate('18:30').getUTCHours()).toBe(18);
});

it('passes midnight as a nonzero timestamp', () => {
  expect(convertTimeToDate('00:00').getTime()).not.toBe(0);
});
