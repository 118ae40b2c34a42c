import type {Day} from '../../../common/day';

// After travel, Hermes and UIKit disagree about the local time zone. The
// pickers run in UTC, so that no conversion depends on either.
export const PICKER_TIME_ZONE = 'UTC';

// The native picker treats timestamp 0 as unset, which rules out 1970-01-01.
const TIME_PICKER_DAY = '2000-01-01';

export function convertDayToDate(day: Day): Date {
  return new Date(`${day}T12:00:00Z`);
}

export function convertDateToDay(date: Date): Day {
  return date.toISOString().slice(0, 10);
}

export function convertTimeToDate(time: string): Date {
  return new Date(`${TIME_PICKER_DAY}T${time}:00Z`);
}

export function convertDateToTime(date: Date): string {
  return date.toISOString().slice(11, 16);
}
