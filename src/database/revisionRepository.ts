import {MIN_DAY, type Day} from '../../common/day';
import type {RingRevision} from '../domain/ring';
import type {Transaction} from './Database';
import {getHistoryStartDay} from './dayValueRepository';
import {insertRows} from './insertRows';
import {invalidateStreak} from './streakRepository';

/** Returns the revision in effect on `startDay` and all later ones, oldest first. */
export async function listRevisions(
  transaction: Transaction,
  ringId: string,
  startDay: Day,
): Promise<RingRevision[]> {
  const rows = await transaction.execute<{
    effectiveDay: Day;
    goal: number;
    activeDays: string;
  }>(
    `SELECT effective_day AS effectiveDay, goal, active_days AS activeDays
     FROM ring_revisions
     WHERE ring_id = ?1 AND effective_day >= (
       SELECT COALESCE(MAX(effective_day), '') FROM ring_revisions
       WHERE ring_id = ?1 AND effective_day <= ?2
     )
     ORDER BY effective_day`,
    [ringId, startDay],
  );
  return rows.map(row => ({...row, activeDays: JSON.parse(row.activeDays)}));
}

/** Replaces the revisions that take effect on or after `startDay`. */
export async function replaceRevisions(
  transaction: Transaction,
  ringId: string,
  revisions: RingRevision[],
  startDay: Day = MIN_DAY,
): Promise<void> {
  await transaction.execute(
    'DELETE FROM ring_revisions WHERE ring_id = ? AND effective_day >= ?',
    [ringId, startDay],
  );
  await insertRows(
    transaction,
    'INSERT INTO ring_revisions (ring_id, effective_day, goal, active_days) VALUES :rows',
    revisions.map(({effectiveDay, goal, activeDays}) => [
      ringId,
      effectiveDay,
      goal,
      JSON.stringify(activeDays),
    ]),
  );
  await invalidateStreak(transaction, ringId, startDay);
}

/** Applies `revision` to every day from its `effectiveDay` on. Earlier days are unchanged. */
export async function saveRevision(
  transaction: Transaction,
  ringId: string,
  revision: RingRevision,
): Promise<void> {
  // The earliest revision also covers values added for earlier days. Moving it
  // to the start of the history keeps it for those days if it is replaced below.
  await transaction.execute(
    `UPDATE ring_revisions SET effective_day = MIN(effective_day, ?2)
     WHERE ring_id = ?1 AND effective_day = (
       SELECT MIN(effective_day) FROM ring_revisions WHERE ring_id = ?1
     )`,
    [ringId, await getHistoryStartDay(transaction, ringId)],
  );
  await replaceRevisions(
    transaction,
    ringId,
    [revision],
    revision.effectiveDay,
  );
}
