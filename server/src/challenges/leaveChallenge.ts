import type {Knex} from 'knex';
import type {TransactionContext} from '../context';
import {ApiError} from '../http/ApiError';
import {advanceChallenge, lockAndAdvanceChallenge} from './advanceChallenge';
import {
  loadChallenge,
  selectChallengeIds,
  selectEmptyChallenges,
} from './challengeQueries';
import {computeLastSeason} from './lifeCycle';

async function deleteParticipantData(
  transaction: Knex.Transaction,
  userId: string,
  id: string,
): Promise<void> {
  const participantKey = {challenge_id: id, user_id: userId};
  await transaction('challenge_scores').where(participantKey).delete();
  await transaction('feed_items').where(participantKey).delete();
  await transaction('challenge_results')
    .where('challenge_id', id)
    .update({
      winner_ids: transaction.raw('array_remove(winner_ids, ?)', [userId]),
    });
}

/** Declines or leaves. The participant's row remains, so that a retry succeeds. */
export async function leaveChallenge(
  context: TransactionContext,
  userId: string,
  id: string,
): Promise<void> {
  const {transaction, now} = context;
  await lockAndAdvanceChallenge(context, id);
  const updatedRowCount = await transaction('challenge_participants')
    .where({challenge_id: id, user_id: userId})
    .update({status: 'left', ring_id: null});
  if (updatedRowCount === 0) {
    throw new ApiError('challengeNotFound');
  }
  await deleteParticipantData(transaction, userId, id);

  const challenge = await loadChallenge(transaction, id, now);
  if (challenge.creatorId === userId) {
    // The recurrence depends on the creator's Pro purchase.
    await transaction('challenges')
      .where({id})
      .update({
        creator_id: null,
        last_season: computeLastSeason(challenge, now),
      });
  }
  await advanceChallenge(context, id);
}

export async function leaveCommonChallenges(
  context: TransactionContext,
  userId: string,
  otherUserId: string,
): Promise<void> {
  const {transaction} = context;
  const challenges = await selectChallengeIds(transaction, userId)
    .whereIn('id', selectChallengeIds(transaction, otherUserId))
    .orderBy('id');
  for (const {id} of challenges) {
    await leaveChallenge(context, userId, id);
  }
}

/** Also deletes each of the user's challenges that then has no participant. */
export async function leaveAllChallenges(
  context: TransactionContext,
  userId: string,
): Promise<void> {
  const {transaction} = context;
  const challenges = await selectChallengeIds(transaction, userId).orderBy(
    'id',
  );
  for (const {id} of challenges) {
    await leaveChallenge(context, userId, id);
  }
  await selectEmptyChallenges(transaction)
    .whereIn(
      'id',
      transaction('challenge_participants')
        .where('user_id', userId)
        .select('challenge_id'),
    )
    .delete();
}
