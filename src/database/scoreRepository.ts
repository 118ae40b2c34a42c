import type {DayScore} from '../../common/api/scores';
import type {DayRange} from '../../common/day';
import {roundAmount} from '../../common/roundAmount';
import type {Ring} from '../domain/ring';
import type {Transaction} from './Database';
import {listDayValues} from './dayValueRepository';

// The index on `at` would scan the ring's whole history.
const SUM_ENTRIES_SQL = `
  SELECT day, SUM(
    CASE WHEN EXISTS (
      SELECT 1 FROM ring_events AS undo INDEXED BY ring_events_by_entry
      WHERE undo.entry_id = entry.id AND undo.ring_id = entry.ring_id
        AND undo.day = entry.day AND undo.at < ?
    ) THEN 0 ELSE delta END
  ) AS amount
  FROM ring_events AS entry INDEXED BY ring_events_by_day
  WHERE ring_id = ? AND day BETWEEN ? AND ? AND type = 'log' AND at < ?
  GROUP BY day ORDER BY day`;

/**
 * Returns the ring's day totals in `range`, ignoring the entries and undos made
 * at or after the instant `cutoffAt`. A day with no entry or health value is
 * omitted, so that a new or restored phone never overwrites a score with 0.
 */
export async function listDayScores(
  transaction: Transaction,
  ring: Pick<Ring, 'id' | 'source'>,
  range: DayRange,
  cutoffAt: string,
): Promise<DayScore[]> {
  if (ring.source !== 'manual') {
    const valuesByDay = await listDayValues(transaction, ring.id, range);
    return Array.from(valuesByDay, ([day, amount]) => ({day, amount}));
  }
  const entrySums = await transaction.execute<DayScore>(SUM_ENTRIES_SQL, [
    cutoffAt,
    ring.id,
    range.startDay,
    range.endDay,
    cutoffAt,
  ]);
  return entrySums.map(({day, amount}) => ({
    day,
    amount: Math.max(roundAmount(amount), 0),
  }));
}
