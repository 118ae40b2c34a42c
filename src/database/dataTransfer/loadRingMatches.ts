import {getEarlierDay, MAX_DAY, MIN_DAY} from '../../../common/day';
import type {RingHistory} from '../../domain/daySummary';
import type {ImportedRing} from '../../domain/import/importTypes';
import {matchRings, type MatchCandidate} from '../../domain/import/matchRings';
import type {RingMatch} from '../../domain/import/previewRing';
import {isDailyRing} from '../../domain/ring';
import {listClusters} from '../clusterRepository';
import type {Transaction} from '../Database';
import {getHistoryStartDay} from '../dayValueRepository';
import {loadRingHistory} from '../historyRepository';
import {listRings} from '../ringRepository';

async function listMatchCandidates(
  transaction: Transaction,
): Promise<MatchCandidate[]> {
  const clusters = await listClusters(transaction);
  const candidates: MatchCandidate[] = [];
  for (const ring of (await listRings(transaction)).filter(isDailyRing)) {
    candidates.push({
      ring,
      clusterName: clusters.find(({id}) => id === ring.clusterId)?.name ?? '',
      historyStartDay: await getHistoryStartDay(transaction, ring.id),
    });
  }
  return candidates;
}

/** Loads every day, with the first revision moved back to the first day, as `mergeHistory` requires. */
async function loadWholeHistory(
  transaction: Transaction,
  ringId: string,
): Promise<RingHistory> {
  const startDay = await getHistoryStartDay(transaction, ringId);
  const history = await loadRingHistory(transaction, ringId, {
    startDay: MIN_DAY,
    endDay: MAX_DAY,
  });
  const [firstRevision] = history.revisions;
  if (firstRevision) {
    firstRevision.effectiveDay = getEarlierDay(
      firstRevision.effectiveDay,
      startDay,
    );
  }
  return history;
}

/** Returns the stored ring and history that each of a file's rings merges into, by imported name. */
export async function loadRingMatches(
  transaction: Transaction,
  fileRings: ImportedRing[],
): Promise<Map<string, RingMatch>> {
  const candidates = await listMatchCandidates(transaction);
  const matchesByName = new Map<string, RingMatch>();
  for (const [name, ring] of matchRings(fileRings, candidates)) {
    const history = await loadWholeHistory(transaction, ring.id);
    matchesByName.set(name, {ring, history});
  }
  return matchesByName;
}
