import {startTestServer} from '../../../test/support/startTestServer';
import type {TestServer} from '../../../test/support/startTestServer';

export const TODAY = '2027-03-01';
export const NOW = '2027-03-01T12:00:00.000Z';

/** Registers the hooks that give each test of a file an empty server, with its clock at `NOW`. */
export function setUpTestServer(
  options?: Parameters<typeof startTestServer>[0],
) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  beforeEach(async () => {
    await server.reset();
    server.setNow(NOW);
  });
  afterAll(() => server.stop());
  return server;
}
