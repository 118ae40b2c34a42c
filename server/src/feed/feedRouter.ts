import {Router} from 'express';
import {feedQuerySchema} from '../../../common/api/feed';
import type {ServerContext} from '../context';
import {validateInput} from '../http/validation';
import {getFeedPage} from './getFeedPage';

export function createFeedRouter({database}: ServerContext): Router {
  const router = Router();

  router.get('/feed', async (request, response) => {
    const {cursor} = validateInput(feedQuerySchema, request.query);
    response.json(await getFeedPage(database, request.user.userId, cursor));
  });

  return router;
}
