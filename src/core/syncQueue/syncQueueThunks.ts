import {addListener, type Action} from '@reduxjs/toolkit';
import {nanoid} from 'nanoid';
import type {ApiError} from '../../services/apiError';
import {
  matchesDefinition,
  type QueuedRequest,
  type RequestDefinition,
} from '../../services/queuedRequest';
import {selectAccountStatus} from '../account/accountSlice';
import type {AppThunk} from '../storeTypes';
import {selectQueue, selectQueuedRequests} from './syncQueueSelectors';
import {
  requestAwaited,
  requestQueued,
  requestRefused,
  requestsDiscarded,
  requestSucceeded,
  sendingStopped,
} from './syncQueueSlice';

export type SubmitResult<Response = unknown> =
  | {status: 'sent'; response: Response}
  | {status: 'refused'; error: ApiError}
  | {status: 'queued'};

/** Queues a write, unless the user has signed out. A refusal is shown as a toast. */
export function enqueueRequest<Argument>(
  definition: RequestDefinition<Argument>,
  argument: Argument,
): AppThunk<QueuedRequest> {
  return (dispatch, getState, {clock}) => {
    const {at: queuedAt, timeZone} = clock.getLocalTime();
    const {latestRecordedAt} = selectQueue(getState());
    const recordedAt =
      queuedAt <= latestRecordedAt
        ? new Date(Date.parse(latestRecordedAt) + 1).toISOString()
        : queuedAt;
    const request = {
      ...definition.build(argument, {recordedAt, timeZone}),
      id: nanoid(),
      kind: definition.kind,
      argument,
      queuedAt,
      recordedAt,
      errorCount: 0,
    };
    if (selectAccountStatus(getState()) !== 'signedOut') {
      dispatch(requestQueued(request));
    }
    return request;
  };
}

function findSubmitResult(
  action: Action,
  requestId: string,
): SubmitResult | undefined {
  if (
    requestSucceeded.match(action) &&
    action.payload.request.id === requestId
  ) {
    return {status: 'sent', response: action.payload.response};
  }
  if (requestRefused.match(action) && action.payload.request.id === requestId) {
    return {status: 'refused', error: action.payload.error};
  }
  return sendingStopped.match(action) ? {status: 'queued'} : undefined;
}

/**
 * Queues a write, skips any backoff delay, and resolves after the first attempt.
 * The caller shows a `refused` result. A refusal after `queued` is shown as a toast.
 */
export function submitRequest<Argument, Response = unknown>(
  definition: RequestDefinition<Argument>,
  argument: Argument,
): AppThunk<Promise<SubmitResult<Response>>> {
  return dispatch =>
    new Promise(resolve => {
      const {id} = dispatch(enqueueRequest(definition, argument));
      dispatch(
        addListener({
          predicate: action => findSubmitResult(action, id) !== undefined,
          effect: (action, {unsubscribe}) => {
            unsubscribe();
            resolve(findSubmitResult(action, id) as SubmitResult<Response>);
          },
        }),
      );
      dispatch(requestAwaited(id));
    });
}

/** Removes the queued requests of `definition` whose argument satisfies `predicate`. */
export function discardRequests<Argument>(
  definition: RequestDefinition<Argument>,
  predicate: (argument: Argument) => boolean = () => true,
): AppThunk {
  return (dispatch, getState) => {
    const requestIds = selectQueuedRequests(getState())
      .filter(request => matchesDefinition(request, definition))
      .filter(request => predicate(request.argument))
      .map(request => request.id);
    if (requestIds.length > 0) {
      dispatch(requestsDiscarded(requestIds));
    }
  };
}
