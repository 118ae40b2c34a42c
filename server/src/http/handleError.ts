import type {NextFunction, Request, Response} from 'express';
import {ValidationError} from 'yup';
import type {ApiErrorBody} from '../../../common/api/errors';
import {ApiError} from './ApiError';

interface ThrownError extends Error {
  /** Set by Express and its body parser. */
  status?: number;
  /** A SQLSTATE or a Node.js error code. */
  code?: string;
}

const TRANSIENT_CODE_PREFIXES = [
  '08', // Connection exception
  '23503', // A referenced row was deleted concurrently
  '40', // Deadlock or serialization failure
  '53', // Insufficient resources
  '57', // Shutdown or terminated connection
  'ECONN',
  'EPIPE',
];

function isTransientError({name, code}: ThrownError): boolean {
  return (
    name === 'KnexTimeoutError' ||
    TRANSIENT_CODE_PREFIXES.some(prefix => String(code).startsWith(prefix))
  );
}

function convertToApiError(error: ThrownError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ValidationError) {
    return new ApiError('invalidRequest', error.message);
  }
  if (error.status === 413) {
    return new ApiError('payloadTooLarge');
  }
  if (error.status === 400 || error.status === 415) {
    return new ApiError('invalidRequest');
  }
  return new ApiError(
    isTransientError(error) ? 'serviceUnavailable' : 'internalError',
  );
}

export function handleError(
  error: ThrownError,
  _request: Request,
  response: Response<ApiErrorBody>,
  // Express recognizes an error handler by its four parameters.
  _next: NextFunction,
): void {
  const {status, code, message} = convertToApiError(error);
  if (status >= 500) {
    // pino-http adds this to the request's log line.
    response.err = error;
  }
  response.status(status).json({code, message});
}
