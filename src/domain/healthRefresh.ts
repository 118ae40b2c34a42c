import {
  addDays,
  getEarlierDay,
  type Day,
  type DayRange,
} from '../../common/day';
import {roundAmount} from '../../common/roundAmount';
import type {LocalTime} from './localTime';

export interface HealthValue {
  day: Day;
  value: number;
  /** The time zone whose midnights bounded the read; `null` for an imported value. */
  timeZone: string | null;
}

interface RefreshContext {
  now: Pick<LocalTime, 'day' | 'timeZone'>;
  lastRefreshDay: Day | undefined;
}

const INITIAL_DAY_COUNT = 30;

// A watch or another app can deliver its samples days late.
const OVERLAP_DAY_COUNT = 7;

/**
 * Returns the days to read. The first read is anchored on `createdDay`, so a
 * ring that is granted access later still gets every day since its creation.
 */
export function computeRefreshRange(
  createdDay: Day,
  lastRefreshDay: Day | undefined,
  today: Day,
): DayRange {
  const startDay =
    lastRefreshDay === undefined
      ? addDays(getEarlierDay(createdDay, today), 1 - INITIAL_DAY_COUNT)
      : addDays(getEarlierDay(lastRefreshDay, today), -OVERLAP_DAY_COUNT);
  return {startDay, endDay: today};
}

function shouldReplaceValue(
  stored: HealthValue,
  value: number,
  {now, lastRefreshDay}: RefreshContext,
): boolean {
  if (stored.timeZone === null) {
    // The last day of an imported file is usually incomplete.
    return value > stored.value;
  }
  const isToday = stored.day === now.day;
  if (stored.timeZone !== now.timeZone) {
    // The same date spans other hours after travel, which must not remove progress.
    const wasReadBeforeDayEnd = isToday || stored.day === lastRefreshDay;
    return wasReadBeforeDayEnd && value > stored.value;
  }
  // Revoked access reads as 0, which must not erase a past day.
  return value !== stored.value && (isToday || value > 0);
}

/** Returns the values of `sumsByDay` that must be written over `storedValues`. */
export function listChangedHealthValues(
  storedValues: HealthValue[],
  sumsByDay: Record<Day, number>,
  context: RefreshContext,
): HealthValue[] {
  const storedByDay = new Map(storedValues.map(stored => [stored.day, stored]));
  return Object.entries(sumsByDay)
    .map(([day, sum]) => ({
      day,
      value: roundAmount(sum),
      timeZone: context.now.timeZone,
    }))
    .filter(({day, value}) => {
      const stored = storedByDay.get(day);
      return stored ? shouldReplaceValue(stored, value, context) : value > 0;
    });
}
