import {api} from './api';
import type {QueuedRequest} from './queuedRequest';

export const syncQueueApi = api.injectEndpoints({
  endpoints: build => ({
    sendQueuedRequest: build.mutation<unknown, QueuedRequest>({
      query: ({method, url, body}) => ({method, url, body}),
    }),
  }),
});
