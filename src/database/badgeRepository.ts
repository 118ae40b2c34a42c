import type {Badge} from '../domain/ringProgress';
import type {Transaction} from './Database';
import {insertRows} from './insertRows';

export async function listBadges(
  transaction: Transaction,
  ringId: string,
): Promise<Badge[]> {
  const rows = await transaction.execute<{
    milestone: number;
    announced: number;
  }>(
    'SELECT milestone, announced FROM badges WHERE ring_id = ? ORDER BY milestone',
    [ringId],
  );
  return rows.map(row => ({
    milestone: row.milestone,
    announced: row.announced === 1,
  }));
}

export async function insertBadges(
  transaction: Transaction,
  ringId: string,
  badges: Badge[],
): Promise<void> {
  await insertRows(
    transaction,
    'INSERT INTO badges (ring_id, milestone, announced) VALUES :rows ON CONFLICT DO NOTHING',
    badges.map(badge => [ringId, badge.milestone, Number(badge.announced)]),
  );
}

export async function markBadgesAnnounced(
  transaction: Transaction,
  ringId: string,
): Promise<void> {
  await transaction.execute(
    'UPDATE badges SET announced = 1 WHERE ring_id = ?',
    [ringId],
  );
}
