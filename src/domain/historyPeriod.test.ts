import {getFirstUnlockedDay, getPeriod} from './historyPeriod';

describe('getPeriod', () => {
  it.each([
    ['month', '2027-01-31', '2027-01-01', '2027-01-31'],
    ['month', '2027-02-01', '2027-02-01', '2027-02-28'],
    ['month', '2028-02-15', '2028-02-01', '2028-02-29'],
    ['month', '2026-12-31', '2026-12-01', '2026-12-31'],
    ['year', '2027-06-15', '2027-01-01', '2027-12-31'],
  ])('returns the %s of %s', (kind, day, startDay, endDay) => {
    expect(getPeriod(kind, day)).toEqual({kind, startDay, endDay});
  });
});

describe('getFirstUnlockedDay', () => {
  it('counts today as one of the 30 free days', () => {
    expect(getFirstUnlockedDay('2027-01-30', false)).toBe('2027-01-01');
  });

  it('has no lower bound with Pro', () => {
    expect(getFirstUnlockedDay('2027-01-30', true)).toBe('0001-01-01');
  });
});
