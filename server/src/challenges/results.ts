import {buildChallengeUrl} from '../../../common/deepLinks';
import type {TransactionContext} from '../context';
import {addFeedItems} from '../feed/addFeedItems';
import {enqueuePush} from '../pushes/pushService';
import {listAcceptedUserIds} from './challengeState';
import type {ChallengeState, ResultState} from './challengeState';
import {computeWinnerIds} from './scoring';

async function notifyParticipants(
  context: TransactionContext,
  challenge: ChallengeState,
  body: string,
): Promise<void> {
  await enqueuePush(context, {
    recipientIds: listAcceptedUserIds(challenge),
    actorId: null,
    title: `${challenge.metric} challenge`,
    body,
    url: buildChallengeUrl(challenge.id),
    interruptionLevel: 'active',
  });
}

/** Stores each result with its feed items. Several results at once share one push. */
export async function publishResults(
  context: TransactionContext,
  challenge: ChallengeState,
  results: ResultState[],
): Promise<void> {
  for (const {season, winnerIds, closesAt} of results) {
    await context.transaction('challenge_results').insert({
      challenge_id: challenge.id,
      season,
      winner_ids: winnerIds,
      closes_at: closesAt,
    });
    await addFeedItems(context, listAcceptedUserIds(challenge), {
      type: 'challengeResult',
      challengeId: challenge.id,
      season,
    });
  }
  if (results.length > 0) {
    await notifyParticipants(
      context,
      challenge,
      'The result is in. See who won!',
    );
  }
}

/**
 * Updates each published result whose leaders differ between `previousChallenge` and
 * `challenge`. Its feed items read the same row.
 */
export async function reviseResults(
  context: TransactionContext,
  previousChallenge: ChallengeState,
  challenge: ChallengeState,
): Promise<void> {
  // The totals of winners who have left are deleted, so a late score cannot be compared with them.
  const revisableResults = challenge.results.filter(
    result => result.winnerIds.length > 0,
  );
  for (const {season} of revisableResults) {
    const previousWinnerIds = computeWinnerIds(previousChallenge, season);
    const winnerIds = computeWinnerIds(challenge, season);
    if (winnerIds.join() !== previousWinnerIds.join()) {
      await context
        .transaction('challenge_results')
        .where({challenge_id: challenge.id, season})
        .update({winner_ids: winnerIds});
      await notifyParticipants(
        context,
        challenge,
        'A late score changed the result.',
      );
    }
  }
}
