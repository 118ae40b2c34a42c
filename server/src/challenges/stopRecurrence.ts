import type {TransactionContext} from '../context';
import {ApiError} from '../http/ApiError';
import {lockAndAdvanceChallenge} from './advanceChallenge';
import {loadChallenge} from './challengeQueries';
import {findParticipant} from './challengeState';
import {computeLastSeason} from './lifeCycle';

export async function stopRecurrence(
  context: TransactionContext,
  userId: string,
  id: string,
): Promise<void> {
  const {transaction, now} = context;
  await lockAndAdvanceChallenge(context, id);
  const challenge = await loadChallenge(transaction, id, now);
  if (!findParticipant(challenge, userId)) {
    throw new ApiError('challengeNotFound');
  }
  if (challenge.creatorId !== userId) {
    throw new ApiError('notChallengeCreator');
  }
  await transaction('challenges')
    .where({id})
    .update({last_season: computeLastSeason(challenge, now)});
}

export async function stopAllRecurrences(
  context: TransactionContext,
  creatorId: string,
): Promise<void> {
  const ids: string[] = await context
    .transaction('challenges')
    .where({creator_id: creatorId, last_season: null})
    .orderBy('id')
    .pluck('id');
  for (const id of ids) {
    await stopRecurrence(context, creatorId, id);
  }
}
