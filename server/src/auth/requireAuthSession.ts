import type {RequestHandler} from 'express';
import type {Profile} from '../../../common/api/profile';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {resumeAuthSession} from './authSessions';
import {hashText} from './tokens';

declare module 'express-serve-static-core' {
  interface Request {
    /** Set by `requireAuthSession`. */
    user: Profile;
    /** Set by `requireAuthSession`. */
    authTokenHash: string;
  }
}

export function requireAuthSession(server: ServerContext): RequestHandler {
  return async (request, _response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) {
      throw new ApiError('unauthorized');
    }
    request.authTokenHash = hashText(token);
    const user = await resumeAuthSession(server, request.authTokenHash);
    if (!user) {
      throw new ApiError('unauthorized');
    }
    request.user = user;
    next();
  };
}
