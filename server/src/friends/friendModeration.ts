import type {ReportUserRequest} from '../../../common/api/friends';
import {lockUsers} from '../accounts/users';
import {leaveCommonChallenges} from '../challenges/leaveChallenge';
import {runInTransaction} from '../context';
import type {ServerContext, TransactionContext} from '../context';
import {ApiError} from '../http/ApiError';
import {cancelPushesBetween} from '../pushes/pushService';
import {findFriendshipBetween, setFriendshipStatus} from './friendships';
import type {Friendship} from './friendships';

async function lockFriendship(
  {transaction}: TransactionContext,
  userId: string,
  otherUserId: string,
): Promise<Friendship | undefined> {
  await lockUsers(transaction, [userId, otherUserId]);
  return findFriendshipBetween(transaction, userId, otherUserId);
}

async function endFriendship(
  context: TransactionContext,
  {id, requesterId, addresseeId}: Friendship,
): Promise<void> {
  const {transaction} = context;
  const userIds = [requesterId, addresseeId];
  await setFriendshipStatus(transaction, id, 'removed');
  await transaction('feed_items')
    .whereIn('user_id', userIds)
    .whereIn('actor_id', userIds)
    .delete();
  await cancelPushesBetween(context, userIds);
}

/** Also withdraws a pending request. Does nothing for a stranger. */
export async function removeFriend(
  server: ServerContext,
  userId: string,
  friendId: string,
): Promise<void> {
  await runInTransaction(server, async context => {
    const friendship = await lockFriendship(context, userId, friendId);
    if (friendship) {
      await endFriendship(context, friendship);
    }
    if (friendship?.status === 'accepted') {
      await leaveCommonChallenges(context, userId, friendId);
    }
  });
}

export async function blockUser(
  server: ServerContext,
  userId: string,
  blockedId: string,
): Promise<void> {
  await runInTransaction(server, async context => {
    const friendship = await lockFriendship(context, userId, blockedId);
    if (!friendship) {
      throw new ApiError('friendNotFound');
    }
    await endFriendship(context, friendship);
    await leaveCommonChallenges(context, userId, blockedId);
    await context
      .transaction('blocks')
      .insert({blocker_id: userId, blocked_id: blockedId})
      .onConflict()
      .ignore();
  });
}

export async function reportUser(
  {database, logger, getNow}: ServerContext,
  userId: string,
  reportedId: string,
  {id, reason}: ReportUserRequest,
): Promise<void> {
  if (!(await findFriendshipBetween(database, userId, reportedId))) {
    throw new ApiError('friendNotFound');
  }
  await database('reports')
    .insert({
      id,
      reporter_id: userId,
      reported_id: reportedId,
      reason,
      created_at: getNow(),
    })
    .onConflict()
    .ignore();
  logger.warn({reportId: id, reason}, 'user reported');
}
