import {addDays} from '../../common/day';
import {refreshHealthRings} from '../../src/core/health/healthThunks';
import {completeOnboarding} from '../../src/core/onboarding/onboardingThunks';
import {commitWrite} from '../../src/core/rings/commitWrite';
import type {AppStore} from '../../src/core/storeTypes';
import {applyRingEvents} from '../../src/database/applyRingEvents';
import {markBadgesAnnounced} from '../../src/database/badgeRepository';
import {
  deleteClusterRow,
  insertCluster,
  listClusters,
} from '../../src/database/clusterRepository';
import type {Transaction} from '../../src/database/Database';
import {saveHealthValues} from '../../src/database/healthRepository';
import {refreshRingProgress} from '../../src/database/refreshRingProgress';
import {saveRevision} from '../../src/database/revisionRepository';
import {getNextRingOrder, upsertRing} from '../../src/database/ringRepository';
import type {LocalTime} from '../../src/domain/localTime';
import type {FakeServices} from '../fakes/createFakeServices';
import {
  HISTORY_DAY_COUNT,
  generateEntries,
  generatePastValues,
} from './generateHistory';
import {SAMPLE_CLUSTERS} from './sampleClusters';
import type {SampleCluster, SampleRing} from './sampleClusters';

async function insertSampleRing(
  transaction: Transaction,
  ring: SampleRing,
  clusterId: string,
  now: LocalTime,
): Promise<void> {
  const {id: ringId, goal, activeDays, startValue} = ring;
  const createdDay = addDays(now.day, -HISTORY_DAY_COUNT);
  await upsertRing(transaction, {
    ...ring,
    clusterId,
    createdDay,
    order: await getNextRingOrder(transaction, clusterId),
    shareWithFriends: false,
    archived: false,
  });

  if (goal === null) {
    await applyRingEvents(transaction, [
      {
        id: `${ringId}-reset`,
        type: 'reset',
        ringId,
        day: createdDay,
        at: `${createdDay}T12:00:00.000Z`,
        device: 'phone',
        startValue,
      },
      ...generateEntries(ring, now),
    ]);
    return;
  }

  await saveRevision(transaction, ringId, {
    effectiveDay: createdDay,
    goal,
    activeDays,
  });
  if (ring.source === 'manual') {
    await applyRingEvents(transaction, generateEntries(ring, now));
  } else {
    await saveHealthValues(
      transaction,
      ringId,
      generatePastValues(ring, now.day).map(([day, value]) => ({
        day,
        value,
        timeZone: now.timeZone,
      })),
    );
  }
  await refreshRingProgress(transaction, ringId, now.day);
  await markBadgesAnnounced(transaction, ringId);
}

async function replaceClusters(
  transaction: Transaction,
  clusters: SampleCluster[],
  now: LocalTime,
): Promise<void> {
  for (const {id} of await listClusters(transaction)) {
    await deleteClusterRow(transaction, id);
  }
  for (const {rings, ...cluster} of clusters) {
    await insertCluster(transaction, {...cluster, createdAt: now.at});
    for (const ring of rings) {
      await insertSampleRing(transaction, ring, cluster.id, now);
    }
  }
}

/** Replaces every cluster with a sample set, completes onboarding and unlocks Pro. */
export async function loadSampleData(
  setName: keyof typeof SAMPLE_CLUSTERS,
  store: AppStore,
  services: FakeServices,
): Promise<void> {
  const clusters = SAMPLE_CLUSTERS[setName];
  const today = services.clock.getLocalTime().day;
  for (const ring of clusters.flatMap(cluster => cluster.rings)) {
    if (ring.source !== 'manual') {
      services.health.sumsByMetric[ring.source] = {
        ...Object.fromEntries(generatePastValues(ring, today)),
        [today]: ring.todayValue,
      };
    }
  }
  services.billing.setOwned(true);
  await store.dispatch(
    commitWrite((transaction, now) =>
      replaceClusters(transaction, clusters, now),
    ),
  );
  await store.dispatch(refreshHealthRings());
  store.dispatch(completeOnboarding());
}
