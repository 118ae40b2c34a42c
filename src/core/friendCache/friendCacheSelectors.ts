import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {ApiTag} from '../../services/api';
import type {QueuedRequest} from '../../services/queuedRequest';
import type {RootState} from '../storeTypes';
import {selectQueuedRequests} from '../syncQueue/syncQueueSelectors';

export function selectFetchedAt(
  state: RootState,
  tag: ApiTag,
): string | undefined {
  return state.friendCache[tag].response?.fetchedAt;
}

/** Selects the writes, sent or queued, that the cached response of `tag` does not include yet. */
export function createPendingRequestsSelector(
  tag: ApiTag,
): (state: RootState) => QueuedRequest[] {
  return createSelector(
    [
      (state: RootState) => state.friendCache[tag].sentRequests,
      selectQueuedRequests,
    ],
    (sentRequests, queuedRequests) => [
      ...sentRequests.map(({request}) => request),
      ...queuedRequests.filter(request =>
        request.invalidatesTags?.includes(tag),
      ),
    ],
    // Each log changes the queue, which must not render the views of other tags.
    {memoizeOptions: {resultEqualityCheck: shallowEqual}},
  );
}

/**
 * Selects the cached response of `tag` with its pending writes applied. A
 * response can overtake a write, so `applyRequest` must accept `data` that
 * already includes `request`.
 */
export function createCachedDataSelector<Data>(
  tag: ApiTag,
  applyRequest: (data: Data, request: QueuedRequest) => Data = data => data,
): (state: RootState) => Data | undefined {
  return createSelector(
    [
      (state: RootState) => state.friendCache[tag].response?.data,
      createPendingRequestsSelector(tag),
    ],
    (data, pendingRequests) =>
      data === undefined
        ? undefined
        : pendingRequests.reduce(applyRequest, data as Data),
  );
}
