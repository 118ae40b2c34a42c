import type {Day} from '../../common/day';
import type {Streak} from '../domain/streak';
import type {Transaction} from './Database';

/** A streak over the ended days up to and including `throughDay`. */
interface CachedStreak extends Streak {
  throughDay: Day;
}

export async function findCachedStreak(
  transaction: Transaction,
  ringId: string,
): Promise<CachedStreak | undefined> {
  const [streak] = await transaction.execute<CachedStreak>(
    `SELECT through_day AS throughDay, current_length AS "current", best_length AS best
     FROM streaks WHERE ring_id = ?`,
    [ringId],
  );
  return streak;
}

export async function saveCachedStreak(
  transaction: Transaction,
  ringId: string,
  streak: CachedStreak,
): Promise<void> {
  await transaction.execute(
    `REPLACE INTO streaks (ring_id, through_day, current_length, best_length)
     VALUES (?, ?, ?, ?)`,
    [ringId, streak.throughDay, streak.current, streak.best],
  );
}

/** Deletes the cached streak if it covers `changedDay`. Every write to a ring's days must call this. */
export async function invalidateStreak(
  transaction: Transaction,
  ringId: string,
  changedDay: Day,
): Promise<void> {
  await transaction.execute(
    'DELETE FROM streaks WHERE ring_id = ? AND through_day >= ?',
    [ringId, changedDay],
  );
}
