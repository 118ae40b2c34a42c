import type {Day, DayRange} from '../../common/day';
import type {Transaction} from './Database';
import {invalidateStreak} from './streakRepository';

/** Returns the ring's creation day or the day of its earliest value, whichever is first. */
export async function getHistoryStartDay(
  transaction: Transaction,
  ringId: string,
): Promise<Day> {
  const [row] = await transaction.execute<{startDay: Day}>(
    `SELECT COALESCE((
       SELECT MIN(day) FROM day_values
       WHERE ring_id = rings.id AND day < created_day AND value > 0
     ), created_day) AS startDay
     FROM rings WHERE id = ?`,
    [ringId],
  );
  if (row === undefined) {
    throw new Error(`Ring ${ringId} does not exist`);
  }
  return row.startDay;
}

/** Returns the stored values, not clamped to 0. Days without a value are omitted. */
export async function listDayValues(
  transaction: Transaction,
  ringId: string,
  {startDay, endDay}: DayRange,
): Promise<Map<Day, number>> {
  const rows = await transaction.execute<{day: Day; value: number}>(
    'SELECT day, value FROM day_values WHERE ring_id = ? AND day BETWEEN ? AND ?',
    [ringId, startDay, endDay],
  );
  return new Map(rows.map(row => [row.day, row.value]));
}

/** Returns the stored value of `day`, not clamped to 0. */
export async function getDaySum(
  transaction: Transaction,
  ringId: string,
  day: Day,
): Promise<number> {
  const valuesByDay = await listDayValues(transaction, ringId, {
    startDay: day,
    endDay: day,
  });
  return valuesByDay.get(day) ?? 0;
}

/** Sets each day of a manual ring to the sum of its effective entries, rounded to three decimals. */
export async function recomputeDayValues(
  transaction: Transaction,
  ringId: string,
  {startDay, endDay}: DayRange,
): Promise<void> {
  await transaction.execute(
    'DELETE FROM day_values WHERE ring_id = ? AND day BETWEEN ? AND ?',
    [ringId, startDay, endDay],
  );
  await transaction.execute(
    `INSERT INTO day_values (ring_id, day, value)
     SELECT ring_id, day, ROUND(SUM(delta) * 1000) / 1000 FROM effective_entries
     WHERE ring_id = ? AND day BETWEEN ? AND ? GROUP BY day`,
    [ringId, startDay, endDay],
  );
  await invalidateStreak(transaction, ringId, startDay);
}
