import type {Day} from '../../common/day';
import type {LogEntry, RingEvent} from '../domain/ringEvent';
import type {Transaction} from './Database';
import {insertRows} from './insertRows';

/** Stores `events` and returns, once each, those whose `id` was not stored before. */
export async function insertEvents(
  transaction: Transaction,
  events: RingEvent[],
): Promise<RingEvent[]> {
  const insertedRows = await insertRows<{id: string}>(
    transaction,
    `INSERT INTO ring_events (id, ring_id, type, day, at, device, delta, entry_id, start_value)
     VALUES :rows ON CONFLICT (id) DO NOTHING RETURNING id`,
    events.map(event => [
      event.id,
      event.ringId,
      event.type,
      event.day,
      event.at,
      event.device,
      event.type === 'log' ? event.delta : null,
      event.type === 'undo' ? event.entryId : null,
      event.type === 'reset' ? event.startValue : null,
    ]),
  );
  const eventsById = new Map(events.map(event => [event.id, event]));
  return insertedRows.flatMap(row => eventsById.get(row.id) ?? []);
}

/** Returns the entries of `day` that are not undone, newest first. */
export function listEffectiveEntries(
  transaction: Transaction,
  ringId: string,
  day: Day,
): Promise<LogEntry[]> {
  return transaction.execute<LogEntry>(
    `SELECT id, ring_id AS ringId, type, day, at, device, delta FROM effective_entries
     WHERE ring_id = ? AND day = ? ORDER BY at DESC, id DESC`,
    [ringId, day],
  );
}
