import type {AcceptChallengeRequest} from '../../../common/api/challenges';
import type {Profile} from '../../../common/api/profile';
import {updateTimeZone} from '../accounts/updateTimeZone';
import {runInTransaction} from '../context';
import type {ServerContext} from '../context';
import {hasBlock} from '../friends/friendships';
import {ApiError} from '../http/ApiError';
import {lockAndAdvanceChallenge} from './advanceChallenge';
import {loadChallenge} from './challengeQueries';
import {listAcceptedUserIds} from './challengeState';

/** Accepting again replaces the entered ring, as a new phone requires. */
export async function acceptChallenge(
  server: ServerContext,
  user: Profile,
  id: string,
  request: AcceptChallengeRequest,
): Promise<void> {
  await runInTransaction(server, async context => {
    const {transaction, now} = context;
    await updateTimeZone(context, user, request);
    await lockAndAdvanceChallenge(context, id);

    const participantKey = {challenge_id: id, user_id: user.userId};
    const participant = await transaction('challenge_participants')
      .where(participantKey)
      .first('status');
    if (!participant) {
      throw new ApiError('challengeNotFound');
    }
    const challenge = await loadChallenge(transaction, id, now);
    const acceptedIds = listAcceptedUserIds(challenge);
    if (
      participant.status === 'left' ||
      // A common friend's challenge must not show scores across a block.
      (await hasBlock(transaction, acceptedIds, [user.userId])) ||
      (await hasBlock(transaction, [user.userId], acceptedIds))
    ) {
      throw new ApiError('invitationClosed');
    }
    if (request.source !== challenge.source) {
      throw new ApiError('ringSourceMismatch');
    }

    await transaction('challenge_participants')
      .where(participantKey)
      .update({status: 'accepted', ring_id: request.ringId});
  });
}
