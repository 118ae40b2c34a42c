/** A Gregorian calendar date, `YYYY-MM-DD`, with no time zone. Compares as a string. */
export type Day = string;

/** Inclusive at both ends. */
export interface DayRange {
  startDay: Day;
  endDay: Day;
}

/** The start of a range that has no lower bound. */
export const MIN_DAY: Day = '0001-01-01';

/** The end of a range that has no upper bound. */
export const MAX_DAY: Day = '9999-12-31';

/** Weekday indexes; 0 is Sunday. */
export const ALL_WEEKDAYS: number[] = [0, 1, 2, 3, 4, 5, 6];
export const WEEKDAYS_FROM_MONDAY: number[] = [1, 2, 3, 4, 5, 6, 0];

const MILLISECONDS_PER_DAY = 86_400_000;
const DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function formatUtcDay(timestamp: number): Day {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Returns whether `text` is `YYYY-MM-DD` and names an existing date. */
export function isDay(text: string): boolean {
  const timestamp = DAY_PATTERN.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(timestamp) && formatUtcDay(timestamp) === text;
}

export function addDays(day: Day, dayCount: number): Day {
  return formatUtcDay(Date.parse(day) + dayCount * MILLISECONDS_PER_DAY);
}

/** Returns `endDay` minus `startDay`: 0 for equal days, negative if `endDay` is earlier. */
export function countDaysBetween(startDay: Day, endDay: Day): number {
  return (Date.parse(endDay) - Date.parse(startDay)) / MILLISECONDS_PER_DAY;
}

/** Returns `startDay` through `endDay` inclusive; empty if `endDay` is earlier. */
export function listDays(startDay: Day, endDay: Day): Day[] {
  const days: Day[] = [];
  const endTimestamp = Date.parse(endDay);
  for (
    let timestamp = Date.parse(startDay);
    timestamp <= endTimestamp;
    timestamp += MILLISECONDS_PER_DAY
  ) {
    days.push(formatUtcDay(timestamp));
  }
  return days;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(day: Day): number {
  return new Date(day).getUTCDay();
}

/** Returns the Monday on or before `day`. */
export function getWeekStart(day: Day): Day {
  return addDays(day, -((getWeekday(day) + 6) % 7));
}

export function getEarlierDay(firstDay: Day, secondDay: Day): Day {
  return firstDay < secondDay ? firstDay : secondDay;
}

export function getLaterDay(firstDay: Day, secondDay: Day): Day {
  return firstDay > secondDay ? firstDay : secondDay;
}

// Constructing an Intl.DateTimeFormat costs far more than formatting with one.
const dayFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDayFormat(timeZone: string): Intl.DateTimeFormat {
  // Identifiers are case-insensitive; one key per zone bounds the cache size.
  const cacheKey = timeZone.toLowerCase();
  const dayFormat =
    dayFormatsByTimeZone.get(cacheKey) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dayFormatsByTimeZone.set(cacheKey, dayFormat);
  return dayFormat;
}

/** Returns the date of `instant` in the IANA `timeZone`. Throws RangeError for an unknown zone. */
export function getDayInTimeZone(instant: Date, timeZone: string): Day {
  const [month, dayOfMonth, year] = getDayFormat(timeZone)
    .format(instant)
    .split('/');
  return `${year}-${month}-${dayOfMonth}`;
}
