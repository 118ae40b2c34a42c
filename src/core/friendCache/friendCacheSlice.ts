import {createSlice} from '@reduxjs/toolkit';
import type {ApiTag} from '../../services/api';
import {
  fetchStarted,
  responseReceived,
  type CachedResponse,
} from '../../services/cacheResponse';
import type {QueuedRequest} from '../../services/queuedRequest';
import {accountDataCleared, signedOut} from '../account/accountSlice';
import {isReplacedBy} from '../syncQueue/isReplacedBy';
import {requestSucceeded} from '../syncQueue/syncQueueSlice';

interface SentRequest {
  request: QueuedRequest;
  /** True once a fetch has started, whose response will include this write. */
  precedesFetch: boolean;
}

interface CacheEntry {
  response: CachedResponse | null;
  /** The writes that the server has accepted since `response` was fetched. */
  sentRequests: SentRequest[];
}

const EMPTY_ENTRY: CacheEntry = {response: null, sentRequests: []};

const initialState: Record<ApiTag, CacheEntry> = {
  Friends: EMPTY_ENTRY,
  Feed: EMPTY_ENTRY,
  Challenges: EMPTY_ENTRY,
};

const friendCacheSlice = createSlice({
  name: 'friendCache',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(requestSucceeded, (state, {payload: {request}}) => {
        for (const tag of request.invalidatesTags ?? []) {
          state[tag].sentRequests = state[tag].sentRequests
            .filter(sent => !isReplacedBy(sent.request, request))
            .concat({request, precedesFetch: false});
        }
      })
      .addCase(fetchStarted, (state, {payload: tag}) => {
        for (const sent of state[tag].sentRequests) {
          sent.precedesFetch = true;
        }
      })
      .addCase(responseReceived, (state, {payload: {tag, response}}) => {
        state[tag].response = response;
        state[tag].sentRequests = state[tag].sentRequests.filter(
          sent => !sent.precedesFetch,
        );
      })
      .addCase(signedOut, () => initialState)
      .addCase(accountDataCleared, () => initialState);
  },
});

export const friendCacheReducer = friendCacheSlice.reducer;
