import {Router} from 'express';
import type {RequestHandler} from 'express';
import {
  addFriendSchema,
  reportUserSchema,
  respondToFriendSchema,
} from '../../../common/api/friends';
import type {ServerContext} from '../context';
import {validateInput, validatePathId} from '../http/validation';
import {blockUser, removeFriend, reportUser} from './friendModeration';
import {getFriend, listFriends} from './friendQueries';
import {addFriend, respondToFriendRequest} from './friendRequests';

export function createFriendRouter(
  server: ServerContext,
  limitInviteCodes: RequestHandler,
): Router {
  const router = Router();

  router.get('/friends', async (request, response) => {
    response.json(await listFriends(server, request.user));
  });

  router.post(
    '/friends/request',
    limitInviteCodes,
    async (request, response) => {
      const body = validateInput(addFriendSchema, request.body);
      response.json(await addFriend(server, request.user, body));
    },
  );

  router.post('/friends/respond', async (request, response) => {
    const body = validateInput(respondToFriendSchema, request.body);
    await respondToFriendRequest(server, request.user, body);
    response.status(204).end();
  });

  router.get('/friends/:userId/snapshots', async (request, response) => {
    const friendId = validatePathId(request.params.userId);
    response.json(await getFriend(server, request.user, friendId));
  });

  router.delete('/friends/:userId', async (request, response) => {
    const friendId = validatePathId(request.params.userId);
    await removeFriend(server, request.user.userId, friendId);
    response.status(204).end();
  });

  router.post('/friends/:userId/block', async (request, response) => {
    const blockedId = validatePathId(request.params.userId);
    await blockUser(server, request.user.userId, blockedId);
    response.status(204).end();
  });

  router.post('/friends/:userId/report', async (request, response) => {
    const reportedId = validatePathId(request.params.userId);
    const body = validateInput(reportUserSchema, request.body);
    await reportUser(server, request.user.userId, reportedId, body);
    response.status(204).end();
  });

  return router;
}
