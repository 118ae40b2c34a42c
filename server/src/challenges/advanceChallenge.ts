import {runInTransaction} from '../context';
import type {ServerContext, TransactionContext} from '../context';
import {loadChallenge} from './challengeQueries';
import {getFirstScoreDay} from './challengeState';
import {computeTransition} from './lifeCycle';
import {publishResults} from './results';

/** Stores the state that the life cycle prescribes now. The caller has locked the challenge. */
export async function advanceChallenge(
  context: TransactionContext,
  id: string,
): Promise<void> {
  const {transaction, now} = context;
  const challenge = await loadChallenge(transaction, id, now);
  const transition = computeTransition(challenge, now);

  await transaction('challenges').where({id}).update({
    status: transition.status,
    last_season: transition.lastSeason,
    next_transition_at: transition.nextTransitionAt,
  });
  if (transition.status !== 'pending') {
    await transaction('challenge_participants')
      .where({challenge_id: id, status: 'invited'})
      .update({status: 'left'});
  }
  await publishResults(context, challenge, transition.newResults);
  await transaction('challenge_scores')
    .where('challenge_id', id)
    .where('day', '<', getFirstScoreDay(challenge, now))
    .delete();
}

/**
 * Locks the challenge across instances and applies any transition that is due.
 * Every change to a challenge starts here.
 */
export async function lockAndAdvanceChallenge(
  context: TransactionContext,
  id: string,
): Promise<void> {
  const row: {nextTransitionAt: Date | null} | undefined = await context
    .transaction('challenges')
    .where({id})
    .forNoKeyUpdate()
    .first('next_transition_at as nextTransitionAt');
  if (row?.nextTransitionAt && row.nextTransitionAt <= context.now) {
    await advanceChallenge(context, id);
  }
}

/** Makes the user's unfinished challenges due, so that each recomputes its next transition. */
export async function rescheduleChallenges(
  {transaction, now}: TransactionContext,
  userId: string,
): Promise<void> {
  // Locks ended challenges too: the caller may lock one next, which would be out of id order.
  const ids: string[] = await transaction('challenges')
    .join('challenge_participants', 'challenge_id', 'challenges.id')
    .where('user_id', userId)
    .orderBy('id')
    .forNoKeyUpdate('challenges')
    .pluck('id');
  await transaction('challenges')
    .whereIn('id', ids)
    .whereNotNull('next_transition_at')
    .update({next_transition_at: now});
}

/** A challenge that fails stays due for the next run, and does not delay the others. */
export async function advanceDueChallenges(
  server: ServerContext,
): Promise<void> {
  const ids: string[] = await server
    .database('challenges')
    .where('next_transition_at', '<=', server.getNow())
    .orderBy('next_transition_at')
    .pluck('id');
  for (const id of ids) {
    try {
      await runInTransaction(server, context =>
        lockAndAdvanceChallenge(context, id),
      );
    } catch (error) {
      server.logger.error({err: error, challengeId: id}, 'transition failed');
    }
  }
}
