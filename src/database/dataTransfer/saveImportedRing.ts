import {nanoid} from 'nanoid';
import type {Day} from '../../../common/day';
import {roundAmount} from '../../../common/roundAmount';
import type {RingHistory} from '../../domain/daySummary';
import type {ClusterAssignment} from '../../domain/import/assignClusters';
import {buildRingFields, getArchiveDay} from '../../domain/import/importedRing';
import type {ImportedRing} from '../../domain/import/importTypes';
import {
  EMPTY_HISTORY,
  mergeHistory,
  type HistoryMerge,
} from '../../domain/import/mergeHistory';
import type {RingMatch} from '../../domain/import/previewRing';
import {getNameKey} from '../../domain/import/ringNames';
import type {LocalTime} from '../../domain/localTime';
import type {Ring} from '../../domain/ring';
import type {LogEntry} from '../../domain/ringEvent';
import {applyRingEvents} from '../applyRingEvents';
import {archiveRingRow} from '../archiveRingRow';
import {markBadgesAnnounced} from '../badgeRepository';
import {insertCluster, listClusters} from '../clusterRepository';
import type {Transaction} from '../Database';
import {saveHealthRefreshDay, saveHealthValues} from '../healthRepository';
import {refreshRingProgress} from '../refreshRingProgress';
import {insertRestDays} from '../restDayRepository';
import {replaceRevisions} from '../revisionRepository';
import {getNextRingOrder, upsertRing} from '../ringRepository';

/** Returns one entry per day for the difference, made at the time of the import. */
function buildLogEntries(
  stored: RingHistory,
  raisedValues: [Day, number][],
  now: LocalTime,
): LogEntry[] {
  // On the phone each nanoid is a native call, so the entries share one.
  const idPrefix = nanoid();
  return raisedValues.map(([day, value]) => ({
    type: 'log',
    id: `${idPrefix}-${day}`,
    ringId: stored.ringId,
    day,
    at: now.at,
    device: 'phone',
    delta: roundAmount(value - (stored.valuesByDay.get(day) ?? 0)),
  }));
}

async function saveHistoryMerge(
  transaction: Transaction,
  {ring, history: stored}: {ring: Ring; history: RingHistory},
  {history, raisedValues, newRestDays}: HistoryMerge,
  now: LocalTime,
): Promise<void> {
  await replaceRevisions(transaction, ring.id, history.revisions);
  await insertRestDays(transaction, ring.id, newRestDays);
  if (ring.source === 'manual') {
    await applyRingEvents(
      transaction,
      buildLogEntries(stored, raisedValues, now),
    );
  } else {
    await saveHealthValues(
      transaction,
      ring.id,
      raisedValues.map(([day, value]) => ({day, value, timeZone: null})),
    );
  }
  // Imported streaks earn their badges without an announcement.
  await refreshRingProgress(transaction, ring.id, now.day);
  await markBadgesAnnounced(transaction, ring.id);
}

async function findOrCreateCluster(
  transaction: Transaction,
  name: string,
  now: LocalTime,
): Promise<string> {
  const storedCluster = (await listClusters(transaction)).find(
    cluster =>
      cluster.kind === 'daily' && getNameKey(cluster.name) === getNameKey(name),
  );
  if (storedCluster) {
    return storedCluster.id;
  }
  const id = nanoid();
  await insertCluster(transaction, {
    id,
    name,
    kind: 'daily',
    createdAt: now.at,
  });
  return id;
}

export async function mergeImportedRing(
  transaction: Transaction,
  imported: ImportedRing,
  match: RingMatch,
  now: LocalTime,
): Promise<void> {
  const merge = mergeHistory(match.history, imported);
  if (merge.changedDayCount > 0) {
    await saveHistoryMerge(transaction, match, merge, now);
  }
}

export async function insertImportedRing(
  transaction: Transaction,
  imported: ImportedRing,
  {clusterName, exceedsFreeLimit}: ClusterAssignment,
  now: LocalTime,
): Promise<void> {
  const clusterId = await findOrCreateCluster(transaction, clusterName, now);
  const ring: Ring = {
    ...buildRingFields(imported, clusterId),
    id: nanoid(),
    order: await getNextRingOrder(transaction, clusterId),
    createdDay: imported.dayRange?.startDay ?? now.day,
    shareWithFriends: false,
    archived: false,
  };
  await upsertRing(transaction, ring);
  const history = {...EMPTY_HISTORY, ringId: ring.id};
  const merge = mergeHistory(history, imported);
  await saveHistoryMerge(transaction, {ring, history}, merge, now);

  if (ring.source !== 'manual' && imported.dayRange) {
    // Health continues from the end of the file instead of reading all of its days.
    await saveHealthRefreshDay(transaction, ring.id, imported.dayRange.endDay);
  }
  if (imported.archived) {
    await archiveRingRow(
      transaction,
      ring.id,
      getArchiveDay(imported, now.day),
    );
  } else if (exceedsFreeLimit) {
    await archiveRingRow(transaction, ring.id, now.day);
  }
}
