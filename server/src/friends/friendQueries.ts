import type {Knex} from 'knex';
import type {
  Friend,
  FriendRequest,
  FriendsResponse,
} from '../../../common/api/friends';
import type {Profile, UserSummary} from '../../../common/api/profile';
import type {SharedRingSnapshot} from '../../../common/api/snapshots';
import {getDayInTimeZone} from '../../../common/day';
import type {Day} from '../../../common/day';
import {getDayEnd} from '../../../common/dayBoundaries';
import {DAILY_NUDGE_LIMIT} from '../../../common/limits';
import type {ServerContext} from '../context';
import {queryRows} from '../database';
import {ApiError} from '../http/ApiError';
import {listFriendIds} from './friendships';

interface FriendRow extends UserSummary {
  timeZone: string;
  nudgeCount: number;
}

/** Returns each owner's latest snapshot of each ring, up to that owner's current day. */
async function getRingsByOwnerId(
  database: Knex,
  owners: {userId: string; today: Day}[],
): Promise<Map<string, SharedRingSnapshot[]>> {
  const rows = await queryRows<{ownerId: string; rings: SharedRingSnapshot[]}>(
    database,
    `select owner.id as "ownerId", json_agg(ring order by lower(name), "ringId") as rings
     from unnest(cast(:ownerIds as text[]), cast(:todays as date[])) as owner (id, today),
     lateral (
       select distinct on (ring_id)
         ring_id as "ringId", name, color_hex as "colorHex", unit, day, value, goal, active
       from snapshots
       where owner_id = owner.id and day <= owner.today
       order by ring_id desc, day desc
     ) as ring
     group by owner.id`,
    {
      ownerIds: owners.map(owner => owner.userId),
      todays: owners.map(owner => owner.today),
    },
  );
  return new Map(rows.map(row => [row.ownerId, row.rings]));
}

async function loadFriends(
  {database, getNow}: ServerContext,
  viewer: Profile,
  friendIds: string[],
): Promise<Friend[]> {
  const now = getNow();
  const rows = await queryRows<FriendRow>(
    database,
    `select id as "userId", display_name as "displayName", time_zone as "timeZone", (
       select cast(count(*) as integer) from nudges
       where from_id = :viewerId and sender_day = :viewerDay and to_id = users.id
     ) as "nudgeCount"
     from users
     where id = any(:friendIds)
     order by lower(display_name), id`,
    {
      friendIds,
      viewerId: viewer.userId,
      viewerDay: getDayInTimeZone(now, viewer.timeZone),
    },
  );
  const friends = rows.map(row => ({
    ...row,
    today: getDayInTimeZone(now, row.timeZone),
  }));
  const ringsByOwnerId = await getRingsByOwnerId(database, friends);

  return friends.map(({userId, displayName, timeZone, today, nudgeCount}) => ({
    userId,
    displayName,
    today,
    todayEndsAt: getDayEnd(today, timeZone).toISOString(),
    rings: ringsByOwnerId.get(userId) ?? [],
    remainingNudgeCount: DAILY_NUDGE_LIMIT - nudgeCount,
  }));
}

async function listPendingRequests(
  database: Knex,
  viewerId: string,
  direction: 'incoming' | 'outgoing',
): Promise<FriendRequest[]> {
  const viewerColumn =
    direction === 'incoming' ? 'addressee_id' : 'requester_id';
  const otherColumn =
    direction === 'incoming' ? 'requester_id' : 'addressee_id';
  const rows: (UserSummary & {id: string; createdAt: Date})[] = await database(
    'friendships',
  )
    .join('users', 'users.id', otherColumn)
    .where(viewerColumn, viewerId)
    .where('status', 'pending')
    .orderBy('created_at', 'desc')
    .select(
      'friendships.id',
      'users.id as userId',
      'display_name as displayName',
      'created_at as createdAt',
    );
  return rows.map(({id, createdAt, ...user}) => ({
    id,
    user,
    createdAt: createdAt.toISOString(),
  }));
}

export async function listFriends(
  server: ServerContext,
  viewer: Profile,
): Promise<FriendsResponse> {
  const {database} = server;
  const {userId} = viewer;
  const friendIds = await listFriendIds(database, userId);
  return {
    profile: viewer,
    friends: await loadFriends(server, viewer, friendIds),
    incomingRequests: await listPendingRequests(database, userId, 'incoming'),
    outgoingRequests: await listPendingRequests(database, userId, 'outgoing'),
  };
}

export async function getFriend(
  server: ServerContext,
  viewer: Profile,
  friendId: string,
): Promise<Friend> {
  const friendIds = await listFriendIds(server.database, viewer.userId);
  const [friend] = await loadFriends(
    server,
    viewer,
    friendIds.filter(id => id === friendId),
  );
  if (!friend) {
    throw new ApiError('friendNotFound');
  }
  return friend;
}
