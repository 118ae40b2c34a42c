import type {Day} from '../../../common/day';
import {
  deleteClusterRow,
  insertCelebration,
  insertCluster,
  updateClusterName,
  updateClusterOrder,
} from '../../database/clusterRepository';
import type {Cluster} from '../../domain/ring';
import {commitRingRemoval} from '../challenges/leaveThunks';
import {commitWrite, type WriteThunk} from './commitWrite';

export function createCluster(
  cluster: Pick<Cluster, 'id' | 'name' | 'kind'>,
): WriteThunk {
  return commitWrite((transaction, now) =>
    insertCluster(transaction, {...cluster, createdAt: now.at}),
  );
}

export function renameCluster(clusterId: string, name: string): WriteThunk {
  return commitWrite(transaction =>
    updateClusterName(transaction, clusterId, name),
  );
}

export function reorderClusters(clusterIds: string[]): WriteThunk {
  return commitWrite(transaction =>
    updateClusterOrder(transaction, clusterIds),
  );
}

/** Also deletes the cluster's rings, archived ones included. */
export function deleteCluster(clusterId: string): WriteThunk {
  return commitRingRemoval(transaction =>
    deleteClusterRow(transaction, clusterId),
  );
}

export function recordCelebration(clusterId: string, day: Day): WriteThunk {
  return commitWrite(transaction =>
    insertCelebration(transaction, clusterId, day),
  );
}
