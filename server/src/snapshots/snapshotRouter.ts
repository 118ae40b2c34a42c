import {Router} from 'express';
import {
  putSnapshotSchema,
  sharedRingsSchema,
} from '../../../common/api/snapshots';
import type {ServerContext} from '../context';
import {validateInput, validatePathId} from '../http/validation';
import {
  deleteSnapshots,
  putSnapshot,
  replaceSharedRings,
} from './snapshotService';

export function createSnapshotRouter(server: ServerContext): Router {
  const router = Router();

  router.put('/snapshots', async (request, response) => {
    const body = validateInput(putSnapshotSchema, request.body);
    await putSnapshot(server, request.user, body);
    response.status(204).end();
  });

  router.delete('/snapshots/:ringId', async (request, response) => {
    const ringId = validatePathId(request.params.ringId);
    await deleteSnapshots(server.database, request.user.userId, ringId);
    response.status(204).end();
  });

  router.put('/shared-rings', async (request, response) => {
    const {ringIds, recordedAt} = validateInput(
      sharedRingsSchema,
      request.body,
    );
    await server.database.transaction(transaction =>
      replaceSharedRings(
        transaction,
        request.user.userId,
        ringIds,
        new Date(recordedAt),
      ),
    );
    response.status(204).end();
  });

  return router;
}
