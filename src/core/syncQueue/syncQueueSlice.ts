import {
  combineReducers,
  createSlice,
  current,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {ApiError} from '../../services/apiError';
import type {QueuedRequest} from '../../services/queuedRequest';
import {accountDataCleared} from '../account/accountSlice';
import {endDayTimeZonesReducer} from '../challenges/endDayTimeZonesSlice';
import {sharingReducer} from '../sharing/sharingSlice';
import {isReplacedBy} from './isReplacedBy';

export interface QueueState {
  /** Oldest first. A request stays here while it is in flight. */
  requests: QueuedRequest[];
  /** The requests whose submitter is waiting, and will show a refusal itself. */
  awaitedRequestIds: string[];
  latestRecordedAt: string;
}

const initialState: QueueState = {
  requests: [],
  awaitedRequestIds: [],
  latestRecordedAt: '1970-01-01T00:00:00.000Z',
};

// Removal is by id, so a response never removes the request that replaced its own.
function removeRequests(state: QueueState, requestIds: string[]): void {
  state.requests = state.requests.filter(({id}) => !requestIds.includes(id));
}

const queueSlice = createSlice({
  name: 'syncQueue',
  initialState,
  reducers: {
    requestQueued: (
      state,
      {payload: request}: PayloadAction<QueuedRequest>,
    ) => {
      // Searching the draft would create a proxy for each request.
      const replacedIndex = current(state).requests.findIndex(earlierRequest =>
        isReplacedBy(earlierRequest, request),
      );
      if (replacedIndex === -1) {
        state.requests.push(request);
      } else {
        state.requests[replacedIndex] = request;
      }
      state.latestRecordedAt = request.recordedAt;
    },
    requestAwaited: (state, {payload: requestId}: PayloadAction<string>) => {
      state.awaitedRequestIds.push(requestId);
    },
    requestErrorCounted: (
      state,
      {payload: requestId}: PayloadAction<string>,
    ) => {
      const request = state.requests.find(({id}) => id === requestId);
      if (request !== undefined) {
        request.errorCount += 1;
      }
    },
    requestSucceeded: (
      state,
      {payload}: PayloadAction<{request: QueuedRequest; response: unknown}>,
    ) => removeRequests(state, [payload.request.id]),
    requestRefused: (
      state,
      {payload}: PayloadAction<{request: QueuedRequest; error: ApiError}>,
    ) => removeRequests(state, [payload.request.id]),
    requestsDiscarded: (
      state,
      {payload: requestIds}: PayloadAction<string[]>,
    ) => removeRequests(state, requestIds),
    /** Nothing is in flight: the queue is empty, paused or waiting to retry. */
    sendingStopped: state => {
      state.awaitedRequestIds.length = 0;
    },
  },
  extraReducers: builder => {
    builder.addCase(accountDataCleared, () => initialState);
  },
});

export const {
  requestAwaited,
  requestErrorCounted,
  requestQueued,
  requestRefused,
  requestsDiscarded,
  requestSucceeded,
  sendingStopped,
} = queueSlice.actions;

// One persisted value holds `queue` and `sharing`, so a snapshot is never recorded as queued without its request.
export const syncQueueReducer = combineReducers({
  queue: queueSlice.reducer,
  sharing: sharingReducer,
  endDayTimeZones: endDayTimeZonesReducer,
});
