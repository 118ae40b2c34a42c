import type {Day} from '../../common/day';
import {summarizeDay, type DaySummary, type RingHistory} from './daySummary';

/** `untracked` is a day before the ring's history starts, or a future day without a value. */
export type Shade =
  | 'locked'
  | 'untracked'
  | 'inactive'
  | 'zero'
  | 'belowHalf'
  | 'belowGoal'
  | 'complete';

export interface UnlockedDay extends DaySummary {
  shade: Exclude<Shade, 'locked'>;
  /** True for a marked rest day, and false for an off-day of the schedule. */
  isRestDay: boolean;
}

/** A locked day carries no data, so that no view can reveal it. */
export type HeatMapDay = UnlockedDay | {day: Day; shade: 'locked'};

interface HistoryBounds {
  historyStartDay: Day;
  today: Day;
}

function getProgressShade({value, goal}: DaySummary): UnlockedDay['shade'] {
  if (value >= goal) {
    return 'complete';
  }
  if (value >= goal / 2) {
    return 'belowGoal';
  }
  return value > 0 ? 'belowHalf' : 'zero';
}

function getShade(
  summary: DaySummary,
  {historyStartDay, today}: HistoryBounds,
): UnlockedDay['shade'] {
  if (summary.day < historyStartDay) {
    return 'untracked';
  }
  if (!summary.active) {
    return 'inactive';
  }
  // A future day has a value after westward travel has moved the date back.
  if (summary.day > today && summary.value === 0) {
    return 'untracked';
  }
  return getProgressShade(summary);
}

export function shadeDay(
  history: RingHistory,
  day: Day,
  bounds: HistoryBounds,
): UnlockedDay {
  const summary = summarizeDay(history, day);
  const isRestDay = history.restDays.has(day);
  const shade = isRestDay ? 'inactive' : getShade(summary, bounds);
  return {...summary, shade, isRestDay};
}
