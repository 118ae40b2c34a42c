import {getEarlierDay, listDays, type Day} from '../../../common/day';
import {summarizeDay, type RingHistory} from '../daySummary';
import type {DailyRing} from '../ring';
import {computeStreak, type Streak} from '../streak';
import type {ImportedRing} from './importTypes';
import {EMPTY_HISTORY, mergeHistory} from './mergeHistory';

/** The stored ring that an imported ring merges into. */
export interface RingMatch {
  ring: DailyRing;
  history: RingHistory;
}

interface RingPreview {
  streak: Streak;
  changedDayCount: number;
}

/** Returns the result of importing `ring`, which must have a goal or a `match`. */
export function previewRing(
  ring: ImportedRing,
  match: RingMatch | undefined,
  today: Day,
): RingPreview {
  const {history, changedDayCount} = mergeHistory(
    match?.history ?? EMPTY_HISTORY,
    ring,
  );
  const startDay = getEarlierDay(
    history.revisions[0]?.effectiveDay ?? today,
    ring.dayRange?.startDay ?? today,
  );
  const arrivesArchived = ring.archived && match === undefined;
  const endDay = arrivesArchived ? (ring.dayRange?.endDay ?? today) : today;
  const daySummaries = listDays(startDay, endDay).map(day =>
    summarizeDay(history, day),
  );
  return {streak: computeStreak(daySummaries, today), changedDayCount};
}
