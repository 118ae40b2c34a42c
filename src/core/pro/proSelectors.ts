import {
  computeClusterCapacity,
  computeRingCapacity,
} from '../../domain/freeLimits';
import {selectAllRings, selectClusters} from '../rings/ringSelectors';
import {selectIsPro} from '../settings/settingsSlice';
import type {RootState} from '../storeTypes';

/** The number of rings and counters that still fit: `Infinity` with Pro. */
export function selectRingCapacity(state: RootState): number {
  return computeRingCapacity(selectAllRings(state), selectIsPro(state));
}

/** The number of clusters that still fit: `Infinity` with Pro. */
export function selectClusterCapacity(state: RootState): number {
  return computeClusterCapacity(
    selectClusters(state).length,
    selectIsPro(state),
  );
}
