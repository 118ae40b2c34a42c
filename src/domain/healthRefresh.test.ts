import {computeRefreshRange, listChangedHealthValues} from './healthRefresh';

const TODAY = '2027-03-20';
const YESTERDAY = '2027-03-19';
const CURRENT_ZONE = 'Europe/Berlin';
const OTHER_ZONE = 'Asia/Tokyo';
const CONTEXT = {
  now: {day: TODAY, timeZone: CURRENT_ZONE},
  lastRefreshDay: YESTERDAY,
};

describe('computeRefreshRange', () => {
  it.each([
    ['29 days ago for a new ring', TODAY, undefined, '2027-02-19'],
    [
      '29 days before the creation of a ring that was never readable',
      '2027-01-30',
      undefined,
      '2027-01-01',
    ],
    [
      '7 days before the last refresh',
      '2027-01-30',
      '2027-03-10',
      '2027-03-03',
    ],
    [
      '7 days ago after the date moved back',
      '2027-01-30',
      '2027-03-21',
      '2027-03-13',
    ],
  ])(
    'starts %s',
    (_description, createdDay, lastRefreshDay, expectedStartDay) => {
      expect(computeRefreshRange(createdDay, lastRefreshDay, TODAY)).toEqual({
        startDay: expectedStartDay,
        endDay: TODAY,
      });
    },
  );
});

describe('listChangedHealthValues', () => {
  it('returns a new day rounded, with the current time zone', () => {
    expect(listChangedHealthValues([], {[TODAY]: 0.1 + 0.2}, CONTEXT)).toEqual([
      {day: TODAY, value: 0.3, timeZone: CURRENT_ZONE},
    ]);
  });

  it('omits an empty day that has no stored value', () => {
    expect(listChangedHealthValues([], {[TODAY]: 0}, CONTEXT)).toEqual([]);
  });

  it.each([
    ['a past day that gained samples', YESTERDAY, CURRENT_ZONE, 7000],
    ['a past day that lost some samples', YESTERDAY, CURRENT_ZONE, 5000],
    ['today after an empty read', TODAY, CURRENT_ZONE, 0],
    ['today from another time zone with a larger sum', TODAY, OTHER_ZONE, 7000],
    [
      'the last refresh day from another time zone with a larger sum',
      YESTERDAY,
      OTHER_ZONE,
      7000,
    ],
    ['an imported day with a larger sum', YESTERDAY, null, 7000],
  ])('replaces %s', (_description, day, timeZone, sum) => {
    const storedValues = [{day, value: 6000, timeZone}];

    expect(
      listChangedHealthValues(storedValues, {[day]: sum}, CONTEXT),
    ).toEqual([{day, value: sum, timeZone: CURRENT_ZONE}]);
  });

  it.each([
    ['an unchanged day', YESTERDAY, CURRENT_ZONE, 6000],
    ['a past day after an empty read', YESTERDAY, CURRENT_ZONE, 0],
    [
      'a day that had ended when it was read in another time zone',
      '2027-03-18',
      OTHER_ZONE,
      7000,
    ],
    [
      'the last refresh day from another time zone over a smaller sum',
      YESTERDAY,
      OTHER_ZONE,
      500,
    ],
    ['an imported day over a smaller sum', YESTERDAY, null, 500],
    ['today from another time zone over a smaller sum', TODAY, OTHER_ZONE, 500],
  ])('keeps %s', (_description, day, timeZone, sum) => {
    const storedValues = [{day, value: 6000, timeZone}];

    expect(
      listChangedHealthValues(storedValues, {[day]: sum}, CONTEXT),
    ).toEqual([]);
  });
});
