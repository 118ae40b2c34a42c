import type {Request, RequestHandler, Response} from 'express';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';
import {serializeError} from '../createLogger';

const PATH_USER_ID_PATTERN = /(?<=^\/friends\/)[0-9a-f-]{36}/;

/** Logs one line per request, without headers, bodies, addresses or user ids. */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    customLogLevel: (_request, response) =>
      response.statusCode >= 500 ? 'error' : 'info',
    wrapSerializers: false,
    serializers: {
      req: ({method, path}: Request) => ({
        method,
        path: path.replace(PATH_USER_ID_PATTERN, ':userId'),
      }),
      res: ({statusCode}: Response) => ({statusCode}),
      err: serializeError,
    },
  });
}
