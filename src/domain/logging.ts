import {roundAmount} from '../../common/roundAmount';
import type {LogEntry} from './ringEvent';

/**
 * Returns the delta that changes a daily ring's displayed value by `amount`,
 * stopping at 0. `entrySum` is negative after two devices subtracted the same
 * amount; it displays as 0, so an addition also cancels that deficit.
 */
export function computeLogDelta(entrySum: number, amount: number): number {
  const displayedValue = Math.max(entrySum, 0);
  const nextValue = Math.max(displayedValue + amount, 0);
  return nextValue === displayedValue ? 0 : roundAmount(nextValue - entrySum);
}

/** Returns false if undoing `entry` would take its day's `entrySum` below 0. */
export function canUndoEntry(entry: LogEntry, entrySum: number): boolean {
  return entry.delta < 0 || entry.delta <= entrySum;
}

/** Returns `at`, or 1 ms after `lastEventAt` if that is later, so that clock changes cannot reorder a counter's events. */
export function computeCounterEventTime(
  at: string,
  lastEventAt: string,
): string {
  return at > lastEventAt
    ? at
    : new Date(Date.parse(lastEventAt) + 1).toISOString();
}
