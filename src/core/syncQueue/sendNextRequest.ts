import {api} from '../../services/api';
import {
  isRefusal,
  isRequestSpecificError,
  type ApiError,
} from '../../services/apiError';
import type {QueuedRequest} from '../../services/queuedRequest';
import {syncQueueApi} from '../../services/syncQueue.api';
import {selectIsSignedIn} from '../account/accountSlice';
import type {AppThunk} from '../storeTypes';
import {toastShown} from '../toast/toastSlice';
import {selectQueue, selectQueuedRequests} from './syncQueueSelectors';
import {
  requestErrorCounted,
  requestRefused,
  requestsDiscarded,
  requestSucceeded,
} from './syncQueueSlice';

/** After this many request-specific errors, a request no longer blocks later ones. */
const MAX_BLOCKING_ERROR_COUNT = 5;

/** `proceed` allows the next request, `blocked` needs a retry first, and `idle` had nothing to send. */
export type SendOutcome = 'proceed' | 'blocked' | 'idle';

function discardExpiredRequests(): AppThunk {
  return (dispatch, getState, {clock}) => {
    const timestamp = Date.parse(clock.getLocalTime().at);
    for (const {id, expiry, queuedAt} of selectQueuedRequests(getState())) {
      if (expiry && timestamp - Date.parse(queuedAt) >= expiry.lifetimeMs) {
        dispatch(requestsDiscarded([id]));
        if (expiry.message !== undefined) {
          dispatch(toastShown({kind: 'info', message: expiry.message}));
        }
      }
    }
  };
}

function dropRefusedRequest(request: QueuedRequest, error: ApiError): AppThunk {
  return (dispatch, getState) => {
    const {awaitedRequestIds} = selectQueue(getState());
    if (request.failureMessage && !awaitedRequestIds.includes(request.id)) {
      const message = `${request.failureMessage} ${error.message}`;
      dispatch(toastShown({kind: 'error', message}));
    }
    dispatch(requestRefused({request, error}));
  };
}

/** Sends the oldest unexpired request that is not in `attemptedIds`, and adds its id. */
export function sendNextRequest(
  attemptedIds: Set<string>,
): AppThunk<Promise<SendOutcome>> {
  return async (dispatch, getState) => {
    dispatch(discardExpiredRequests());
    const request = selectQueuedRequests(getState()).find(
      ({id}) => !attemptedIds.has(id),
    );
    if (request === undefined || !selectIsSignedIn(getState())) {
      return 'idle';
    }

    attemptedIds.add(request.id);
    const {data: response, error} = await dispatch(
      syncQueueApi.endpoints.sendQueuedRequest.initiate(request, {
        track: false,
      }),
    );
    if (error === undefined) {
      dispatch(requestSucceeded({request, response}));
    } else if (isRefusal(error)) {
      dispatch(dropRefusedRequest(request, error));
    } else if (isRequestSpecificError(error)) {
      const errorCount = request.errorCount + 1;
      dispatch(requestErrorCounted(request.id));
      return errorCount < MAX_BLOCKING_ERROR_COUNT ? 'blocked' : 'proceed';
    } else {
      return 'blocked';
    }
    // A refusal invalidates too: it usually means that the cached data was stale.
    dispatch(api.util.invalidateTags(request.invalidatesTags ?? []));
    return 'proceed';
  };
}
