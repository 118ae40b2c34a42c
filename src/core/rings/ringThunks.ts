import type {Day} from '../../../common/day';
import {applyRingEvents} from '../../database/applyRingEvents';
import {archiveRingRow} from '../../database/archiveRingRow';
import {listClusters} from '../../database/clusterRepository';
import type {Transaction} from '../../database/Database';
import {saveRevision} from '../../database/revisionRepository';
import {
  deleteRingRow,
  getNextRingOrder,
  getRing,
  updateRingOrder,
  upsertRing,
} from '../../database/ringRepository';
import {
  isDailyRing,
  type DailyRing,
  type Ring,
  type RingFields,
} from '../../domain/ring';
import {commitRingRemoval} from '../challenges/leaveThunks';
import {commitWrite, type WriteThunk} from './commitWrite';
import {createPhoneEvent} from './createPhoneEvent';

async function assertClusterKind(
  transaction: Transaction,
  clusterId: string,
  ring: Ring,
): Promise<void> {
  const expectedKind = isDailyRing(ring) ? 'daily' : 'session';
  const clusters = await listClusters(transaction);
  if (clusters.find(({id}) => id === clusterId)?.kind !== expectedKind) {
    throw new Error(
      `Cluster ${clusterId} must exist and be of kind ${expectedKind}`,
    );
  }
}

/** Applies a daily ring's goal and schedule from `effectiveDay` on. */
function saveRingRevision(
  transaction: Transaction,
  {id, goal, activeDays}: DailyRing,
  effectiveDay: Day,
): Promise<void> {
  return saveRevision(transaction, id, {effectiveDay, goal, activeDays});
}

export function createRing(ringId: string, fields: RingFields): WriteThunk {
  return commitWrite(async (transaction, now) => {
    const {clusterId, startValue} = fields;
    const ring: Ring = {
      ...fields,
      id: ringId,
      order: await getNextRingOrder(transaction, clusterId),
      createdDay: now.day,
      shareWithFriends: false,
      archived: false,
    };
    await assertClusterKind(transaction, clusterId, ring);
    await upsertRing(transaction, ring);
    if (isDailyRing(ring)) {
      await saveRingRevision(transaction, ring, now.day);
    } else {
      await applyRingEvents(transaction, [
        {...createPhoneEvent(ringId, now), type: 'reset', startValue},
      ]);
    }
  });
}

/** A new goal or schedule applies from today on. A new start value applies at the next reset. */
export function updateRing(
  ringId: string,
  changes: Partial<Omit<RingFields, 'source'>>,
): WriteThunk {
  return commitWrite(async (transaction, now) => {
    const storedRing = await getRing(transaction, ringId);
    const ring = {...storedRing, ...changes};
    const {clusterId, goal, activeDays} = ring;
    if (clusterId !== storedRing.clusterId) {
      await assertClusterKind(transaction, clusterId, storedRing);
      ring.order = await getNextRingOrder(transaction, clusterId);
    }
    await upsertRing(transaction, ring);

    const isRevised =
      goal !== storedRing.goal ||
      activeDays.join() !== storedRing.activeDays.join();
    if (isRevised && isDailyRing(ring) && !ring.archived) {
      await saveRingRevision(transaction, ring, now.day);
    }
  });
}

export function archiveRing(ringId: string): WriteThunk {
  return commitRingRemoval((transaction, now) =>
    archiveRingRow(transaction, ringId, now.day),
  );
}

export function restoreRing(ringId: string): WriteThunk {
  return commitWrite(async (transaction, now) => {
    const ring = await getRing(transaction, ringId);
    const order = await getNextRingOrder(transaction, ring.clusterId);
    await upsertRing(transaction, {...ring, archived: false, order});
    if (isDailyRing(ring)) {
      await saveRingRevision(transaction, ring, now.day);
    }
  });
}

export function setRingSharing(
  ringIds: string[],
  shareWithFriends: boolean,
): WriteThunk {
  return commitWrite(async transaction => {
    for (const ringId of ringIds) {
      const ring = await getRing(transaction, ringId);
      await upsertRing(transaction, {...ring, shareWithFriends});
    }
  });
}

/** `ringIds` lists one cluster's rings in their new order. */
export function reorderRings(ringIds: string[]): WriteThunk {
  return commitWrite(transaction => updateRingOrder(transaction, ringIds));
}

export function deleteRing(ringId: string): WriteThunk {
  return commitRingRemoval(transaction => deleteRingRow(transaction, ringId));
}
