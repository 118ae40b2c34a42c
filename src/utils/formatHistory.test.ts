import {buildDaySummary} from '../../test/support/buildDaySummary';
import {
  describeDay,
  formatCompactAmount,
  formatDayRange,
} from './formatHistory';

describe('formatCompactAmount', () => {
  it.each([
    [0, '0'],
    [0.125, '0.125'],
    [7.256, '7.26'],
    [9500.4, '9,500'],
    [12_540, '12.5K'],
    [123_456, '123K'],
  ])('formats %d as %s', (amount, expectedText) => {
    expect(formatCompactAmount(amount)).toBe(expectedText);
  });
});

describe('formatDayRange', () => {
  it.each([
    ['2027-01-04', 'Jan 4'],
    ['2027-02-01', 'Jan 4 – Feb 1'],
  ])('formats January 4 through %s', (endDay, expectedText) => {
    expect(formatDayRange({startDay: '2027-01-04', endDay})).toBe(expectedText);
  });
});

describe('describeDay', () => {
  it.each([
    ['belowGoal', 40, '40 of 50 reps'],
    ['complete', 60, '60 of 50 reps, complete'],
    ['inactive', 0, 'Rest day'],
    ['inactive', 10, 'Rest day, 10 reps'],
    ['untracked', 0, 'No value'],
  ])(
    'describes a day with shade %s and value %d',
    (shade, value, expectedText) => {
      expect(describeDay(buildDaySummary({shade, value}), 'reps')).toBe(
        expectedText,
      );
    },
  );
});
