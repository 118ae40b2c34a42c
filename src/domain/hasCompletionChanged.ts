import {roundAmount} from '../../common/roundAmount';
import type {RingProgress} from './ringProgress';

function serializeCompletion({
  recentDays,
  upcomingRestDays,
}: RingProgress): string {
  return JSON.stringify([
    recentDays.map(({active, completed}) => [active, completed]),
    upcomingRestDays,
  ]);
}

/**
 * One import can hold both a completion, for which Swift removed the reminder,
 * and the decrement that reverses it.
 */
function hasReversedCompletion(
  {today, todaySum, todayEntries}: RingProgress,
  previousProgress: RingProgress,
): boolean {
  const previousIds = new Set(previousProgress.todayEntries.map(({id}) => id));
  const subtractedAmount = todayEntries
    .filter(({id, delta}) => delta < 0 && !previousIds.has(id))
    .reduce((amount, {delta}) => amount - delta, 0);
  return (
    !today.completed && roundAmount(todaySum + subtractedAmount) >= today.goal
  );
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
    serializeCompletion(progress) !== serializeCompletion(previousProgress) ||
    hasReversedCompletion(progress, previousProgress)
  );
}
