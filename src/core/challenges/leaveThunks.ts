import {leaveChallengeRequest} from '../../services/challenges.api';
import {uploadScoresRequest} from '../../services/scores.api';
import {commitWrite, type Write, type WriteThunk} from '../rings/commitWrite';
import type {AppThunk} from '../storeTypes';
import {discardRequests, enqueueRequest} from '../syncQueue/syncQueueThunks';
import {
  selectChallenges,
  selectIsEnteredRingMissing,
} from './challengeSelectors';

/** Also declines an invitation. */
export function leaveChallenge(challengeId: string): AppThunk {
  return dispatch => {
    dispatch(
      discardRequests(
        uploadScoresRequest,
        upload => upload.challengeId === challengeId,
      ),
    );
    dispatch(enqueueRequest(leaveChallengeRequest, {challengeId}));
  };
}

/**
 * Commits a write that deletes or archives rings, then leaves their challenges.
 * This is not a listener, because restoring a backup must leave no challenge.
 */
export function commitRingRemoval(write: Write): WriteThunk {
  return async (dispatch, getState) => {
    const previousState = getState();
    const isCommitted = await dispatch(commitWrite(write));
    for (const challenge of selectChallenges(getState()) ?? []) {
      if (
        !selectIsEnteredRingMissing(previousState, challenge) &&
        selectIsEnteredRingMissing(getState(), challenge)
      ) {
        dispatch(leaveChallenge(challenge.id));
      }
    }
    return isCommitted;
  };
}
