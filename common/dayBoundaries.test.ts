import fc from 'fast-check';
import {addDays, getDayInTimeZone} from './day';
import {getDayStart} from './dayBoundaries';

describe('getDayStart', () => {
  it.each([
    ['Pacific/Kiritimati', '2027-03-02', '2027-03-01T10:00:00Z'],
    ['Asia/Kathmandu', '2027-03-02', '2027-03-01T18:15:00Z'],
    ['America/Los_Angeles', '2027-03-14', '2027-03-14T08:00:00Z'],
    ['America/Los_Angeles', '2027-03-15', '2027-03-15T07:00:00Z'],
    // The clock skips from 23:59 to 01:00.
    ['America/Santiago', '2024-09-08', '2024-09-08T04:00:00Z'],
  ])('in %s, %s starts at %s', (timeZone, day, expected) => {
    expect(getDayStart(day, timeZone)).toEqual(new Date(expected));
  });

  it('returns the boundary between two days in every time zone', () => {
    const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    fc.assert(
      fc.property(timeZones, fc.nat(730), (timeZone, dayOffset) => {
        const day = addDays('2026-01-01', dayOffset);

        const start = getDayStart(day, timeZone);

        expect(getDayInTimeZone(start, timeZone)).toBe(day);
        expect(getDayInTimeZone(new Date(start.getTime() - 1), timeZone)).toBe(
          addDays(day, -1),
        );
      }),
    );
  });
});
