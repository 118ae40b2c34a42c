import {MAX_DAY, MIN_DAY, type Day} from '../../../common/day';
import type {
  Backup,
  BackupCluster,
  BackupRing,
  EventRow,
  HealthValueRow,
} from '../../domain/backup/backupTypes';
import type {Ring} from '../../domain/ring';
import {
  mapRingsWithProgress,
  type ProgressHandler,
} from '../../domain/transferProgress';
import {listBadges} from '../badgeRepository';
import {listClusters} from '../clusterRepository';
import type {Transaction} from '../Database';
import {findHealthRefreshDay, listHealthValues} from '../healthRepository';
import {listProcessedEvents} from '../processedEventRepository';
import {listRestDays} from '../restDayRepository';
import {listRevisions} from '../revisionRepository';
import {listRings} from '../ringRepository';

async function listBackupClusters(
  transaction: Transaction,
): Promise<BackupCluster[]> {
  const clusters = await listClusters(transaction);
  const celebrations = await transaction.execute<{clusterId: string; day: Day}>(
    'SELECT cluster_id AS clusterId, day FROM celebrations ORDER BY day',
  );
  return clusters.map(cluster => ({
    ...cluster,
    celebratedDays: celebrations
      .filter(({clusterId}) => clusterId === cluster.id)
      .map(({day}) => day),
  }));
}

async function listEventRows(
  transaction: Transaction,
  ringId: string,
): Promise<EventRow[]> {
  // One JSON value is far cheaper to pass to JavaScript than an object per event.
  const [row] = await transaction.execute<{json: string}>(
    `SELECT json_group_array(
       json_array(type, id, day, at, device, COALESCE(delta, entry_id, start_value))
       ORDER BY day, at
     ) AS json
     FROM ring_events WHERE ring_id = ?`,
    [ringId],
  );
  return JSON.parse(row?.json ?? '[]');
}

async function listHealthValueRows(
  transaction: Transaction,
  ringId: string,
): Promise<HealthValueRow[]> {
  const values = await listHealthValues(transaction, ringId, {
    startDay: MIN_DAY,
    endDay: MAX_DAY,
  });
  return values.map(({day, value, timeZone}) => [day, value, timeZone]);
}

async function loadBackupRing(
  transaction: Transaction,
  {shareWithFriends: _shareWithFriends, ...ring}: Ring,
): Promise<BackupRing> {
  const {id, source} = ring;
  return {
    ...ring,
    revisions: await listRevisions(transaction, id, MIN_DAY),
    badges: await listBadges(transaction, id),
    healthRefreshDay: (await findHealthRefreshDay(transaction, id)) ?? null,
    history: {
      events: await listEventRows(transaction, id),
      healthValues:
        source === 'manual' ? [] : await listHealthValueRows(transaction, id),
      restDays: await listRestDays(transaction, id, MIN_DAY),
    },
  };
}

/** Reads everything that belongs to the user's rings, and nothing that belongs to an account. */
export async function loadBackup(
  transaction: Transaction,
  {createdDay, settings}: Pick<Backup, 'createdDay' | 'settings'>,
  onProgress: ProgressHandler,
): Promise<Backup> {
  return {
    createdDay,
    settings,
    clusters: await listBackupClusters(transaction),
    rings: await mapRingsWithProgress(
      await listRings(transaction),
      onProgress,
      ring => loadBackupRing(transaction, ring),
    ),
    processedEvents: await listProcessedEvents(transaction),
  };
}
