import {roundAmount} from '../../common/roundAmount';
import type {RingProgress} from './ringProgress';

/** Returns how many of today's entries took the ring from incomplete to complete. */
function countCompletions({today, todayEntries}: RingProgress): number {
  let entrySum = 0;
  let completionCount = 0;
  for (const {delta} of [...todayEntries].reverse()) {
    const nextSum = roundAmount(entrySum + delta);
    if (entrySum < today.goal && nextSum >= today.goal) {
      completionCount += 1;
    }
    entrySum = nextSum;
  }
  return completionCount;
}

function serializeCompletion(progress: RingProgress): string {
  return JSON.stringify([
    progress.recentDays.map(({active, completed}) => [active, completed]),
    progress.upcomingRestDays,
    // One import can hold a completion, for which Swift removed the reminder,
    // and the decrement that reverses it.
    progress.today.completed ? 0 : countCompletions(progress),
  ]);
}

/** Returns whether a recent or upcoming day was completed, reopened, activated or deactivated. */
export function hasCompletionChanged(
  progress: RingProgress | undefined,
  previousProgress: RingProgress | undefined,
): boolean {
  if (progress === previousProgress) {
    return false;
  }
  return (
    progress === undefined ||
    previousProgress === undefined ||
    serializeCompletion(progress) !== serializeCompletion(previousProgress)
  );
}
