import {once} from 'node:events';
import {createServer} from 'node:net';
import {LOCAL_APP_SETTINGS} from '../../dev/server/localSettings';
import {createApiClient} from '../../test/support/createApiClient';
import {createApp} from '../src/createApp';
import {createLogger} from '../src/createLogger';
import {connectDatabase} from '../src/database';
import {startHttpServer} from '../src/http/startHttpServer';
import {buildRefusal, buildSnapshot} from './support/requests';

const LOOPBACK_ADDRESS = {host: '127.0.0.1', port: 0};

const resettingServer = createServer(socket => socket.resetAndDestroy());

let database;
let httpServer;

beforeAll(async () => {
  await once(resettingServer.listen(LOOPBACK_ADDRESS), 'listening');
  const logger = createLogger('silent');
  database = connectDatabase(
    `postgres://127.0.0.1:${resettingServer.address().port}/circlet`,
    logger,
  );
  const app = createApp(
    {database, logger, getNow: () => new Date()},
    LOCAL_APP_SETTINGS,
  );
  httpServer = await startHttpServer(app, LOOPBACK_ADDRESS);
});

afterAll(async () => {
  await httpServer.stop();
  await database.destroy();
  resettingServer.close();
});

// A 4xx would make the app drop the write or sign the user out.
it.each([
  ['GET', '/health', undefined],
  ['POST', '/auth/nonce', undefined],
  ['PUT', '/snapshots', buildSnapshot()],
])(
  'answers %s %s with 503 while the database is down',
  async (method, path, body) => {
    const client = createApiClient(
      {url: `http://127.0.0.1:${httpServer.port}`},
      'token',
    );

    expect(await client.sendRequest(method, path, body)).toEqual(
      buildRefusal(503, 'serviceUnavailable'),
    );
  },
);
