import {addDays, type Day} from '../../common/day';
import {isDailyRing} from '../domain/ring';
import type {Transaction} from './Database';
import {getDaySum} from './dayValueRepository';
import {saveRevision} from './revisionRepository';
import {getRing, upsertRing} from './ringRepository';

/** Hides and unshares the ring. Its days are inactive from `today` until it is restored. */
export async function archiveRingRow(
  transaction: Transaction,
  ringId: string,
  today: Day,
): Promise<void> {
  const ring = await getRing(transaction, ringId);
  await upsertRing(transaction, {
    ...ring,
    archived: true,
    shareWithFriends: false,
  });
  if (isDailyRing(ring)) {
    // A completed today stays active, so that it still counts toward the streak.
    const isTodayCompleted =
      (await getDaySum(transaction, ringId, today)) >= ring.goal;
    await saveRevision(transaction, ringId, {
      effectiveDay: isTodayCompleted ? addDays(today, 1) : today,
      goal: ring.goal,
      activeDays: [],
    });
  }
}
