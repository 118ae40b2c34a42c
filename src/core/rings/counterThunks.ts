import {applyRingEvents} from '../../database/applyRingEvents';
import {getCounter} from '../../database/counterRepository';
import type {Transaction} from '../../database/Database';
import {getRing} from '../../database/ringRepository';
import type {LocalTime} from '../../domain/localTime';
import {computeCounterEventTime} from '../../domain/logging';
import type {RingEventBase} from '../../domain/ringEvent';
import {commitValueWrite, commitWrite, type WriteThunk} from './commitWrite';
import {createPhoneEvent} from './createPhoneEvent';

async function createCounterEvent(
  transaction: Transaction,
  ringId: string,
  now: LocalTime,
): Promise<RingEventBase> {
  const {lastEventAt} = await getCounter(transaction, ringId);
  return {
    ...createPhoneEvent(ringId, now),
    at: computeCounterEventTime(now.at, lastEventAt),
  };
}

export function adjustCounter(ringId: string, delta: number): WriteThunk {
  return commitValueWrite(ringId, async (transaction, now) => {
    const event = await createCounterEvent(transaction, ringId, now);
    await applyRingEvents(transaction, [{...event, type: 'log', delta}]);
  });
}

export function resetCounters(ringIds: string[]): WriteThunk {
  return commitWrite(async (transaction, now) => {
    for (const ringId of ringIds) {
      const {startValue} = await getRing(transaction, ringId);
      const event = await createCounterEvent(transaction, ringId, now);
      await applyRingEvents(transaction, [
        {...event, type: 'reset', startValue},
      ]);
    }
  });
}
