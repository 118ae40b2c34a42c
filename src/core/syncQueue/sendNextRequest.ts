import {api} from '../../services/api';
import {isRefusal, type ApiError} from '../../services/apiError';
import type {QueuedRequest} from '../../services/queuedRequest';
import {syncQueueApi} from '../../services/syncQueue.api';
import {selectIsSignedIn} from '../account/accountSlice';
import type {AppThunk} from '../storeTypes';
import {toastShown} from '../toast/toastSlice';
import {selectQueue, selectQueuedRequests} from './syncQueueSelectors';
import {
  requestRefused,
  requestsDiscarded,
  requestSucceeded,
} from './syncQueueSlice';

/** `settled` removed a request, `failed` kept it for a retry, and `idle` had nothing to send. */
export type SendOutcome = 'settled' | 'failed' | 'idle';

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

/** Sends the oldest request that has not expired. */
export function sendNextRequest(): AppThunk<Promise<SendOutcome>> {
  return async (dispatch, getState) => {
    dispatch(discardExpiredRequests());
    const [request] = selectQueuedRequests(getState());
    if (request === undefined || !selectIsSignedIn(getState())) {
      return 'idle';
    }

    const {data: response, error} = await dispatch(
      syncQueueApi.endpoints.sendQueuedRequest.initiate(request, {
        track: false,
      }),
    );
    if (error === undefined) {
      dispatch(requestSucceeded({request, response}));
    } else if (isRefusal(error)) {
      dispatch(dropRefusedRequest(request, error));
    } else {
      return 'failed';
    }
    // A refusal invalidates too: it usually means that the cached data was stale.
    dispatch(api.util.invalidateTags(request.invalidatesTags ?? []));
    return 'settled';
  };
}
