import {createAction, type Dispatch} from '@reduxjs/toolkit';
import type {ApiTag} from './api';
import type {AppServices} from './AppServices';

export interface CachedResponse {
  data: unknown;
  fetchedAt: string;
}

interface QueryLifecycle<Data> {
  dispatch: Dispatch;
  extra: unknown;
  queryFulfilled: Promise<{data: Data}>;
}

export const fetchStarted = createAction<ApiTag>('friendCache/fetchStarted');

export const responseReceived = createAction<{
  tag: ApiTag;
  response: CachedResponse;
}>('friendCache/responseReceived');

/** Persists a query's response under `tag`. Call it from `onQueryStarted`. */
export async function cacheResponse<Data>(
  tag: ApiTag,
  {dispatch, extra, queryFulfilled}: QueryLifecycle<Data>,
  transformData: (data: Data) => unknown = data => data,
): Promise<void> {
  dispatch(fetchStarted(tag));
  // A failure keeps the previous response. The query's `error` reports it.
  const result = await queryFulfilled.catch(() => null);
  if (result !== null) {
    const data = transformData(result.data);
    const fetchedAt = (extra as AppServices).clock.getLocalTime().at;
    dispatch(responseReceived({tag, response: {data, fetchedAt}}));
  }
}
