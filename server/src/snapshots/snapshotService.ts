import type {Knex} from 'knex';
import type {Profile} from '../../../common/api/profile';
import type {PutSnapshotRequest} from '../../../common/api/snapshots';
import {addDays, getDayInTimeZone} from '../../../common/day';
import type {Day} from '../../../common/day';
import {updateTimeZone} from '../accounts/updateTimeZone';
import {runInTransaction} from '../context';
import type {ServerContext} from '../context';
import {queryRows} from '../database';
import {ApiError} from '../http/ApiError';
import {getLatestDeviceTime, hasDayStarted} from '../time';
import {syncCompletion} from './syncCompletion';

const SNAPSHOT_RETENTION_DAY_COUNT = 30;

// The first `where` ignores a write recorded before its ring was unshared; the second,
// a write older than the stored one. A stored snapshot time in the future comes from a
// wrong device clock, and blocks nothing.
const UPSERT_SNAPSHOT_SQL = `
  insert into snapshots
    (owner_id, ring_id, day, name, color_hex, unit, value, goal, active, recorded_at)
  select id, :ringId, :day, :name, :colorHex, :unit, :value, :goal, :active, :recordedAt
  from users
  where id = :ownerId and (
    :ringId = any(shared_ring_ids)
    or shared_rings_recorded_at is null
    or shared_rings_recorded_at <= :recordedAt
  )
  for share
  on conflict (owner_id, ring_id, day) do update set
    name = excluded.name,
    color_hex = excluded.color_hex,
    unit = excluded.unit,
    value = excluded.value,
    goal = excluded.goal,
    active = excluded.active,
    recorded_at = excluded.recorded_at
  where snapshots.recorded_at <= excluded.recorded_at
    or snapshots.recorded_at > :latestDeviceTime
  returning id, completion_in_feed <> (value >= goal) as "isFeedStale"`;

export function getOldestSnapshotDay(now: Date): Day {
  return addDays(getDayInTimeZone(now, 'UTC'), -SNAPSHOT_RETENTION_DAY_COUNT);
}

/**
 * The usual upload is one statement. The rarer steps commit separately; if one
 * fails, the client's retry finds the same difference and repeats it.
 */
export async function putSnapshot(
  server: ServerContext,
  owner: Profile,
  request: PutSnapshotRequest,
): Promise<void> {
  const now = server.getNow();
  const {day, timeZone} = request;
  if (!hasDayStarted(day, timeZone, now)) {
    throw new ApiError('dayNotStarted');
  }
  if (day < getOldestSnapshotDay(now)) {
    return;
  }

  const [snapshot] = await queryRows<{id: string; isFeedStale: boolean}>(
    server.database,
    UPSERT_SNAPSHOT_SQL,
    {
      ...request,
      ownerId: owner.userId,
      latestDeviceTime: getLatestDeviceTime(now),
    },
  );
  if (snapshot && (snapshot.isFeedStale || timeZone !== owner.timeZone)) {
    await runInTransaction(server, async context => {
      await updateTimeZone(context, owner, request);
      await syncCompletion(context, {...owner, timeZone}, snapshot.id);
    });
  }
}

export async function deleteSnapshots(
  database: Knex,
  ownerId: string,
  ringId: string,
): Promise<void> {
  await database('snapshots')
    .where({owner_id: ownerId, ring_id: ringId})
    .delete();
}

/** Deletes the snapshots of all other rings. Unlike an upload, it applies however old it is. */
export async function replaceSharedRings(
  transaction: Knex.Transaction,
  ownerId: string,
  ringIds: string[],
  recordedAt: Date,
): Promise<void> {
  await transaction('users')
    .where('id', ownerId)
    .update({shared_ring_ids: ringIds, shared_rings_recorded_at: recordedAt});
  await transaction('snapshots')
    .where('owner_id', ownerId)
    .whereNotIn('ring_id', ringIds)
    .delete();
}
