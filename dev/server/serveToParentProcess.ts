import type {RequestListener} from 'node:http';
import {startHttpServer} from '../../server/src/http/startHttpServer';
import {LOOPBACK_HOST} from './localSettings';

/** The child's side of `forkServerProcess`. The process ends with its parent. */
export async function serveToParentProcess(
  app: RequestListener,
): Promise<void> {
  process.on('disconnect', () => process.exit());
  const {port} = await startHttpServer(app, {host: LOOPBACK_HOST, port: 0});
  process.send?.(`http://${LOOPBACK_HOST}:${port}`);
}
