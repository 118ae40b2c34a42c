import type {FeedResponse} from '../../common/api/feed';
import {api} from './api';
import {cacheResponse} from './cacheResponse';

const feedApi = api.injectEndpoints({
  endpoints: build => ({
    getFeed: build.infiniteQuery<FeedResponse, void, string | null>({
      query: ({pageParam}) => ({
        url: '/feed',
        params: pageParam === null ? undefined : {cursor: pageParam},
      }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      providesTags: ['Feed'],
      onQueryStarted: (_argument, lifecycle) =>
        cacheResponse('Feed', lifecycle, ({pages}) => pages[0]),
    }),
  }),
});

export const {useGetFeedInfiniteQuery} = feedApi;
