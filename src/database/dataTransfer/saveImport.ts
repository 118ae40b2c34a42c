import type {Day} from '../../../common/day';
import {areActiveRingsCompleted} from '../../domain/clusterSummary';
import {assignClusters} from '../../domain/import/assignClusters';
import type {ImportedRing} from '../../domain/import/importTypes';
import type {LocalTime} from '../../domain/localTime';
import {
  mapRingsWithProgress,
  type ProgressHandler,
} from '../../domain/transferProgress';
import {insertCelebration, listClusters} from '../clusterRepository';
import type {Transaction} from '../Database';
import {loadRingData} from '../loadRingData';
import {listRings} from '../ringRepository';
import {loadRingMatches} from './loadRingMatches';
import {insertImportedRing, mergeImportedRing} from './saveImportedRing';

export interface ImportRequest {
  /** Every ring of the file, so that a ring's match does not depend on the selection. */
  fileRings: ImportedRing[];
  /** The rings to import. Each has a goal or matches a stored ring. */
  selectedRings: ImportedRing[];
  onProgress: ProgressHandler;
}

/** Records today's celebration for every complete cluster, so that an import plays none. */
async function suppressCelebrations(
  transaction: Transaction,
  today: Day,
): Promise<void> {
  const {clusters, rings, progressByRingId} = await loadRingData(
    transaction,
    today,
  );
  for (const cluster of clusters) {
    const daySummaries = rings
      .filter(ring => ring.clusterId === cluster.id && !ring.archived)
      .flatMap(ring => progressByRingId[ring.id]?.today ?? []);
    if (areActiveRingsCompleted(daySummaries)) {
      await insertCelebration(transaction, cluster.id, today);
    }
  }
}

/** Merges each selected ring into the stored ring of its name, or inserts it. */
export async function saveImport(
  transaction: Transaction,
  {fileRings, selectedRings, onProgress}: ImportRequest,
  isPro: boolean,
  now: LocalTime,
): Promise<void> {
  const matchesByName = await loadRingMatches(transaction, fileRings);
  const assignmentsByName = assignClusters(
    selectedRings.filter(ring => !matchesByName.has(ring.name)),
    {
      clusters: await listClusters(transaction),
      rings: await listRings(transaction),
      isPro,
    },
  );
  await mapRingsWithProgress(selectedRings, onProgress, async ring => {
    const match = matchesByName.get(ring.name);
    const assignment = assignmentsByName.get(ring.name);
    if (match) {
      await mergeImportedRing(transaction, ring, match, now);
    } else if (assignment) {
      await insertImportedRing(transaction, ring, assignment, now);
    }
  });
  await suppressCelebrations(transaction, now.day);
}
