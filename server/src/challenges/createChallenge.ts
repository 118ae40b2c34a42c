import {getStartDayBounds} from '../../../common/api/challengeRules';
import type {CreateChallengeRequest} from '../../../common/api/challenges';
import type {Profile} from '../../../common/api/profile';
import {getDayInTimeZone} from '../../../common/day';
import {getDayStart} from '../../../common/dayBoundaries';
import {buildChallengeUrl} from '../../../common/deepLinks';
import {updateTimeZone} from '../accounts/updateTimeZone';
import {lockUsers} from '../accounts/users';
import {runInTransaction} from '../context';
import type {ServerContext, TransactionContext} from '../context';
import {listFriendIds} from '../friends/friendships';
import {ApiError} from '../http/ApiError';
import {insertWithClientId} from '../insertWithClientId';
import {enqueuePush} from '../pushes/pushService';

async function validateNewChallenge(
  {transaction, now}: TransactionContext,
  creatorId: string,
  request: CreateChallengeRequest,
): Promise<void> {
  const bounds = getStartDayBounds(getDayInTimeZone(now, request.timeZone));
  if (request.startDay < bounds.startDay || request.startDay > bounds.endDay) {
    throw new ApiError('invalidStartDay');
  }
  const friendIds = await listFriendIds(transaction, creatorId);
  if (!request.friendIds.every(id => friendIds.includes(id))) {
    throw new ApiError('friendNotFound');
  }
}

async function insertChallenge(
  {transaction, now}: TransactionContext,
  creatorId: string,
  request: CreateChallengeRequest,
): Promise<void> {
  await insertWithClientId(transaction, 'challenges', {
    id: request.id,
    creator_id: creatorId,
    metric: request.metric,
    source: request.source,
    unit: request.unit,
    color_hex: request.colorHex,
    days: request.days,
    first_start_day: request.startDay,
    last_season: request.recurring ? null : 1,
    status: 'pending',
    next_transition_at: getDayStart(request.startDay, request.timeZone),
    created_at: now,
  });

  await transaction('challenge_participants').insert([
    {
      challenge_id: request.id,
      user_id: creatorId,
      status: 'accepted',
      ring_id: request.ringId,
    },
    ...request.friendIds.map(friendId => ({
      challenge_id: request.id,
      user_id: friendId,
      status: 'invited',
    })),
  ]);
}

export async function createChallenge(
  server: ServerContext,
  creator: Profile,
  request: CreateChallengeRequest,
): Promise<void> {
  await runInTransaction(server, async context => {
    const [lockedCreator] = await lockUsers(context.transaction, [
      creator.userId,
    ]);
    // A retry succeeds even after a refund, or once its start day has begun.
    const storedChallenge = await context
      .transaction('challenges')
      .where({id: request.id, creator_id: creator.userId})
      .first('id');
    if (storedChallenge) {
      return;
    }

    // Read under the lock, so that a concurrent refund leaves no challenge recurring.
    if (!lockedCreator?.pro) {
      throw new ApiError('proRequired');
    }
    await validateNewChallenge(context, creator.userId, request);
    await updateTimeZone(context, creator, request);
    await insertChallenge(context, creator.userId, request);
    await enqueuePush(context, {
      recipientIds: request.friendIds,
      actorId: creator.userId,
      title: 'Challenge invitation',
      body: `${creator.displayName} challenged you: ${request.metric}.`,
      url: buildChallengeUrl(request.id),
      interruptionLevel: 'active',
    });
  });
}
