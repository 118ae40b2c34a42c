import type {RingFields} from '../../domain/ring';
import {
  acceptChallengeRequest,
  createChallengeRequest,
  stopRecurrenceRequest,
  type ChallengeEntry,
  type NewChallenge,
} from '../../services/challenges.api';
import {requireAccountPro} from '../account/profileThunks';
import {requestHealthAccess} from '../health/healthThunks';
import {requireClusterCapacity, requireRingCapacity} from '../pro/proThunks';
import {createCluster} from '../rings/clusterThunks';
import type {WriteThunk} from '../rings/commitWrite';
import {selectClusters} from '../rings/ringSelectors';
import {createRing} from '../rings/ringThunks';
import type {AppThunk} from '../storeTypes';
import {buildResultToast} from '../syncQueue/resultToasts';
import {enqueueRequest, submitRequest} from '../syncQueue/syncQueueThunks';
import {toastShown} from '../toast/toastSlice';

/** Resolves to false if the user closed the Paywall, or after the toast of a refusal. */
export function createChallenge(
  challenge: NewChallenge,
): AppThunk<Promise<boolean>> {
  return async dispatch => {
    if (!(await dispatch(requireAccountPro('challenges')))) {
      return false;
    }
    const result = await dispatch(
      submitRequest(createChallengeRequest, challenge),
    );
    dispatch(toastShown(buildResultToast(result, 'Challenge sent.')));
    return result.status !== 'refused';
  };
}

export function acceptChallenge(
  entry: ChallengeEntry,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const result = await dispatch(submitRequest(acceptChallengeRequest, entry));
    dispatch(toastShown(buildResultToast(result, 'You’re in. Good luck!')));
  };
}

export function stopRecurrence(challengeId: string): AppThunk {
  return enqueueRequest(stopRecurrenceRequest, {challengeId});
}

function ensureDailyCluster(id: string): WriteThunk {
  return async (dispatch, getState) => {
    if (selectClusters(getState()).some(cluster => cluster.id === id)) {
      return true;
    }
    return (
      (await dispatch(requireClusterCapacity())) &&
      dispatch(createCluster({id, name: 'My day', kind: 'daily'}))
    );
  };
}

/** Creates a ring to enter, and its cluster if missing, opening the Paywall at a free limit. */
export function createChallengeRing(
  ringId: string,
  fields: RingFields,
): WriteThunk {
  return async dispatch => {
    const isCreated =
      (await dispatch(requireRingCapacity(fields.clusterId))) &&
      (await dispatch(ensureDailyCluster(fields.clusterId))) &&
      (await dispatch(createRing(ringId, fields)));
    if (isCreated && fields.source !== 'manual') {
      dispatch(requestHealthAccess([fields.source]));
    }
    return isCreated;
  };
}
