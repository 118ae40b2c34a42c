import {addDays, MIN_DAY, type Day} from '../../common/day';
import type {DaySummary} from '../domain/daySummary';
import {computeStreak, extendStreak, type Streak} from '../domain/streak';
import type {Transaction} from './Database';
import {listDaySummaries} from './historyRepository';
import {findCachedStreak, saveCachedStreak} from './streakRepository';

/** Returns the streak through yesterday, reading only the days that the cache does not cover. */
async function refreshCachedStreak(
  transaction: Transaction,
  ringId: string,
  today: Day,
): Promise<Streak> {
  const yesterday = addDays(today, -1);
  const cachedStreak = await findCachedStreak(transaction, ringId);
  if (cachedStreak?.throughDay === yesterday) {
    return cachedStreak;
  }
  // After the date moves back, the cache covers days that have not ended.
  const canExtend =
    cachedStreak !== undefined && cachedStreak.throughDay < yesterday;
  const daySummaries = await listDaySummaries(transaction, ringId, {
    startDay: canExtend ? addDays(cachedStreak.throughDay, 1) : MIN_DAY,
    endDay: yesterday,
  });
  const streak = canExtend
    ? extendStreak(cachedStreak, daySummaries, today)
    : computeStreak(daySummaries, today);
  await saveCachedStreak(transaction, ringId, {
    ...streak,
    throughDay: yesterday,
  });
  return streak;
}

/** Returns the ring's streak: the cached one, extended by those of `recentDays` that have not ended. */
export async function refreshStreak(
  transaction: Transaction,
  ringId: string,
  recentDays: DaySummary[],
  today: Day,
): Promise<Streak> {
  return extendStreak(
    await refreshCachedStreak(transaction, ringId, today),
    recentDays.filter(({day}) => day >= today),
    today,
  );
}
