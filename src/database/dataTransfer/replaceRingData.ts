import type {Day} from '../../../common/day';
import type {
  Backup,
  BackupCluster,
  BackupRing,
  EventRow,
} from '../../domain/backup/backupTypes';
import type {RingEvent} from '../../domain/ringEvent';
import {
  mapRingsWithProgress,
  type ProgressHandler,
} from '../../domain/transferProgress';
import {applyRingEvents} from '../applyRingEvents';
import {insertBadges} from '../badgeRepository';
import type {Transaction} from '../Database';
import {saveHealthRefreshDay, saveHealthValues} from '../healthRepository';
import {insertRows} from '../insertRows';
import {loadRingValues} from '../loadRingData';
import {
  listProcessedEvents,
  recordProcessedEvents,
} from '../processedEventRepository';
import {insertRestDays} from '../restDayRepository';
import {replaceRevisions} from '../revisionRepository';
import {upsertRing} from '../ringRepository';

function convertEventRow(ringId: string, row: EventRow): RingEvent {
  const [type, id, day, at, device, payload] = row;
  switch (type) {
    case 'log':
      return {type, id, ringId, day, at, device, delta: payload};
    case 'undo':
      return {type, id, ringId, day, at, device, entryId: payload};
    case 'reset':
      return {type, id, ringId, day, at, device, startValue: payload};
  }
}

async function insertBackupClusters(
  transaction: Transaction,
  clusters: BackupCluster[],
): Promise<void> {
  await insertRows(
    transaction,
    'INSERT INTO clusters (id, name, kind, sort_order, created_at) VALUES :rows',
    clusters.map(({id, name, kind, order, createdAt}) => [
      id,
      name,
      kind,
      order,
      createdAt,
    ]),
  );
  await insertRows(
    transaction,
    'INSERT INTO celebrations (cluster_id, day) VALUES :rows',
    clusters.flatMap(({id, celebratedDays}) =>
      celebratedDays.map(day => [id, day]),
    ),
  );
}

async function insertBackupRing(
  transaction: Transaction,
  {revisions, badges, healthRefreshDay, history, ...fields}: BackupRing,
  today: Day,
): Promise<void> {
  const ring = {...fields, shareWithFriends: false};
  await upsertRing(transaction, ring);
  await replaceRevisions(transaction, ring.id, revisions);
  await insertRestDays(transaction, ring.id, history.restDays);
  await insertBadges(transaction, ring.id, badges);
  await applyRingEvents(
    transaction,
    history.events.map(row => convertEventRow(ring.id, row)),
  );
  await saveHealthValues(
    transaction,
    ring.id,
    history.healthValues.map(([day, value, timeZone]) => ({
      day,
      value,
      timeZone,
    })),
  );
  if (healthRefreshDay !== null) {
    await saveHealthRefreshDay(transaction, ring.id, healthRefreshDay);
  }
  // Fills the streak cache now, so that this work is part of the ring's progress step.
  await loadRingValues(transaction, [ring], today);
}

/** Replaces every cluster and ring with those of `backup`. Events keep their ids, so a resent one is ignored. */
export async function replaceRingData(
  transaction: Transaction,
  backup: Backup,
  today: Day,
  onProgress: ProgressHandler,
): Promise<void> {
  await transaction.execute('DELETE FROM clusters');
  await insertBackupClusters(transaction, backup.clusters);
  await mapRingsWithProgress(backup.rings, onProgress, ring =>
    insertBackupRing(transaction, ring, today),
  );
  // Widgets and the watch add each pending event that is not listed as processed to the value they show.
  await recordProcessedEvents(transaction, [
    ...backup.processedEvents,
    ...(await listProcessedEvents(transaction)),
  ]);
}
