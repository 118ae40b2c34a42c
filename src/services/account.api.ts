import type {
  NonceResponse,
  SignInRequest,
  SignInResponse,
} from '../../common/api/auth';
import {api} from './api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    createNonce: build.mutation<NonceResponse, void>({
      query: () => ({method: 'POST', url: '/auth/nonce'}),
    }),
    createAuthSession: build.mutation<SignInResponse, SignInRequest>({
      query: body => ({method: 'POST', url: '/auth/apple', body}),
    }),
    deleteAuthSession: build.mutation<null, void>({
      query: () => ({method: 'POST', url: '/auth/sign-out'}),
    }),
    deleteAccount: build.mutation<null, void>({
      query: () => ({method: 'DELETE', url: '/account'}),
    }),
  }),
});
