import type {
  PutSnapshotRequest,
  SharedRingSnapshot,
  SharedRingsRequest,
} from '../../common/api/snapshots';
import type {RequestDefinition} from './queuedRequest';

/** How many days, today included, the app keeps correct on the server. */
export const SHARED_DAY_COUNT = 30;

const SNAPSHOT_LIFETIME_MS = SHARED_DAY_COUNT * 24 * 60 * 60 * 1000;

export const putSnapshotRequest: RequestDefinition<SharedRingSnapshot> = {
  kind: 'putSnapshot',
  build: (snapshot, context) => ({
    method: 'PUT',
    url: '/snapshots',
    body: {...snapshot, ...context} satisfies PutSnapshotRequest,
    failureMessage: `Couldn’t share ${snapshot.name}.`,
    coalescingKey: `${snapshot.ringId}/${snapshot.day}`,
    expiry: {lifetimeMs: SNAPSHOT_LIFETIME_MS},
  }),
};

export const deleteSnapshotsRequest: RequestDefinition<{ringId: string}> = {
  kind: 'deleteSnapshots',
  build: ({ringId}) => ({
    method: 'DELETE',
    url: `/snapshots/${ringId}`,
    failureMessage: 'Couldn’t stop sharing a ring.',
    coalescingKey: ringId,
  }),
};

/** Takes the ids of all shared rings. The server deletes the snapshots of any other ring. */
export const putSharedRingsRequest: RequestDefinition<string[]> = {
  kind: 'putSharedRings',
  build: (ringIds, {recordedAt}) => ({
    method: 'PUT',
    url: '/shared-rings',
    body: {ringIds, recordedAt} satisfies SharedRingsRequest,
    failureMessage: 'Couldn’t update which rings you share.',
    coalescingKey: 'all',
  }),
};
