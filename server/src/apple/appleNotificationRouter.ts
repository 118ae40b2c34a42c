import {Router} from 'express';
import {buildObjectSchema, stringSchema} from '../../../common/api/fields';
import {applyAppleAccountEvent} from '../accounts/accountService';
import type {ServerContext} from '../context';
import {validateInput} from '../http/validation';
import {applyPurchaseNotification} from '../purchases/purchaseService';

const accountNotificationSchema = buildObjectSchema({
  payload: stringSchema.required(),
});

const purchaseNotificationSchema = buildObjectSchema({
  signedPayload: stringSchema.required(),
});

/** Apple calls these routes. Its signature authenticates each request. */
export function createAppleNotificationRouter(server: ServerContext): Router {
  const router = Router();

  router.post('/apple/account-notifications', async (request, response) => {
    const body = validateInput(accountNotificationSchema, request.body);
    const event = await server.appleIdentity.verifyNotification(body.payload);
    if (event) {
      await applyAppleAccountEvent(server, event);
    }
    response.status(200).end();
  });

  router.post('/apple/purchase-notifications', async (request, response) => {
    const body = validateInput(purchaseNotificationSchema, request.body);
    const notification = await server.purchaseVerifier.verifyNotification(
      body.signedPayload,
    );
    if (notification) {
      await applyPurchaseNotification(server, notification);
    }
    response.status(200).end();
  });

  return router;
}
