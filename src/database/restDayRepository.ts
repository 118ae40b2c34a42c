import type {Day, DayRange} from '../../common/day';
import type {Transaction} from './Database';
import {insertRows} from './insertRows';
import {invalidateStreak} from './streakRepository';

/** Returns the rest days from `startDay` on, ascending. */
export async function listRestDays(
  transaction: Transaction,
  ringId: string,
  startDay: Day,
): Promise<Day[]> {
  const rows = await transaction.execute<{day: Day}>(
    'SELECT day FROM rest_days WHERE ring_id = ? AND day >= ? ORDER BY day',
    [ringId, startDay],
  );
  return rows.map(row => row.day);
}

export async function insertRestDays(
  transaction: Transaction,
  ringId: string,
  days: Day[],
): Promise<void> {
  const [earliestDay] = [...days].sort();
  if (earliestDay === undefined) {
    return;
  }
  await insertRows(
    transaction,
    'INSERT INTO rest_days (ring_id, day) VALUES :rows ON CONFLICT DO NOTHING',
    days.map(day => [ringId, day]),
  );
  await invalidateStreak(transaction, ringId, earliestDay);
}

export async function deleteRestDays(
  transaction: Transaction,
  ringId: string,
  {startDay, endDay}: DayRange,
): Promise<void> {
  await transaction.execute(
    'DELETE FROM rest_days WHERE ring_id = ? AND day BETWEEN ? AND ?',
    [ringId, startDay, endDay],
  );
  await invalidateStreak(transaction, ringId, startDay);
}
