import {groupBreaks, groupConsecutiveDays, validateBreakRange} from './breaks';

const TODAY = '2027-04-01';

describe('validateBreakRange', () => {
  it.each([
    [TODAY, TODAY],
    ['2027-01-01', '2028-03-31'],
  ])('accepts %s through %s', (startDay, endDay) => {
    expect(validateBreakRange({startDay, endDay}, TODAY)).toEqual({});
  });

  it.each([
    [
      '2026-12-31',
      TODAY,
      {startDay: 'Choose a first day within the last 90 days.'},
    ],
    [
      TODAY,
      '2028-04-01',
      {endDay: 'Choose a last day within the next 365 days.'},
    ],
    [
      TODAY,
      '2027-03-31',
      {endDay: 'Choose a last day on or after the first day.'},
    ],
  ])('rejects %s through %s', (startDay, endDay, expectedErrors) => {
    expect(validateBreakRange({startDay, endDay}, TODAY)).toEqual(
      expectedErrors,
    );
  });
});

describe('groupConsecutiveDays', () => {
  it('starts a new range after each gap', () => {
    expect(
      groupConsecutiveDays(['2026-12-31', '2027-01-01', '2027-01-03']),
    ).toEqual([
      {startDay: '2026-12-31', endDay: '2027-01-01'},
      {startDay: '2027-01-03', endDay: '2027-01-03'},
    ]);
  });
});

describe('groupBreaks', () => {
  it('merges the equal ranges of several rings', () => {
    const restDaysByRingId = new Map([
      ['pushups', ['2027-01-04', '2027-01-05']],
      ['water', ['2027-01-04', '2027-01-05']],
    ]);

    expect(groupBreaks(restDaysByRingId)).toEqual([
      {
        startDay: '2027-01-04',
        endDay: '2027-01-05',
        ringIds: ['pushups', 'water'],
      },
    ]);
  });

  it('lists different ranges separately, earliest first', () => {
    const restDaysByRingId = new Map([
      ['pushups', ['2027-01-05']],
      ['water', ['2027-01-04', '2027-01-05']],
    ]);

    const breaks = groupBreaks(restDaysByRingId);

    expect(breaks.map(({ringIds}) => ringIds)).toEqual([
      ['water'],
      ['pushups'],
    ]);
  });
});
