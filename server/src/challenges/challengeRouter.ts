import {Router} from 'express';
import {
  acceptChallengeSchema,
  createChallengeSchema,
} from '../../../common/api/challenges';
import {uploadScoresSchema} from '../../../common/api/scores';
import {runInTransaction} from '../context';
import type {ServerContext} from '../context';
import {validateInput, validatePathId} from '../http/validation';
import {acceptChallenge} from './acceptChallenge';
import {createChallenge} from './createChallenge';
import {leaveChallenge} from './leaveChallenge';
import {getChallenge, listChallenges} from './readChallenges';
import {stopRecurrence} from './stopRecurrence';
import {uploadScores} from './uploadScores';

export function createChallengeRouter(server: ServerContext): Router {
  const router = Router();

  router.get('/challenges', async (request, response) => {
    response.json(await listChallenges(server, request.user.userId));
  });

  router.post('/challenges', async (request, response) => {
    const body = validateInput(createChallengeSchema, request.body);
    await createChallenge(server, request.user, body);
    const challenge = await getChallenge(server, request.user.userId, body.id);
    response.status(201).json(challenge);
  });

  router.get('/challenges/:id', async (request, response) => {
    const id = validatePathId(request.params.id);
    response.json(await getChallenge(server, request.user.userId, id));
  });

  router.post('/challenges/:id/accept', async (request, response) => {
    const id = validatePathId(request.params.id);
    const body = validateInput(acceptChallengeSchema, request.body);
    await acceptChallenge(server, request.user, id, body);
    response.json(await getChallenge(server, request.user.userId, id));
  });

  router.post('/challenges/:id/leave', async (request, response) => {
    const id = validatePathId(request.params.id);
    await runInTransaction(server, context =>
      leaveChallenge(context, request.user.userId, id),
    );
    response.status(204).end();
  });

  router.post('/challenges/:id/stop-recurrence', async (request, response) => {
    const id = validatePathId(request.params.id);
    await runInTransaction(server, context =>
      stopRecurrence(context, request.user.userId, id),
    );
    response.json(await getChallenge(server, request.user.userId, id));
  });

  router.post('/scores', async (request, response) => {
    const body = validateInput(uploadScoresSchema, request.body);
    await uploadScores(server, request.user, body);
    response.status(204).end();
  });

  return router;
}
