import type {Request, RequestHandler, Response} from 'express';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';
import {serializeError} from '../createLogger';

/** Logs one line per request, without headers, bodies or addresses. */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    customLogLevel: (_request, response) =>
      response.statusCode >= 500 ? 'error' : 'info',
    wrapSerializers: false,
    serializers: {
      req: ({method, path}: Request) => ({method, path}),
      res: ({statusCode}: Response) => ({statusCode}),
      err: serializeError,
    },
  });
}
