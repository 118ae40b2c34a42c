import type {Day} from '../../common/day';
import type {Cluster} from '../domain/ring';
import type {Transaction} from './Database';

export function listClusters(transaction: Transaction): Promise<Cluster[]> {
  return transaction.execute<Cluster>(
    `SELECT id, name, kind, sort_order AS "order", created_at AS createdAt
     FROM clusters ORDER BY sort_order`,
  );
}

/** Inserts `cluster` after the existing clusters. */
export async function insertCluster(
  transaction: Transaction,
  cluster: Omit<Cluster, 'order'>,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO clusters (id, name, kind, created_at, sort_order)
     SELECT ?, ?, ?, ?, COALESCE(MAX(sort_order) + 1, 0) FROM clusters`,
    [cluster.id, cluster.name, cluster.kind, cluster.createdAt],
  );
}

export async function updateClusterName(
  transaction: Transaction,
  clusterId: string,
  name: string,
): Promise<void> {
  await transaction.execute('UPDATE clusters SET name = ? WHERE id = ?', [
    name,
    clusterId,
  ]);
}

export async function updateClusterOrder(
  transaction: Transaction,
  clusterIds: string[],
): Promise<void> {
  for (const [index, clusterId] of clusterIds.entries()) {
    await transaction.execute(
      'UPDATE clusters SET sort_order = ? WHERE id = ?',
      [index, clusterId],
    );
  }
}

/** Also deletes the cluster's rings, archived ones included, with their history. */
export async function deleteClusterRow(
  transaction: Transaction,
  clusterId: string,
): Promise<void> {
  await transaction.execute('DELETE FROM clusters WHERE id = ?', [clusterId]);
}

export async function listCelebratedClusterIds(
  transaction: Transaction,
  day: Day,
): Promise<string[]> {
  const rows = await transaction.execute<{clusterId: string}>(
    'SELECT cluster_id AS clusterId FROM celebrations WHERE day = ?',
    [day],
  );
  return rows.map(row => row.clusterId);
}

export async function insertCelebration(
  transaction: Transaction,
  clusterId: string,
  day: Day,
): Promise<void> {
  await transaction.execute(
    'INSERT INTO celebrations (cluster_id, day) VALUES (?, ?) ON CONFLICT DO NOTHING',
    [clusterId, day],
  );
}
