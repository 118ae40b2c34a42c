import type {NextFunction, Request, Response} from 'express';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Answers CORS for pages served from this machine, and refuses every other page. */
export function allowPreviewOrigin(
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  // A same-origin GET has no Origin header; its Host header names the page's origin.
  const origin = request.get('Origin') ?? `http://${request.host}`;
  if (!LOOPBACK_ORIGIN_PATTERN.test(origin)) {
    response.status(403).end();
    return;
  }
  response.set({
    'Access-Control-Allow-Origin': origin,
    'Access-Control-Allow-Methods': 'GET, POST, PUT, PATCH, DELETE',
    'Access-Control-Allow-Headers': 'Authorization, Content-Type',
    'Access-Control-Expose-Headers': 'Retry-After',
    Vary: 'Origin',
  });
  if (request.method === 'OPTIONS') {
    response.status(204).end();
    return;
  }
  next();
}
