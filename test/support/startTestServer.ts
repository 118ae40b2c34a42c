import {createTemporaryDatabase} from '../../dev/server/databases';
import {
  createFakePushSender,
  fakeAppleIdentity,
  fakePurchaseVerifier,
} from '../../dev/server/fakeServices';
import {
  LOCAL_APP_SETTINGS,
  LOOPBACK_HOST,
} from '../../dev/server/localSettings';
import {runAllJobs} from '../../dev/server/runAllJobs';
import {closeServerContext, openServerContext} from '../../server/src/context';
import type {ServerServices} from '../../server/src/context';
import {createApp} from '../../server/src/createApp';
import {createLogger} from '../../server/src/createLogger';
import type {RateLimits} from '../../server/src/http/rateLimiters';
import {startHttpServer} from '../../server/src/http/startHttpServer';
import type {Push} from '../../server/src/pushes/PushSender';

interface TestServerOptions extends Partial<ServerServices> {
  rateLimits?: Partial<RateLimits>;
}

export type TestServer = Awaited<ReturnType<typeof startServerInstance>>;

// Foreign keys empty the other tables.
const ROOT_TABLES = [
  'challenges',
  'users',
  'purchases',
  'sign_in_nonces',
  'rate_limits',
];

/** Starts the real app on a loopback port and an existing database. Jobs run only in `runJobs`. */
export async function startServerInstance(
  databaseUrl: string,
  {rateLimits, getNow = () => new Date(), ...services}: TestServerOptions = {},
) {
  let fixedNow: Date | null = null;
  const sentPushes: Push[] = [];
  const context = await openServerContext(databaseUrl, {
    appleIdentity: fakeAppleIdentity,
    purchaseVerifier: fakePurchaseVerifier,
    pushSender: createFakePushSender(push => sentPushes.push(push)),
    logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    getNow: () => fixedNow ?? getNow(),
    ...services,
  });
  const app = createApp(context, {
    ...LOCAL_APP_SETTINGS,
    rateLimits: {...LOCAL_APP_SETTINGS.rateLimits, ...rateLimits},
  });
  const httpServer = await startHttpServer(app, {host: LOOPBACK_HOST, port: 0});

  return {
    url: `http://${LOOPBACK_HOST}:${httpServer.port}`,
    databaseUrl,
    database: context.database,
    context,
    sentPushes,
    /** Stops the clock at `instant`, overriding `getNow` until `reset`. */
    setNow(instant: string | Date) {
      fixedNow = new Date(instant);
    },
    runJobs: () => runAllJobs(context),
    /** Makes each failed job due for its retry. */
    async skipRetryDelays() {
      await context.database('pgboss.job').update({start_after: new Date(0)});
    },
    /** Deletes all rows, jobs and recorded pushes. */
    async reset() {
      fixedNow = null;
      sentPushes.length = 0;
      for (const table of [...ROOT_TABLES, 'pgboss.job']) {
        await context.database(table).delete();
      }
    },
    async stop() {
      await httpServer.stop();
      await closeServerContext(context);
    },
  };
}

/** Starts an instance on a new database, which `stop` drops. */
export async function startTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  const database = await createTemporaryDatabase();
  const instance = await startServerInstance(database.url, options);
  return {
    ...instance,
    async stop() {
      await instance.stop();
      await database.drop();
    },
  };
}
