import {FakeClock} from '../../dev/fakes/FakeClock';
import {findSkippedDay} from './dateLine';

function readClock(timeZone, day, seconds) {
  const clock = new FakeClock(() => Date.parse(day) + seconds * 1000, timeZone);
  clock.setLocalTime(day, '12:00');
  return clock.getLocalTime();
}

it.each([
  ['America/Los_Angeles', 'Australia/Sydney', '2027-01-11', '2027-01-10'],
  ['Pacific/Pago_Pago', 'Pacific/Kiritimati', '2027-01-11', '2027-01-10'],
  ['Pacific/Honolulu', 'Asia/Tokyo', '2027-01-10', '2027-01-09'],
  ['America/Los_Angeles', 'Asia/Dubai', '2027-01-11', undefined],
  ['America/Los_Angeles', 'Australia/Sydney', '2027-01-09', undefined],
  ['America/Los_Angeles', 'Australia/Sydney', '2027-01-12', undefined],
])(
  'from %s on 2027-01-09 to %s on %s, finds %s',
  (originZone, destinationZone, arrivalDay, expectedDay) => {
    const previous = readClock(originZone, '2027-01-09', 59);
    const current = readClock(destinationZone, arrivalDay, 0);

    expect(findSkippedDay(previous, current)).toBe(expectedDay);
  },
);
