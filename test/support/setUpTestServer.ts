import {startTestServer, type TestServer} from './startTestServer';

/** 09:00 in Chicago, the default time of `createTestServices`. */
const DEFAULT_NOW = new Date('2027-01-04T15:00:00.000Z');

/** Runs the real server for the calling test file, and empties it before each test. */
export function setUpTestServer(options = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(
      server,
      await startTestServer({getNow: () => DEFAULT_NOW, ...options}),
    );
  });
  beforeEach(() => server.reset());
  afterAll(() => server.stop());
  return server;
}
