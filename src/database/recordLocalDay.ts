import type {Day} from '../../common/day';
import {findSkippedDay} from '../domain/dateLine';
import {isSameLocalDay, type LocalTime} from '../domain/localTime';
import {isDailyRing} from '../domain/ring';
import type {Transaction} from './Database';
import {listDaySummaries} from './historyRepository';
import {findKeyValue, saveKeyValue} from './keyValueRepository';
import {insertRestDays} from './restDayRepository';
import {listRings} from './ringRepository';

const LOCAL_TIME_KEY = 'localTime';

/** Makes `day` a rest day for each ring that would otherwise miss it. */
async function markSkippedDay(
  transaction: Transaction,
  day: Day,
): Promise<void> {
  const range = {startDay: day, endDay: day};
  for (const ring of (await listRings(transaction)).filter(isDailyRing)) {
    const [summary] = await listDaySummaries(transaction, ring.id, range);
    if (summary?.active && !summary.completed) {
      await insertRestDays(transaction, ring.id, [day]);
    }
  }
}

/** Stores `now` if its day or time zone is new, and marks a date skipped since the stored time. */
export async function recordLocalDay(
  transaction: Transaction,
  now: LocalTime,
): Promise<void> {
  const storedJson = await findKeyValue(transaction, LOCAL_TIME_KEY);
  if (storedJson !== undefined) {
    const storedTime: LocalTime = JSON.parse(storedJson);
    if (isSameLocalDay(storedTime, now)) {
      return;
    }
    const skippedDay = findSkippedDay(storedTime, now);
    if (skippedDay !== undefined) {
      await markSkippedDay(transaction, skippedDay);
    }
  }
  await saveKeyValue(transaction, LOCAL_TIME_KEY, JSON.stringify(now));
}
