import {leaveChallengeRequest} from '../../services/challenges.api';
import {uploadScoresRequest} from '../../services/scores.api';
import {commitWrite, type Write, type WriteThunk} from '../rings/commitWrite';
import {selectDailyRings} from '../rings/ringSelectors';
import type {AppThunk, RootState} from '../storeTypes';
import {discardRequests, enqueueRequest} from '../syncQueue/syncQueueThunks';
import {selectOngoingChallenges} from './challengeSelectors';

function hasDailyRing(state: RootState, ringId: string | null): boolean {
  return selectDailyRings(state).some(ring => ring.id === ringId);
}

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
    for (const {id, ringId} of selectOngoingChallenges(getState())) {
      if (
        hasDailyRing(previousState, ringId) &&
        !hasDailyRing(getState(), ringId)
      ) {
        dispatch(leaveChallenge(id));
      }
    }
    return isCommitted;
  };
}
