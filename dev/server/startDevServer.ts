import express from 'express';
import {buildObjectSchema, numberSchema} from '../../common/api/fields';
import {closeServerContext, openServerContext} from '../../server/src/context';
import {createApp} from '../../server/src/createApp';
import {createLogger} from '../../server/src/createLogger';
import {handleError} from '../../server/src/http/handleError';
import {startHttpServer} from '../../server/src/http/startHttpServer';
import {validateInput} from '../../server/src/http/validation';
import {startJobWorker} from '../../server/src/jobs/jobWorker';
import type {Push} from '../../server/src/pushes/PushSender';
import {DAY_MS} from '../../server/src/time';
import {allowPreviewOrigin} from './allowPreviewOrigin';
import {
  createFakePushSender,
  fakeAppleIdentity,
  fakePurchaseVerifier,
} from './fakeServices';
import {LOCAL_APP_SETTINGS, LOOPBACK_HOST} from './localSettings';
import {runAllJobs} from './runAllJobs';
import {uploadSampleActivity} from './sampleActivity';
import {seedSampleAccounts} from './seedSampleAccounts';

const MAX_CLOCK_OFFSET_MS = 3650 * DAY_MS;

const clockSchema = buildObjectSchema({
  offsetMs: numberSchema
    .required()
    .min(-MAX_CLOCK_OFFSET_MS)
    .max(MAX_CLOCK_OFFSET_MS),
});

interface DevServer {
  url: string;
  stop(): Promise<void>;
}

/** Starts the real app on loopback, with fake Apple services, sample accounts and the /dev routes. */
export async function startDevServer(
  databaseUrl: string,
  port: number,
): Promise<DevServer> {
  let offsetMs = 0;
  let unreadPushes: Push[] = [];
  const server = await openServerContext(databaseUrl, {
    appleIdentity: fakeAppleIdentity,
    purchaseVerifier: fakePurchaseVerifier,
    pushSender: createFakePushSender(push => unreadPushes.push(push)),
    logger: createLogger('warn'),
    getNow: () => new Date(Date.now() + offsetMs),
  });
  await seedSampleAccounts(server);
  await uploadSampleActivity(server);

  const app = express();
  app.use(allowPreviewOrigin);
  app.get('/dev/clock', (_request, response) => {
    response.json({offsetMs});
  });
  app.put('/dev/clock', express.json(), async (request, response) => {
    offsetMs = validateInput(clockSchema, request.body).offsetMs;
    await runAllJobs(server);
    await uploadSampleActivity(server);
    response.json({offsetMs});
  });
  app.get('/dev/pushes/:deviceToken', (request, response) => {
    const {deviceToken} = request.params;
    const pushes = unreadPushes.filter(
      push => push.deviceToken === deviceToken,
    );
    unreadPushes = unreadPushes.filter(push => !pushes.includes(push));
    response.set('Cache-Control', 'no-store').json({pushes});
  });
  app.use(createApp(server, LOCAL_APP_SETTINGS));
  app.use(handleError);

  const httpServer = await startHttpServer(app, {host: LOOPBACK_HOST, port});
  const jobWorker = startJobWorker(server);
  return {
    url: `http://${LOOPBACK_HOST}:${httpServer.port}`,
    async stop() {
      await Promise.all([httpServer.stop(), jobWorker.stop()]);
      await closeServerContext(server);
    },
  };
}
