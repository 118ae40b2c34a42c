// One server instance with fake Apple services, for the failover test and the benchmark.
import {createWriteStream} from 'node:fs';
import {devNull} from 'node:os';
import {openServerContext} from '../../server/src/context';
import {createApp} from '../../server/src/createApp';
import {createLogger} from '../../server/src/createLogger';
import {startJobWorker} from '../../server/src/jobs/jobWorker';
import {
  createFakePushSender,
  fakeAppleIdentity,
  fakePurchaseVerifier,
} from './fakeServices';
import {LOCAL_APP_SETTINGS} from './localSettings';
import {serveToParentProcess} from './serveToParentProcess';

async function main(databaseUrl: string): Promise<void> {
  const server = await openServerContext(databaseUrl, {
    appleIdentity: fakeAppleIdentity,
    purchaseVerifier: fakePurchaseVerifier,
    pushSender: createFakePushSender(() => {}),
    // Logs as production does, so that the benchmark includes that cost.
    logger: createLogger('info', createWriteStream(devNull)),
    getNow: () => new Date(),
  });
  startJobWorker(server);
  await serveToParentProcess(createApp(server, LOCAL_APP_SETTINGS));
}

main(String(process.argv[2]));
