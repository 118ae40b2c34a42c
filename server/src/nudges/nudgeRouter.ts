import {Router} from 'express';
import {sendNudgeSchema} from '../../../common/api/nudges';
import type {ServerContext} from '../context';
import {validateInput} from '../http/validation';
import {sendNudge} from './sendNudge';

export function createNudgeRouter(server: ServerContext): Router {
  const router = Router();

  router.post('/nudges', async (request, response) => {
    const body = validateInput(sendNudgeSchema, request.body);
    await sendNudge(server, request.user, body);
    response.status(204).end();
  });

  return router;
}
