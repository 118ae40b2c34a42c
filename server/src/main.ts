import {once} from 'node:events';
import {ApnsClient, Host} from 'apns2';
import {createApnsSender} from './apple/createApnsSender';
import {
  APPLE_ID_URL,
  createAppleIdentityClient,
} from './apple/createAppleIdentityClient';
import {createPurchaseVerifier} from './apple/createPurchaseVerifier';
import {closeServerContext, openServerContext} from './context';
import type {ServerServices} from './context';
import {createApp} from './createApp';
import {createLogger} from './createLogger';
import {RATE_LIMITS} from './http/rateLimiters';
import {startHttpServer} from './http/startHttpServer';
import {startJobWorker} from './jobs/jobWorker';
import {loadConfig} from './loadConfig';
import type {Config} from './loadConfig';

function createApnsClient(config: Config, host: Host): ApnsClient {
  return new ApnsClient({
    host,
    team: config.APPLE_TEAM_ID,
    keyId: config.APNS_KEY_ID,
    signingKey: config.apnsKey.export({type: 'pkcs8', format: 'pem'}),
    defaultTopic: config.APPLE_BUNDLE_ID,
  });
}

function createServices(config: Config): ServerServices {
  return {
    appleIdentity: createAppleIdentityClient({
      baseUrl: APPLE_ID_URL,
      bundleId: config.APPLE_BUNDLE_ID,
      teamId: config.APPLE_TEAM_ID,
      keyId: config.APPLE_SIGN_IN_KEY_ID,
      privateKey: config.appleSignInKey,
    }),
    purchaseVerifier: createPurchaseVerifier({
      rootCertificate: config.appleRootCertificate.raw,
      enableOnlineChecks: true,
      bundleId: config.APPLE_BUNDLE_ID,
      appAppleId: config.APPLE_APP_ID,
      productId: config.APPLE_PRO_PRODUCT_ID,
    }),
    pushSender: createApnsSender({
      production: createApnsClient(config, Host.production),
      sandbox: createApnsClient(config, Host.development),
    }),
    logger: createLogger(config.LOG_LEVEL),
    getNow: () => new Date(),
  };
}

async function main(): Promise<void> {
  const config = loadConfig(process.env);
  const server = await openServerContext(
    config.DATABASE_URL,
    createServices(config),
  );
  const app = createApp(server, {
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    supportEmail: config.SUPPORT_EMAIL,
    rateLimits: RATE_LIMITS,
  });
  const httpServer = await startHttpServer(app, {
    host: config.HOST,
    port: config.PORT,
  });
  const jobWorker = startJobWorker(server);
  server.logger.info({port: httpServer.port}, 'server started');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await Promise.all([httpServer.stop(), jobWorker.stop()]);
  await closeServerContext(server);
  server.logger.info('server stopped');
}

// The explicit exit ends the idle APNs connections.
main().then(
  () => process.exit(0),
  error => {
    createLogger('fatal').fatal({err: error}, 'server failed');
    process.exit(1);
  },
);
