import express from 'express';
import type {Express} from 'express';
import helmet from 'helmet';
import {createAccountRouter} from './accounts/accountRouter';
import {createAppleNotificationRouter} from './apple/appleNotificationRouter';
import {requireAuthSession} from './auth/requireAuthSession';
import {createAuthRouter} from './auth/authRouter';
import {createChallengeRouter} from './challenges/challengeRouter';
import type {ServerContext} from './context';
import {createFeedRouter} from './feed/feedRouter';
import {createFriendRouter} from './friends/friendRouter';
import {ApiError} from './http/ApiError';
import {handleError} from './http/handleError';
import {logRequests} from './http/logRequests';
import {createRateLimiters} from './http/rateLimiters';
import type {RateLimits} from './http/rateLimiters';
import {createNudgeRouter} from './nudges/nudgeRouter';
import {createPageRouter} from './pages/pageRouter';
import {createDeviceTokenRouter} from './pushes/deviceTokenRouter';
import {createSnapshotRouter} from './snapshots/snapshotRouter';

export interface AppSettings {
  /** How many reverse proxies append to `X-Forwarded-For`. */
  trustedProxyCount: number;
  supportEmail: string;
  rateLimits: RateLimits;
}

const MAX_BODY_BYTES = 100_000;

export function createApp(
  server: ServerContext,
  settings: AppSettings,
): Express {
  const limiters = createRateLimiters(server.database, settings.rateLimits);
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  app.disable('etag');

  app.use(logRequests(server.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(limiters.address);
  app.use(express.json({limit: MAX_BODY_BYTES}));

  app.get('/health', async (_request, response) => {
    await server.database.raw('select 1');
    response.json({status: 'ok'});
  });
  app.use(createPageRouter(settings.supportEmail));
  app.use(createAppleNotificationRouter(server));
  app.use(createAuthRouter(server, limiters.signIn));

  app.use(requireAuthSession(server), limiters.user);
  app.use(createSnapshotRouter(server));
  app.use(createChallengeRouter(server));
  app.use(createFriendRouter(server, limiters.inviteCode));
  app.use(createFeedRouter(server));
  app.use(createNudgeRouter(server));
  app.use(createAccountRouter(server));
  app.use(createDeviceTokenRouter(server));

  app.use(() => {
    throw new ApiError('routeNotFound');
  });
  app.use(handleError);
  return app;
}
