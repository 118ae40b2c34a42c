import type {Day} from '../../common/day';
import {roundAmount} from '../../common/roundAmount';
import type {DaySummary} from './daySummary';
import type {HeatMapDay} from './heatMap';
import {convertToPercent} from './progress';

export interface PeriodStatistics {
  /** The active days that have ended or are completed. An unfinished today is not a miss. */
  countedDayCount: number;
  completedDayCount: number;
  /** `null` without counted days. */
  completionPercent: number | null;
  /** The mean value of the counted days; `null` without any. */
  average: number | null;
  /** Includes the values of inactive days and of an unfinished today. */
  total: number;
  /** The earliest day with the highest value; `null` if every value is 0. */
  bestDay: DaySummary | null;
}

function sumValues(daySummaries: DaySummary[]): number {
  return roundAmount(daySummaries.reduce((sum, {value}) => sum + value, 0));
}

function findBestDay(daySummaries: DaySummary[]): DaySummary | null {
  const maxValue = Math.max(...daySummaries.map(({value}) => value));
  return (
    daySummaries.find(({value}) => value > 0 && value === maxValue) ?? null
  );
}

/** Locked and untracked days are ignored. */
export function computePeriodStatistics(
  days: HeatMapDay[],
  today: Day,
): PeriodStatistics {
  const trackedDays = days
    .filter(day => day.shade !== 'locked')
    .filter(day => day.shade !== 'untracked');
  const countedDays = trackedDays.filter(
    ({day, active, completed}) => active && (day < today || completed),
  );
  const countedDayCount = countedDays.length;
  const completedDayCount = countedDays.filter(day => day.completed).length;
  const hasCountedDays = countedDayCount > 0;
  return {
    countedDayCount,
    completedDayCount,
    completionPercent: hasCountedDays
      ? convertToPercent(completedDayCount / countedDayCount)
      : null,
    average: hasCountedDays ? sumValues(countedDays) / countedDayCount : null,
    total: sumValues(trackedDays),
    bestDay: findBestDay(trackedDays),
  };
}
