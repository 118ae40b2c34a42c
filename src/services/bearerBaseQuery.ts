import {createAction} from '@reduxjs/toolkit';
import {fetchBaseQuery} from '@reduxjs/toolkit/query';
import type {
  BaseQueryFn,
  FetchArgs,
  FetchBaseQueryError,
} from '@reduxjs/toolkit/query';
import type {ApiErrorBody} from '../../common/api/errors';
import {NETWORK_ERROR, type ApiError} from './apiError';
import type {AppServices} from './AppServices';

const REQUEST_TIMEOUT_MS = 15_000;

/** The server answered 401 to the token that is currently stored. */
export const tokenRefused = createAction('account/tokenRefused');

/** The server sends an empty body only with 204. An empty 200 came from a proxy or a captive portal. */
function isSuccessResponse(response: Response, body: unknown): boolean {
  return response.status === 204 || (response.ok && body !== null);
}

function convertToApiError({status, data}: FetchBaseQueryError): ApiError {
  const {code, message} = (data ?? {}) as Partial<ApiErrorBody>;
  // A response without an ApiErrorBody came from a proxy or a captive portal.
  return typeof status === 'number' && typeof code === 'string' && message
    ? {status, code, message}
    : NETWORK_ERROR;
}

export const bearerBaseQuery: BaseQueryFn<
  string | FetchArgs,
  unknown,
  ApiError
> = async (request, queryApi, extraOptions) => {
  const {apiUrl, network, tokenStore} = queryApi.extra as AppServices;
  const token = await tokenStore.getToken();
  const sendRequest = fetchBaseQuery({
    baseUrl: apiUrl,
    fetchFn: network.fetch,
    headers: token === null ? {} : {authorization: `Bearer ${token}`},
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: isSuccessResponse,
  });

  const result = await sendRequest(request, queryApi, extraOptions);
  if (result.error === undefined) {
    return {data: result.data};
  }

  const error = convertToApiError(result.error);
  // A sign-in may have replaced the token while the request was in flight.
  if (
    error.code === 'unauthorized' &&
    token === (await tokenStore.getToken())
  ) {
    queryApi.dispatch(tokenRefused());
  }
  return {error};
};
