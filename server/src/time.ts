import {getDayInTimeZone} from '../../common/day';
import type {Day} from '../../common/day';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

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
