import {createSelector} from '@reduxjs/toolkit';
import type {Day} from '../../../common/day';
import {areActiveRingsCompleted} from '../../domain/clusterSummary';
import type {DaySummary} from '../../domain/daySummary';
import {isDailyRing, type Cluster, type Ring} from '../../domain/ring';
import type {RingProgress, SessionCounter} from '../../domain/ringProgress';
import type {RootState} from '../storeTypes';

/** The day that the store's ring values belong to. */
export function selectToday(state: RootState): Day {
  return state.rings.today;
}

export function selectRingDataVersion(state: RootState): number {
  return state.rings.version;
}

export function selectClusters(state: RootState): Cluster[] {
  return state.rings.clusters;
}

/** Every ring and counter in display order, archived ones included. */
export function selectAllRings(state: RootState): Ring[] {
  return state.rings.rings;
}

export function selectHasRings(state: RootState): boolean {
  return selectAllRings(state).length > 0;
}

export const selectUnarchivedRings = createSelector([selectAllRings], rings =>
  rings.filter(ring => !ring.archived),
);

/** The unarchived rings that have a goal. */
export const selectDailyRings = createSelector([selectUnarchivedRings], rings =>
  rings.filter(isDailyRing),
);

/** The unarchived rings or counters of `clusterId`. */
export const selectClusterRings = createSelector(
  [selectUnarchivedRings, (_state: RootState, clusterId: string) => clusterId],
  (rings, clusterId) => rings.filter(ring => ring.clusterId === clusterId),
);

export function selectRing(state: RootState, ringId: string): Ring | undefined {
  return state.rings.rings.find(ring => ring.id === ringId);
}

export function selectProgressByRingId(
  state: RootState,
): Record<string, RingProgress> {
  return state.rings.progressByRingId;
}

export function selectRingProgress(
  state: RootState,
  ringId: string,
): RingProgress | undefined {
  return state.rings.progressByRingId[ringId];
}

export function selectCounter(
  state: RootState,
  ringId: string,
): SessionCounter | undefined {
  return state.rings.countersByRingId[ringId];
}

/** Today's summary of each unarchived daily ring of `clusterId`, in a new array. */
export function selectClusterDaySummaries(
  state: RootState,
  clusterId: string,
): DaySummary[] {
  return selectClusterRings(state, clusterId).flatMap(
    ring => selectRingProgress(state, ring.id)?.today ?? [],
  );
}

/** True when `clusterId` has active rings, all are complete, and it has not celebrated today. */
export function selectIsCelebrationDue(
  state: RootState,
  clusterId: string,
): boolean {
  return (
    areActiveRingsCompleted(selectClusterDaySummaries(state, clusterId)) &&
    !state.rings.celebratedClusterIds.includes(clusterId)
  );
}
