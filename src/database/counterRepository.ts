import {roundAmount} from '../../common/roundAmount';
import type {RingEvent} from '../domain/ringEvent';
import type {SessionCounter} from '../domain/ringProgress';
import type {Transaction} from './Database';

export async function getCounter(
  transaction: Transaction,
  ringId: string,
): Promise<SessionCounter> {
  const [counter] = await transaction.execute<SessionCounter>(
    `SELECT value, last_reset_at AS lastResetAt, last_reset_id AS lastResetId,
       last_event_at AS lastEventAt
     FROM session_counters WHERE ring_id = ?`,
    [ringId],
  );
  if (counter === undefined) {
    throw new Error(`Ring ${ringId} has no session counter`);
  }
  return counter;
}

/** Returns the latest reset plus the later deltas. A counter is created with a reset. */
async function computeCounter(
  transaction: Transaction,
  ringId: string,
): Promise<SessionCounter> {
  const [counter] = await transaction.execute<SessionCounter>(
    `SELECT reset.at AS lastResetAt, reset.id AS lastResetId,
       (SELECT MAX(at) FROM ring_events WHERE ring_id = ?1) AS lastEventAt,
       reset.start_value + (
         SELECT TOTAL(delta) FROM ring_events
         WHERE ring_id = ?1 AND at >= reset.at AND (at, id) > (reset.at, reset.id)
       ) AS value
     FROM (
       SELECT id, at, start_value FROM ring_events WHERE ring_id = ?1 AND type = 'reset'
       ORDER BY at DESC, id DESC LIMIT 1
     ) AS reset`,
    [ringId],
  );
  if (counter === undefined) {
    throw new Error(`Ring ${ringId} has no reset event`);
  }
  return counter;
}

function addEventToCounter(
  counter: SessionCounter,
  event: RingEvent,
): SessionCounter {
  const isAfterReset =
    event.at === counter.lastResetAt
      ? event.id > counter.lastResetId
      : event.at > counter.lastResetAt;
  const delta = event.type === 'log' && isAfterReset ? event.delta : 0;
  return {
    ...counter,
    value: counter.value + delta,
    lastEventAt:
      event.at > counter.lastEventAt ? event.at : counter.lastEventAt,
  };
}

/**
 * Updates the counter for `newEvents`, which are already stored. Without a
 * reset among them it reads no earlier event, so a log's cost is constant.
 */
export async function updateCounter(
  transaction: Transaction,
  ringId: string,
  newEvents: RingEvent[],
): Promise<void> {
  const counter = newEvents.some(event => event.type === 'reset')
    ? await computeCounter(transaction, ringId)
    : newEvents.reduce(
        addEventToCounter,
        await getCounter(transaction, ringId),
      );
  await transaction.execute(
    `REPLACE INTO session_counters (ring_id, value, last_reset_at, last_reset_id, last_event_at)
     VALUES (?, ?, ?, ?, ?)`,
    [
      ringId,
      roundAmount(counter.value),
      counter.lastResetAt,
      counter.lastResetId,
      counter.lastEventAt,
    ],
  );
}
