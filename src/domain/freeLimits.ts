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
