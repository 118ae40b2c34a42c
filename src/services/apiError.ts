import type {ApiErrorCode} from '../../common/api/errors';

export interface ApiError {
  /** `null` if no response came from the server. */
  status: number | null;
  code: ApiErrorCode | 'networkError';
  /** Written for the user. */
  message: string;
}

export const NETWORK_ERROR: ApiError = {
  status: null,
  code: 'networkError',
  message: 'Can’t reach Circlet. Check your connection and try again.',
};

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error;
}

/** Returns whether the server rejected the request itself, so that a retry would fail too. */
export function isRefusal(error: unknown): error is ApiError {
  if (!isApiError(error) || error.status === null) {
    return false;
  }
  const {status, code} = error;
  return (
    status < 500 &&
    status !== 408 &&
    code !== 'unauthorized' &&
    code !== 'rateLimited'
  );
}

/** Returns whether a retryable `error` can persist for one request while others succeed. */
export function isRequestSpecificError(error: unknown): boolean {
  return (
    isApiError(error) &&
    (error.code === 'internalError' || error.code === 'rateLimited')
  );
}

/** Returns the text to show for a caught value or an RTK Query `error`. */
export function getApiErrorMessage(error: unknown): string {
  return isApiError(error)
    ? error.message
    : 'Something went wrong. Please try again.';
}
