import type {Day} from '../../common/day';
import type {DaySummary} from './daySummary';

export interface Streak {
  current: number;
  best: number;
}

export const BADGE_MILESTONES = [7, 14, 30, 60, 100, 365];

/**
 * Continues `streak` over the consecutive `daySummaries` that follow it. Only
 * an active day before `currentDay` can end it. A completed day after
 * `currentDay` counts, because westward travel can move the date back.
 */
export function extendStreak(
  streak: Streak,
  daySummaries: DaySummary[],
  currentDay: Day,
): Streak {
  let {current, best} = streak;
  for (const {day, active, completed} of daySummaries) {
    if (active && completed) {
      current += 1;
      best = Math.max(best, current);
    } else if (active && day < currentDay) {
      current = 0;
    }
  }
  return {current, best};
}

/** Returns the streak of consecutive `daySummaries`, oldest first. */
export function computeStreak(
  daySummaries: DaySummary[],
  currentDay: Day,
): Streak {
  return extendStreak({current: 0, best: 0}, daySummaries, currentDay);
}
