import {fork} from 'node:child_process';
import {once} from 'node:events';

interface ServerProcess {
  url: string;
  /** Ends the process without a graceful shutdown. */
  kill(): Promise<void>;
}

/** Runs `entryPath` with `databaseUrl` as its argument. The entry point sends its URL as a message. */
export async function forkServerProcess(
  databaseUrl: string,
  entryPath = require.resolve('./instanceMain'),
): Promise<ServerProcess> {
  const child = fork(entryPath, [databaseUrl], {execArgv: ['--import', 'tsx']});
  const exitEvent = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exitEvent]);
  if (typeof url !== 'string') {
    throw new Error(`${entryPath} exited with code ${child.exitCode}`);
  }
  return {
    url,
    async kill() {
      child.kill('SIGKILL');
      await exitEvent;
    },
  };
}
