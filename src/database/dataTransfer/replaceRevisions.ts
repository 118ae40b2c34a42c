import {MIN_DAY} from '../../../common/day';
import type {RingRevision} from '../../domain/ring';
import type {Transaction} from '../Database';
import {insertRows} from '../insertRows';
import {invalidateStreak} from '../streakRepository';

export async function replaceRevisions(
  transaction: Transaction,
  ringId: string,
  revisions: RingRevision[],
): Promise<void> {
  await transaction.execute('DELETE FROM ring_revisions WHERE ring_id = ?', [
    ringId,
  ]);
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
  await invalidateStreak(transaction, ringId, MIN_DAY);
}
