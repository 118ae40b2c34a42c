import type {ClusterKind, Ring} from '../domain/ring';
import type {Transaction} from './Database';

interface RingRow extends Omit<
  Ring,
  'activeDays' | 'shareWithFriends' | 'archived'
> {
  activeDays: string;
  shareWithFriends: number;
  archived: number;
}

const SELECT_RINGS = `
  SELECT rings.id, cluster_id AS clusterId, rings.name, color_hex AS colorHex, unit,
    source, goal, step, start_value AS startValue, active_days AS activeDays,
    reminder_time AS reminderTime, share_with_friends AS shareWithFriends,
    archived, rings.sort_order AS "order", created_day AS createdDay
  FROM rings`;

function parseRingRow(row: RingRow): Ring {
  return {
    ...row,
    activeDays: JSON.parse(row.activeDays),
    shareWithFriends: row.shareWithFriends === 1,
    archived: row.archived === 1,
  };
}

/** Returns every ring, ordered by cluster and then within its cluster. */
export async function listRings(transaction: Transaction): Promise<Ring[]> {
  const rows = await transaction.execute<RingRow>(
    `${SELECT_RINGS} JOIN clusters ON clusters.id = cluster_id
     ORDER BY clusters.sort_order, rings.sort_order`,
  );
  return rows.map(parseRingRow);
}

export async function findRing(
  transaction: Transaction,
  ringId: string,
): Promise<Ring | undefined> {
  const [row] = await transaction.execute<RingRow>(
    `${SELECT_RINGS} WHERE id = ?`,
    [ringId],
  );
  return row && parseRingRow(row);
}

export async function getRing(
  transaction: Transaction,
  ringId: string,
): Promise<Ring> {
  const ring = await findRing(transaction, ringId);
  if (ring === undefined) {
    throw new Error(`Ring ${ringId} does not exist`);
  }
  return ring;
}

/** Returns `undefined` for a health ring or a deleted ring. */
export async function findManualRingKind(
  transaction: Transaction,
  ringId: string,
): Promise<ClusterKind | undefined> {
  const [row] = await transaction.execute<{kind: ClusterKind}>(
    `SELECT IIF(goal IS NULL, 'session', 'daily') AS kind
     FROM rings WHERE id = ? AND source = 'manual'`,
    [ringId],
  );
  return row?.kind;
}

/** Returns the `order` that follows the last ring of `clusterId`. */
export async function getNextRingOrder(
  transaction: Transaction,
  clusterId: string,
): Promise<number> {
  const [row] = await transaction.execute<{nextOrder: number | null}>(
    'SELECT MAX(sort_order) + 1 AS nextOrder FROM rings WHERE cluster_id = ?',
    [clusterId],
  );
  return row?.nextOrder ?? 0;
}

/** Inserts or updates `ring`. An update keeps the stored `source` and `createdDay`. */
export async function upsertRing(
  transaction: Transaction,
  ring: Ring,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO rings (id, source, created_day, cluster_id, name, color_hex, unit,
       goal, step, start_value, active_days, reminder_time, share_with_friends,
       archived, sort_order)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11, ?12, ?13, ?14, ?15)
     ON CONFLICT (id) DO UPDATE SET cluster_id = ?4, name = ?5, color_hex = ?6,
       unit = ?7, goal = ?8, step = ?9, start_value = ?10, active_days = ?11,
       reminder_time = ?12, share_with_friends = ?13, archived = ?14, sort_order = ?15`,
    [
      ring.id,
      ring.source,
      ring.createdDay,
      ring.clusterId,
      ring.name,
      ring.colorHex,
      ring.unit,
      ring.goal,
      ring.step,
      ring.startValue,
      JSON.stringify(ring.activeDays),
      ring.reminderTime,
      Number(ring.shareWithFriends),
      Number(ring.archived),
      ring.order,
    ],
  );
}

export async function updateRingOrder(
  transaction: Transaction,
  ringIds: string[],
): Promise<void> {
  for (const [index, ringId] of ringIds.entries()) {
    await transaction.execute('UPDATE rings SET sort_order = ? WHERE id = ?', [
      index,
      ringId,
    ]);
  }
}

/** Also deletes the ring's history. */
export async function deleteRingRow(
  transaction: Transaction,
  ringId: string,
): Promise<void> {
  await transaction.execute('DELETE FROM rings WHERE id = ?', [ringId]);
}
