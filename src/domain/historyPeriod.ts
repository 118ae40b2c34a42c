import {addDays, MIN_DAY, type Day, type DayRange} from '../../common/day';
import {FREE_HISTORY_DAY_COUNT} from '../../common/limits';

export type PeriodKind = 'month' | 'year';

/** A whole calendar month or calendar year. */
export interface HistoryPeriod extends DayRange {
  kind: PeriodKind;
}

const MAX_MONTH_LENGTH = 31;

export function getDayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

export function getMonthStart(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}

export function getYear(day: Day): string {
  return day.slice(0, 4);
}

/** Returns the month or year that contains `day`. */
export function getPeriod(kind: PeriodKind, day: Day): HistoryPeriod {
  if (kind === 'year') {
    const year = getYear(day);
    return {kind, startDay: `${year}-01-01`, endDay: `${year}-12-31`};
  }
  const startDay = getMonthStart(day);
  const nextMonthStart = getMonthStart(addDays(startDay, MAX_MONTH_LENGTH));
  return {kind, startDay, endDay: addDays(nextMonthStart, -1)};
}

/** Returns the earliest day that the History screen may show. The free days include `today`. */
export function getFirstUnlockedDay(today: Day, isPro: boolean): Day {
  return isPro ? MIN_DAY : addDays(today, 1 - FREE_HISTORY_DAY_COUNT);
}
