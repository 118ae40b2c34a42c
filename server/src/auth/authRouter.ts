import {Router} from 'express';
import type {RequestHandler} from 'express';
import {signInSchema} from '../../../common/api/auth';
import type {NonceResponse} from '../../../common/api/auth';
import type {ServerContext} from '../context';
import {validateInput} from '../http/validation';
import {requireAuthSession} from './requireAuthSession';
import {issueNonce, signIn, signOut} from './authService';

export function createAuthRouter(
  server: ServerContext,
  limitSignIns: RequestHandler,
): Router {
  const router = Router();

  router.post('/auth/nonce', limitSignIns, async (_request, response) => {
    const nonce = await issueNonce(server);
    response.json({nonce} satisfies NonceResponse);
  });

  router.post('/auth/apple', limitSignIns, async (request, response) => {
    const body = validateInput(signInSchema, request.body);
    response.json(await signIn(server, body));
  });

  router.post(
    '/auth/sign-out',
    requireAuthSession(server),
    async (request, response) => {
      await signOut(server, request.user.userId, request.authTokenHash);
      response.status(204).end();
    },
  );

  return router;
}
