import fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  getDayInTimeZone,
  getWeekday,
  getWeekStart,
  isDay,
  listDays,
} from './day';

describe('addDays', () => {
  it.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-01', -1, '2027-02-28'],
    ['2026-10-25', 0, '2026-10-25'],
  ])('moves %s by %i to %s', (day, dayCount, expected) => {
    expect(addDays(day, dayCount)).toBe(expected);
  });

  it('is inverted by countDaysBetween', () => {
    fc.assert(
      fc.property(fc.integer({min: -20_000, max: 20_000}), dayCount => {
        expect(
          countDaysBetween('2027-01-04', addDays('2027-01-04', dayCount)),
        ).toBe(dayCount);
      }),
    );
  });
});

describe('listDays', () => {
  it('includes both ends', () => {
    expect(listDays('2026-10-24', '2026-10-26')).toEqual([
      '2026-10-24',
      '2026-10-25',
      '2026-10-26',
    ]);
  });

  it('is empty when endDay is before startDay', () => {
    expect(listDays('2027-01-05', '2027-01-04')).toEqual([]);
  });
});

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-1-4', false],
  ['2027-01-04T00:00', false],
])('isDay(%s) is %s', (text, expected) => {
  expect(isDay(text)).toBe(expected);
});

it('numbers Sunday as weekday 0', () => {
  expect(getWeekday('2027-01-03')).toBe(0);
});

it.each(['2027-01-04', '2027-01-10'])(
  'starts the week of %s on Monday',
  day => {
    expect(getWeekStart(day)).toBe('2027-01-04');
  },
);

it.each([
  ['Asia/Tokyo', '2026-06-10'],
  ['Pacific/Honolulu', '2026-06-09'],
])('returns the local date in %s', (timeZone, expected) => {
  expect(getDayInTimeZone(new Date('2026-06-10T03:00Z'), timeZone)).toBe(
    expected,
  );
});
