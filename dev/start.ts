import {fork} from 'node:child_process';
import path from 'node:path';
import {getErrorMessage} from '../common/getErrorMessage';
import {startPreviewServer} from './preview/startPreviewServer';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);

async function startDevelopment(): Promise<void> {
  // The child inherits the tsx loader. If it exits, the app runs offline.
  const apiServer = fork(path.join(__dirname, 'server.ts'));
  process.on('exit', () => apiServer.kill());
  process.on('SIGINT', () => process.exit());
  process.on('SIGTERM', () => process.exit());

  const {url} = await startPreviewServer(PREVIEW_PORT);
  console.log(`Circlet preview: ${url} (the first load takes about a minute)`);
}

startDevelopment().catch(error => {
  console.error(`The preview failed to start: ${getErrorMessage(error)}`);
  process.exit(1);
});
