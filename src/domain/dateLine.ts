import {addDays, countDaysBetween, type Day} from '../../common/day';
import type {LocalTime} from './localTime';

const MILLISECONDS_PER_MINUTE = 60_000;

// Between zones that are further apart, the shorter route crosses the date line.
const DATE_LINE_THRESHOLD_MINUTES = 12 * 60;

function getUtcOffsetMinutes({at, day, time}: LocalTime): number {
  const difference = Date.parse(`${day}T${time}:00.000Z`) - Date.parse(at);
  // `time` omits the seconds of `at`.
  return Math.ceil(difference / MILLISECONDS_PER_MINUTE);
}

/**
 * Returns the date that a date line crossing skipped or ended early between two
 * clock readings. A phone keeps its time zone in flight, so it can show part of
 * that date. Readings more than two days apart do not identify it.
 */
export function findSkippedDay(
  previous: LocalTime,
  current: LocalTime,
): Day | undefined {
  const offsetChange =
    getUtcOffsetMinutes(current) - getUtcOffsetMinutes(previous);
  const dayCount = countDaysBetween(previous.day, current.day);
  const hasSkippedDay =
    offsetChange > DATE_LINE_THRESHOLD_MINUTES &&
    (dayCount === 1 || dayCount === 2);
  return hasSkippedDay ? addDays(current.day, -1) : undefined;
}
