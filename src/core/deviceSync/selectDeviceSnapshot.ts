import {weakMapMemoize} from '@reduxjs/toolkit';
import {
  buildSnapshotRing,
  DEVICE_SNAPSHOT_VERSION,
  type DeviceSnapshot,
  type SnapshotRing,
} from '../../domain/deviceSnapshot';
import type {Ring} from '../../domain/ring';
import type {RingProgress, SessionCounter} from '../../domain/ringProgress';
import {DARK_THEME} from '../../theme/theme';
import {
  selectClusterRings,
  selectClusters,
  selectCounter,
  selectRingProgress,
} from '../rings/ringSelectors';
import type {RootState} from '../storeTypes';

// Memoized, so that a log rebuilds only its own ring.
const getSnapshotRing = weakMapMemoize(
  (ring: Ring, progress?: RingProgress, counter?: SessionCounter) =>
    buildSnapshotRing({
      ring,
      darkColorHex: DARK_THEME.getRingColor(ring.colorHex),
      progress,
      counter,
    }),
);

function selectSnapshotRings(
  state: RootState,
  clusterId: string,
): SnapshotRing[] {
  return selectClusterRings(state, clusterId).map(ring =>
    getSnapshotRing(
      ring,
      selectRingProgress(state, ring.id),
      selectCounter(state, ring.id),
    ),
  );
}

/** The values and `processedEventIds` come from one commit, so no event counts twice. */
export function selectDeviceSnapshot(state: RootState): DeviceSnapshot {
  const clusters = selectClusters(state).map(({id, name}) => ({
    id,
    name,
    rings: selectSnapshotRings(state, id),
  }));
  return {
    version: DEVICE_SNAPSHOT_VERSION,
    clusters: clusters.filter(cluster => cluster.rings.length > 0),
    processedEventIds: state.rings.processedEventIds,
  };
}
