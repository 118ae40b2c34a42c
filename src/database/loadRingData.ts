import type {Day} from '../../common/day';
import {isDailyRing, type Cluster, type Ring} from '../domain/ring';
import type {RingProgress, SessionCounter} from '../domain/ringProgress';
import {listCelebratedClusterIds, listClusters} from './clusterRepository';
import {getCounter} from './counterRepository';
import type {Transaction} from './Database';
import {listProcessedEventIds} from './processedEventRepository';
import {refreshRingProgress} from './refreshRingProgress';
import {listRings} from './ringRepository';

export interface RingValues {
  progressByRingId: Record<string, RingProgress>;
  countersByRingId: Record<string, SessionCounter>;
}

/** The part of the database that the store holds. */
export interface RingData extends RingValues {
  today: Day;
  clusters: Cluster[];
  rings: Ring[];
  celebratedClusterIds: string[];
  /** The inbox events that the values include: the last 500 of each device. */
  processedEventIds: string[];
}

export async function loadRingValues(
  transaction: Transaction,
  rings: Ring[],
  today: Day,
): Promise<RingValues> {
  const values: RingValues = {progressByRingId: {}, countersByRingId: {}};
  for (const ring of rings) {
    if (isDailyRing(ring)) {
      values.progressByRingId[ring.id] = await refreshRingProgress(
        transaction,
        ring.id,
        today,
      );
    } else {
      values.countersByRingId[ring.id] = await getCounter(transaction, ring.id);
    }
  }
  return values;
}

export async function loadRingData(
  transaction: Transaction,
  today: Day,
): Promise<RingData> {
  const rings = await listRings(transaction);
  return {
    today,
    clusters: await listClusters(transaction),
    rings,
    celebratedClusterIds: await listCelebratedClusterIds(transaction, today),
    processedEventIds: await listProcessedEventIds(transaction),
    ...(await loadRingValues(transaction, rings, today)),
  };
}
