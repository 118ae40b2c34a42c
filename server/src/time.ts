import {addDays, getDayInTimeZone} from '../../common/day';
import type {Day} from '../../common/day';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
// Every current UTC offset is a multiple of 15 minutes.
const OFFSET_STEP_MS = 15 * MINUTE_MS;

export function addMilliseconds(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

/** Returns the latest time that a correctly set device clock can show at `now`. */
export function getLatestDeviceTime(now: Date): Date {
  return addMilliseconds(now, MAX_CLOCK_SKEW_MS);
}

/** Returns whether a device in `timeZone` can have reached `day` at `now`. */
export function hasDayStarted(day: Day, timeZone: string, now: Date): boolean {
  return day <= getDayInTimeZone(getLatestDeviceTime(now), timeZone);
}

/** Returns the first instant of `day`. A binary search also handles a skipped midnight. */
export function getDayStart(day: Day, timeZone: string): Date {
  const utcMidnight = new Date(day);
  let lowStep = -DAY_MS / OFFSET_STEP_MS;
  let highStep = DAY_MS / OFFSET_STEP_MS;
  while (lowStep < highStep) {
    const step = Math.floor((lowStep + highStep) / 2);
    const instant = addMilliseconds(utcMidnight, step * OFFSET_STEP_MS);
    if (getDayInTimeZone(instant, timeZone) < day) {
      lowStep = step + 1;
    } else {
      highStep = step;
    }
  }
  return addMilliseconds(utcMidnight, lowStep * OFFSET_STEP_MS);
}

/** Returns the first instant after `day`. */
export function getDayEnd(day: Day, timeZone: string): Date {
  return getDayStart(addDays(day, 1), timeZone);
}
