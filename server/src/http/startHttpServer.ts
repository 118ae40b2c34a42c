import {once} from 'node:events';
import {createServer} from 'node:http';
import type {RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';

const SHUTDOWN_TIMEOUT_MS = 10_000;
// Longer than the 60-second idle timeout of common load balancers, which reuse connections.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

interface HttpServer {
  port: number;
  /** Stops accepting connections and waits for the requests in progress. */
  stop(): Promise<void>;
}

export async function startHttpServer(
  app: RequestListener,
  address: {host: string; port: number},
): Promise<HttpServer> {
  const server = createServer({keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS}, app);
  // `close` ends only the connections that are idle when it is called.
  server.on('request', (_request, response) => {
    response.on('close', () => {
      if (!server.listening) {
        server.closeIdleConnections();
      }
    });
  });
  await once(server.listen(address), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const timer = setTimeout(
        () => server.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MS,
      );
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
