import {hasDayStarted} from './time';

describe('hasDayStarted', () => {
  it.each([
    ['2027-03-01T23:54:59Z', false],
    ['2027-03-01T23:55:00Z', true],
  ])(
    'allows five minutes of clock skew: at %s it returns %s',
    (now, expected) => {
      expect(hasDayStarted('2027-03-02', 'UTC', new Date(now))).toBe(expected);
    },
  );
});
