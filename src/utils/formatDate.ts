import {addDays} from '../../common/day';
import type {Day} from '../../common/day';
import {formatCount} from './formatNumber';

const REFERENCE_SUNDAY: Day = '2023-01-01';
const MILLISECONDS_PER_MINUTE = 60_000;

// A Day parses as midnight UTC, so any other time zone could shift its date.
function createDayFormat(
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {...options, timeZone: 'UTC'});
}

const DAY_FORMATS = {
  /** Jan 8 */
  short: createDayFormat({month: 'short', day: 'numeric'}),
  /** Fri, Jan 8 */
  medium: createDayFormat({weekday: 'short', month: 'short', day: 'numeric'}),
  /** January 8, 2027 */
  long: createDayFormat({month: 'long', day: 'numeric', year: 'numeric'}),
  /** Friday, January 8 */
  full: createDayFormat({weekday: 'long', month: 'long', day: 'numeric'}),
  /** Jan */
  month: createDayFormat({month: 'short'}),
  /** January 2027 */
  monthYear: createDayFormat({month: 'long', year: 'numeric'}),
};

const WEEKDAY_FORMATS = {
  narrow: createDayFormat({weekday: 'narrow'}),
  short: createDayFormat({weekday: 'short'}),
  long: createDayFormat({weekday: 'long'}),
};

// The phone's locale selects the 12-hour or the 24-hour clock.
const timeFormat = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
});

export function formatDay(
  day: Day,
  style: keyof typeof DAY_FORMATS = 'short',
): string {
  return DAY_FORMATS[style].format(new Date(day));
}

/** Formats a `weekday` index, where 0 is Sunday. */
export function formatWeekday(
  weekday: number,
  style: keyof typeof WEEKDAY_FORMATS = 'short',
): string {
  const day = addDays(REFERENCE_SUNDAY, weekday);
  return WEEKDAY_FORMATS[style].format(new Date(day));
}

/** Formats a wall-clock `time`, `HH:mm`, as for example `7:30 PM`. */
export function formatTime(time: string): string {
  return timeFormat.format(new Date(`${REFERENCE_SUNDAY}T${time}:00Z`));
}

/** Formats the wall-clock time of the ISO instant `at` in the IANA `timeZone`. */
export function formatInstantTime(at: string, timeZone: string): string {
  return new Date(at).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });
}

/** Formats the time from the ISO instant `at` to `now`, as for example `5 min ago`. */
export function formatRelativeTime(at: string, now: string): string {
  const minuteCount = Math.floor(
    (Date.parse(now) - Date.parse(at)) / MILLISECONDS_PER_MINUTE,
  );
  if (minuteCount < 1) {
    return 'just now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min ago`;
  }
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount < 24) {
    return `${formatCount(hourCount, 'hour')} ago`;
  }
  return `${formatCount(Math.floor(hourCount / 24), 'day')} ago`;
}
