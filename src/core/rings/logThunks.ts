import {applyRingEvents} from '../../database/applyRingEvents';
import {getDaySum} from '../../database/dayValueRepository';
import {recordProcessedEvents} from '../../database/processedEventRepository';
import {canUndoEntry, computeLogDelta} from '../../domain/logging';
import type {LogEntry, RingEvent} from '../../domain/ringEvent';
import {
  commitLogWrite,
  commitValueWrite,
  commitWrite,
  type WriteThunk,
} from './commitWrite';
import {createPhoneEvent} from './createPhoneEvent';

/** Adds `amount` to a daily ring's value for today. A negative `amount` stops at 0. */
export function logAmount(ringId: string, amount: number): WriteThunk {
  return commitLogWrite(ringId, async (transaction, now) => {
    const entrySum = await getDaySum(transaction, ringId, now.day);
    const delta = computeLogDelta(entrySum, amount);
    if (delta !== 0) {
      await applyRingEvents(transaction, [
        {...createPhoneEvent(ringId, now), type: 'log', delta},
      ]);
    }
  });
}

/** Undoes `entry`, unless that would make its day negative. */
export function undoEntry(entry: LogEntry): WriteThunk {
  const {ringId, day} = entry;
  return commitValueWrite(ringId, async (transaction, now) => {
    if (canUndoEntry(entry, await getDaySum(transaction, ringId, day))) {
      await applyRingEvents(transaction, [
        {
          ...createPhoneEvent(ringId, now),
          type: 'undo',
          day,
          entryId: entry.id,
        },
      ]);
    }
  });
}

/** Applies events from the `EventInbox` and records their ids, discarded events included. */
export function importDeviceEvents(events: RingEvent[]): WriteThunk {
  return commitWrite(async transaction => {
    await applyRingEvents(transaction, events);
    await recordProcessedEvents(transaction, events);
  });
}
