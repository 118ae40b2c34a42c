import {Router} from 'express';
import {deviceTokenSchema} from '../../../common/api/deviceTokens';
import type {ServerContext} from '../context';
import {validateInput} from '../http/validation';
import {registerDeviceToken} from './registerDeviceToken';

export function createDeviceTokenRouter(server: ServerContext): Router {
  const router = Router();

  router.put('/device-tokens', async (request, response) => {
    const body = validateInput(deviceTokenSchema, request.body);
    await registerDeviceToken(server, request.authTokenHash, body);
    response.status(204).end();
  });

  return router;
}
