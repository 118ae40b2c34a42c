import type {Knex} from 'knex';

export interface Friendship {
  id: string;
  requesterId: string;
  addresseeId: string;
  /** An ended friendship keeps its row, so that a repeated request has no effect. */
  status: 'pending' | 'accepted' | 'declined' | 'removed';
}

const FRIENDSHIP_COLUMNS = [
  'id',
  'requester_id as requesterId',
  'addressee_id as addresseeId',
  'status',
];

export function findFriendshipById(
  database: Knex,
  id: string,
): Promise<Friendship | undefined> {
  return database('friendships').where({id}).first(FRIENDSHIP_COLUMNS);
}

/** Two users have at most one row, whichever of them is the requester. */
export function findFriendshipBetween(
  database: Knex,
  userId: string,
  otherUserId: string,
): Promise<Friendship | undefined> {
  return database('friendships')
    .whereIn('requester_id', [userId, otherUserId])
    .whereIn('addressee_id', [userId, otherUserId])
    .first(FRIENDSHIP_COLUMNS);
}

export async function setFriendshipStatus(
  database: Knex,
  id: string,
  status: Friendship['status'],
): Promise<void> {
  await database('friendships').where({id}).update({status});
}

export function listFriendIds(
  database: Knex,
  userId: string,
): Promise<string[]> {
  return database('friends').where('user_id', userId).pluck('friend_id');
}

/** Returns whether any of `blockerIds` has blocked any of `blockedIds`. */
export async function hasBlock(
  database: Knex,
  blockerIds: string[],
  blockedIds: string[],
): Promise<boolean> {
  const block = await database('blocks')
    .whereIn('blocker_id', blockerIds)
    .whereIn('blocked_id', blockedIds)
    .first();
  return block !== undefined;
}
