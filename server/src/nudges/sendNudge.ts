import type {SendNudgeRequest} from '../../../common/api/nudges';
import type {Profile} from '../../../common/api/profile';
import {getDayInTimeZone} from '../../../common/day';
import type {Day} from '../../../common/day';
import {ACTIVITY_URL} from '../../../common/deepLinks';
import {DAILY_NUDGE_LIMIT} from '../../../common/limits';
import {lockUsers} from '../accounts/users';
import {runInTransaction} from '../context';
import type {ServerContext, TransactionContext} from '../context';
import {addFeedItems} from '../feed/addFeedItems';
import {findFriendshipBetween} from '../friends/friendships';
import {ApiError} from '../http/ApiError';
import {insertWithClientId} from '../insertWithClientId';
import {enqueuePush} from '../pushes/pushService';

async function insertNudge(
  context: TransactionContext,
  sender: Profile,
  senderDay: Day,
  {id, toId, ringId}: SendNudgeRequest,
): Promise<void> {
  const {transaction, now} = context;
  // A nudge about a ring that is no longer shared becomes a general one.
  const ring: {name: string} | undefined = await transaction('snapshots')
    .where({owner_id: toId, ring_id: ringId})
    .orderBy('day', 'desc')
    .first('name');
  await insertWithClientId(transaction, 'nudges', {
    id,
    from_id: sender.userId,
    to_id: toId,
    ring_id: ring ? ringId : null,
    sender_day: senderDay,
    sent_at: now,
  });

  await addFeedItems(context, [toId], {
    type: 'nudge',
    actorId: sender.userId,
    nudgeId: id,
  });
  await enqueuePush(context, {
    recipientIds: [toId],
    actorId: sender.userId,
    title: `${sender.displayName} nudged you`,
    body: ring ? `Time to close ${ring.name}!` : 'Time to close your rings!',
    url: ACTIVITY_URL,
    interruptionLevel: 'active',
  });
}

export async function sendNudge(
  server: ServerContext,
  sender: Profile,
  request: SendNudgeRequest,
): Promise<void> {
  if (!sender.pro) {
    throw new ApiError('proRequired');
  }
  await runInTransaction(server, async context => {
    const {transaction, now} = context;
    await lockUsers(transaction, [sender.userId]);
    const friendship = await findFriendshipBetween(
      transaction,
      sender.userId,
      request.toId,
    );
    if (friendship?.status !== 'accepted') {
      throw new ApiError('friendNotFound');
    }

    const pair = {from_id: sender.userId, to_id: request.toId};
    const storedNudge = await transaction('nudges')
      .where({...pair, id: request.id})
      .first();
    if (storedNudge) {
      return;
    }

    const senderDay = getDayInTimeZone(now, sender.timeZone);
    const nudgeIdsToday = await transaction('nudges')
      .where({...pair, sender_day: senderDay})
      .pluck('id');
    if (nudgeIdsToday.length >= DAILY_NUDGE_LIMIT) {
      throw new ApiError('nudgeLimitReached');
    }
    await insertNudge(context, sender, senderDay, request);
  });
}
