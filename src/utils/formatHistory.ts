import type {DayRange} from '../../common/day';
import type {DaySummary} from '../domain/daySummary';
import type {HeatMapDay} from '../domain/heatMap';
import type {PeriodStatistics} from '../domain/periodStatistics';
import {formatDay} from './formatDate';
import {formatAmount, formatAmountWithUnit, formatCount} from './formatNumber';

export const LOCKED_DESCRIPTION = 'Locked, needs Pro';

const MIN_ABBREVIATED_AMOUNT = 10_000;

/** Rounds to a whole number, or to three significant digits below 100. */
export function formatRoundedAmount(amount: number): string {
  return formatAmount(
    amount >= 100 ? Math.round(amount) : Number(amount.toPrecision(3)),
  );
}

/** Returns, for example, `7.25`, `9,500` or `12.5K`, which fit under a bar. */
export function formatCompactAmount(amount: number): string {
  return amount >= MIN_ABBREVIATED_AMOUNT
    ? `${formatRoundedAmount(amount / 1000)}K`
    : formatRoundedAmount(amount);
}

/** Returns, for example, `5 of 7 days`. */
export function formatCompletedDays({
  completedDayCount,
  countedDayCount,
}: PeriodStatistics): string {
  return `${formatAmount(completedDayCount)} of ${formatCount(countedDayCount, 'day')}`;
}

/** Returns, for example, `Jan 4 – Jan 8`, or `Jan 4` for a single day. */
export function formatDayRange({startDay, endDay}: DayRange): string {
  return startDay === endDay
    ? formatDay(startDay)
    : `${formatDay(startDay)} – ${formatDay(endDay)}`;
}

/** Returns, for example, `40 of 50 reps`. */
export function describeProgress(
  {value, goal}: DaySummary,
  unit: string,
): string {
  return `${formatAmount(value)} of ${formatAmountWithUnit(goal, unit)}`;
}

/** Returns the spoken value of a heat map cell or a bar. */
export function describeDay(heatMapDay: HeatMapDay, unit: string): string {
  if (heatMapDay.shade === 'locked') {
    return LOCKED_DESCRIPTION;
  }
  const {shade, value} = heatMapDay;
  const progress = describeProgress(heatMapDay, unit);
  switch (shade) {
    case 'untracked':
      return 'No value';
    case 'inactive':
      return value > 0
        ? `Rest day, ${formatAmountWithUnit(value, unit)}`
        : 'Rest day';
    case 'complete':
      return `${progress}, complete`;
    default:
      return progress;
  }
}
