import {Router} from 'express';
import {
  proTransactionSchema,
  updateProfileSchema,
} from '../../../common/api/profile';
import type {ServerContext} from '../context';
import {validateInput} from '../http/validation';
import {claimPurchase} from '../purchases/purchaseService';
import {deleteAccount, updateProfile} from './accountService';

export function createAccountRouter(server: ServerContext): Router {
  const router = Router();

  router.get('/profile', (request, response) => {
    response.json(request.user);
  });

  router.patch('/profile', async (request, response) => {
    const body = validateInput(updateProfileSchema, request.body);
    response.json(await updateProfile(server, request.user, body));
  });

  router.put('/profile/pro', async (request, response) => {
    const body = validateInput(proTransactionSchema, request.body);
    response.json(await claimPurchase(server, request.user, body));
  });

  router.delete('/account', async (request, response) => {
    await deleteAccount(server, request.user.userId);
    response.status(204).end();
  });

  return router;
}
