import {Router} from 'express';
import {renderPrivacyPage} from './renderPrivacyPage';
import {renderSupportPage} from './renderSupportPage';

/** `supportEmail` needs no escaping: `loadConfig` admits no character that HTML interprets. */
export function createPageRouter(supportEmail: string): Router {
  const router = Router();

  router.get('/privacy', (_request, response) => {
    response.send(renderPrivacyPage(supportEmail));
  });

  router.get('/support', (_request, response) => {
    response.send(renderSupportPage(supportEmail));
  });

  return router;
}
