import type {Request, RequestHandler} from 'express';
import type {Knex} from 'knex';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import {hashText} from '../auth/tokens';
import {ApiError} from './ApiError';

type RateLimitName = 'address' | 'user' | 'signIn' | 'inviteCode';

/** Each limit allows `points` requests in `duration` seconds. */
export type RateLimits = Record<
  RateLimitName,
  {points: number; duration: number}
>;

export const RATE_LIMITS: RateLimits = {
  address: {points: 6000, duration: 60},
  user: {points: 600, duration: 60},
  signIn: {points: 30, duration: 60},
  inviteCode: {points: 20, duration: 600},
};

function getAddress(request: Request): string {
  return request.ip ?? '';
}

function getUserId(request: Request): string {
  return request.user.userId;
}

function limitRequests(
  limiter: RateLimiterMemory | RateLimiterPostgres,
  getKey: (request: Request) => string,
): RequestHandler {
  return async (request, response, next) => {
    try {
      // The hash keeps addresses and user ids out of the rate_limits table.
      await limiter.consume(hashText(getKey(request)));
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        const delaySeconds = Math.ceil(rejection.msBeforeNext / 1000);
        response.set('Retry-After', String(delaySeconds));
        throw new ApiError('rateLimited');
      }
      throw rejection;
    }
    next();
  };
}

/** `signIn` and `inviteCode` count across instances; the others count per instance and cost no query. */
export function createRateLimiters(
  database: Knex,
  limits: RateLimits,
): Record<RateLimitName, RequestHandler> {
  function createSharedLimiter(name: RateLimitName): RateLimiterPostgres {
    return new RateLimiterPostgres({
      ...limits[name],
      keyPrefix: name,
      storeClient: database,
      storeType: 'knex',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  return {
    address: limitRequests(new RateLimiterMemory(limits.address), getAddress),
    user: limitRequests(new RateLimiterMemory(limits.user), getUserId),
    signIn: limitRequests(createSharedLimiter('signIn'), getAddress),
    inviteCode: limitRequests(createSharedLimiter('inviteCode'), getUserId),
  };
}
