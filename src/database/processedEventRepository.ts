import type {ProcessedEvent} from '../domain/ringEvent';
import type {Transaction} from './Database';
import {insertRows} from './insertRows';

const RETAINED_IDS_PER_DEVICE = 500;

/** Returns the ids of the most recently imported inbox events, oldest first. */
export async function listProcessedEventIds(
  transaction: Transaction,
): Promise<string[]> {
  const rows = await transaction.execute<{id: string}>(
    'SELECT id FROM processed_events ORDER BY sequence',
  );
  return rows.map(row => row.id);
}

export function listProcessedEvents(
  transaction: Transaction,
): Promise<ProcessedEvent[]> {
  return transaction.execute(
    'SELECT id, device FROM processed_events ORDER BY sequence',
  );
}

/** A resent event becomes the newest again, so that its sender receives the acknowledgment. */
export async function recordProcessedEvents(
  transaction: Transaction,
  events: ProcessedEvent[],
): Promise<void> {
  await insertRows(
    transaction,
    'REPLACE INTO processed_events (id, device) VALUES :rows',
    events.map(event => [event.id, event.device]),
  );
  await transaction.execute(
    `DELETE FROM processed_events WHERE sequence IN (
       SELECT sequence FROM (
         SELECT sequence, ROW_NUMBER() OVER (PARTITION BY device ORDER BY sequence DESC) AS recency
         FROM processed_events
       ) WHERE recency > ?
     )`,
    [RETAINED_IDS_PER_DEVICE],
  );
}
