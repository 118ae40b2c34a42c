import {createApi} from '@reduxjs/toolkit/query/react';
import {bearerBaseQuery} from './bearerBaseQuery';

export const API_TAGS = ['Friends', 'Feed', 'Challenges'] as const;

export type ApiTag = (typeof API_TAGS)[number];

/** Each `<resource>.api.ts` injects its own endpoints. */
export const api = createApi({
  baseQuery: bearerBaseQuery,
  tagTypes: API_TAGS,
  // The default would delay a refetch until the whole sync queue has been sent.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
