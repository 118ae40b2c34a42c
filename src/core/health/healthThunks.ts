import type {HealthMetric} from '../../../common/ringSource';
import type {AppThunk} from '../storeTypes';
import {showError} from '../toast/showError';
import {toastShown} from '../toast/toastSlice';
import {waitUntil} from '../waitUntil';
import {
  healthRefreshRequested,
  selectHasHealthReadFailed,
  selectIsHealthRefreshFinished,
} from './healthSlice';

/** Refreshes at the user's request. Unlike an automatic refresh, it reports a failed read. */
export function refreshHealthRings(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(healthRefreshRequested());
    await dispatch(waitUntil(selectIsHealthRefreshFinished));
    if (selectHasHealthReadFailed(getState())) {
      dispatch(
        toastShown({
          kind: 'error',
          message:
            'Couldn’t read from Health. Your rings keep their last values.',
        }),
      );
    }
  };
}

/** Shows the system prompt for the undecided `metrics`, then refreshes. Resolves to false if the prompt failed. */
export function requestHealthAccess(
  metrics: readonly HealthMetric[],
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {health}) => {
    try {
      await health.requestAuthorization(metrics);
      await dispatch(refreshHealthRings());
      return true;
    } catch (error) {
      dispatch(showError('Couldn’t connect to Health.', error));
      return false;
    }
  };
}
