import {getEarlierDay, type Day, type DayRange} from '../../common/day';
import type {HealthValue} from '../domain/healthRefresh';
import type {Transaction} from './Database';
import {insertRows} from './insertRows';
import {invalidateStreak} from './streakRepository';

/** Returns the last day on which the ring's metric was readable. */
export async function findHealthRefreshDay(
  transaction: Transaction,
  ringId: string,
): Promise<Day | undefined> {
  const [row] = await transaction.execute<{day: Day}>(
    'SELECT day FROM health_refreshes WHERE ring_id = ?',
    [ringId],
  );
  return row?.day;
}

export async function saveHealthRefreshDay(
  transaction: Transaction,
  ringId: string,
  day: Day,
): Promise<void> {
  await transaction.execute(
    'REPLACE INTO health_refreshes (ring_id, day) VALUES (?, ?)',
    [ringId, day],
  );
}

/** Sets the refresh day to `endDay`, unless a restore has moved it before `startDay`, which would leave days unread. */
export async function advanceHealthRefreshDay(
  transaction: Transaction,
  ringId: string,
  {startDay, endDay}: DayRange,
): Promise<void> {
  const storedDay = await findHealthRefreshDay(transaction, ringId);
  if (storedDay === undefined || storedDay >= startDay) {
    await saveHealthRefreshDay(transaction, ringId, endDay);
  }
}

export function listHealthValues(
  transaction: Transaction,
  ringId: string,
  {startDay, endDay}: DayRange,
): Promise<HealthValue[]> {
  return transaction.execute<HealthValue>(
    `SELECT day, value, time_zone AS timeZone FROM day_values
     WHERE ring_id = ? AND day BETWEEN ? AND ?`,
    [ringId, startDay, endDay],
  );
}

export async function saveHealthValues(
  transaction: Transaction,
  ringId: string,
  values: HealthValue[],
): Promise<void> {
  if (values.length === 0) {
    return;
  }
  await insertRows(
    transaction,
    'REPLACE INTO day_values (ring_id, day, value, time_zone) VALUES :rows',
    values.map(({day, value, timeZone}) => [ringId, day, value, timeZone]),
  );
  const earliestDay = values.map(({day}) => day).reduce(getEarlierDay);
  await invalidateStreak(transaction, ringId, earliestDay);
}
