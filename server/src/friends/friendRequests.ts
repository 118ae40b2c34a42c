import {normalizeInviteCode} from '../../../common/api/friends';
import type {
  AddFriendRequest,
  AddFriendResponse,
  RespondToFriendRequest,
} from '../../../common/api/friends';
import type {Profile} from '../../../common/api/profile';
import {ACTIVITY_URL, FRIENDS_URL} from '../../../common/deepLinks';
import {FREE_FRIEND_LIMIT} from '../../../common/limits';
import {findUser, lockUsers} from '../accounts/users';
import {runInTransaction} from '../context';
import type {ServerContext, TransactionContext} from '../context';
import {addFeedItems} from '../feed/addFeedItems';
import {ApiError} from '../http/ApiError';
import {insertWithClientId} from '../insertWithClientId';
import {enqueuePush} from '../pushes/pushService';
import {
  findFriendshipBetween,
  findFriendshipById,
  hasBlock,
  listFriendIds,
  setFriendshipStatus,
} from './friendships';
import type {Friendship} from './friendships';

async function isAtFriendLimit(
  {transaction}: TransactionContext,
  userId: string,
): Promise<boolean> {
  const user = await findUser(transaction, 'id', userId);
  if (user?.pro) {
    return false;
  }
  const friendIds = await listFriendIds(transaction, userId);
  return friendIds.length >= FREE_FRIEND_LIMIT;
}

/** The caller has locked both users. */
async function acceptRequest(
  context: TransactionContext,
  addressee: Profile,
  {id, requesterId, addresseeId}: Friendship,
): Promise<void> {
  if (await isAtFriendLimit(context, addresseeId)) {
    throw new ApiError('friendLimitReached');
  }
  if (await isAtFriendLimit(context, requesterId)) {
    throw new ApiError('otherFriendLimitReached');
  }
  await setFriendshipStatus(context.transaction, id, 'accepted');
  await addFeedItems(context, [requesterId], {
    type: 'friendAccepted',
    actorId: addresseeId,
  });
  await addFeedItems(context, [addresseeId], {
    type: 'friendAccepted',
    actorId: requesterId,
  });
  await enqueuePush(context, {
    recipientIds: [requesterId],
    actorId: addresseeId,
    title: 'New friend',
    body: `${addressee.displayName} accepted your friend request.`,
    url: ACTIVITY_URL,
    interruptionLevel: 'active',
  });
}

async function insertRequest(
  context: TransactionContext,
  id: string,
  requester: Profile,
  addresseeId: string,
): Promise<void> {
  const {transaction, now} = context;
  await insertWithClientId(transaction, 'friendships', {
    id,
    requester_id: requester.userId,
    addressee_id: addresseeId,
    status: 'pending',
    created_at: now,
  });
  // Adding a blocked user's code is how the requester unblocks them.
  await transaction('blocks')
    .where({blocker_id: requester.userId, blocked_id: addresseeId})
    .delete();
  await enqueuePush(context, {
    recipientIds: [addresseeId],
    actorId: requester.userId,
    title: 'Friend request',
    body: `${requester.displayName} wants to be your friend.`,
    url: FRIENDS_URL,
    interruptionLevel: 'active',
  });
}

async function requestFriendship(
  context: TransactionContext,
  id: string,
  user: Profile,
  otherUserId: string,
): Promise<AddFriendResponse['status']> {
  const {transaction} = context;
  await lockUsers(transaction, [user.userId, otherUserId]);
  if (await hasBlock(transaction, [otherUserId], [user.userId])) {
    throw new ApiError('inviteCodeNotFound');
  }

  const friendship = await findFriendshipBetween(
    transaction,
    user.userId,
    otherUserId,
  );
  if (friendship?.status === 'accepted') {
    return 'accepted';
  }
  if (
    friendship?.status === 'pending' &&
    friendship.addresseeId === user.userId
  ) {
    await acceptRequest(context, user, friendship);
    return 'accepted';
  }
  if (friendship?.status === 'pending' || friendship?.id === id) {
    return 'pending';
  }
  if (friendship) {
    await transaction('friendships').where('id', friendship.id).delete();
  }
  await insertRequest(context, id, user, otherUserId);
  return 'pending';
}

export async function addFriend(
  server: ServerContext,
  user: Profile,
  request: AddFriendRequest,
): Promise<AddFriendResponse> {
  const inviteCode = normalizeInviteCode(request.inviteCode);
  if (inviteCode === user.inviteCode) {
    throw new ApiError('ownInviteCode');
  }
  const otherUser = await findUser(server.database, 'invite_code', inviteCode);
  if (!otherUser) {
    throw new ApiError('inviteCodeNotFound');
  }
  const {userId, displayName} = otherUser;
  const status = await runInTransaction(server, context =>
    requestFriendship(context, request.id, user, userId),
  );
  return {status, user: {userId, displayName}};
}

export async function respondToFriendRequest(
  server: ServerContext,
  user: Profile,
  {requestId, accept}: RespondToFriendRequest,
): Promise<void> {
  const request = await findFriendshipById(server.database, requestId);
  if (request?.addresseeId !== user.userId) {
    throw new ApiError('friendRequestNotFound');
  }

  await runInTransaction(server, async context => {
    const {transaction} = context;
    await lockUsers(transaction, [request.requesterId, request.addresseeId]);
    // The status can have changed before the lock was acquired.
    const status = (await findFriendshipById(transaction, requestId))?.status;
    if (status === (accept ? 'accepted' : 'declined')) {
      return;
    }
    if (status !== 'pending') {
      throw new ApiError('friendRequestNotFound');
    }
    if (accept) {
      await acceptRequest(context, user, request);
    } else {
      await setFriendshipStatus(transaction, requestId, 'declined');
    }
  });
}
