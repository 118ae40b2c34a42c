import {FREE_CLUSTER_LIMIT, FREE_RING_LIMIT} from '../../common/limits';
import type {Ring} from './ring';

/**
 * Returns how many more rings fit: `Infinity` with Pro. Counters count as
 * rings, and archived rings do not count.
 */
export function computeRingCapacity(
  rings: readonly Pick<Ring, 'archived'>[],
  isPro: boolean,
): number {
  const ringCount = rings.filter(ring => !ring.archived).length;
  return isPro ? Infinity : Math.max(FREE_RING_LIMIT - ringCount, 0);
}

/** Returns how many more clusters of either kind fit: `Infinity` with Pro. */
export function computeClusterCapacity(
  clusterCount: number,
  isPro: boolean,
): number {
  return isPro ? Infinity : Math.max(FREE_CLUSTER_LIMIT - clusterCount, 0);
}

/**
 * Returns whether the free plan allows a ring in `clusterId`. An import or a
 * refund can leave empty clusters beyond the limit, and those stay empty.
 */
export function isClusterWithinFreeLimit(
  rings: readonly Pick<Ring, 'archived' | 'clusterId'>[],
  clusterId: string,
): boolean {
  const usedClusterIds = new Set(
    rings.filter(ring => !ring.archived).map(ring => ring.clusterId),
  );
  return (
    usedClusterIds.has(clusterId) || usedClusterIds.size < FREE_CLUSTER_LIMIT
  );
}
