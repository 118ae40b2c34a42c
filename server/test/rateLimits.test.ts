import {createApiClient} from '../../test/support/createApiClient';
import {signInTestUser} from '../../test/support/signInTestUser';
import {startServerInstance} from '../../test/support/startTestServer';
import {buildRefusal} from './support/requests';
import {setUpRouteTests} from './support/setUpRouteTests';

const RATE_LIMITED = buildRefusal(429, 'rateLimited');

const server = setUpRouteTests();
const limitedInstances = [];

let alice;

beforeEach(async () => {
  alice = await signInTestUser(server, 'Alice');
  await server.database('rate_limits').delete();
});

afterEach(() =>
  Promise.all(limitedInstances.splice(0).map(instance => instance.stop())),
);

/** Starts an instance whose limit `name` allows one request an hour. */
async function startLimitedInstance(name) {
  const instance = await startServerInstance(server.databaseUrl, {
    getNow: server.context.getNow,
    rateLimits: {[name]: {points: 1, duration: 3600}},
  });
  limitedInstances.push(instance);
  return instance;
}

it.each([
  ['signIn', '/auth/nonce', undefined],
  ['signIn', '/auth/apple', {}],
  ['inviteCode', '/friends/request', {id: 'request', inviteCode: 'AAAAAAAA'}],
])('counts the %s limit on %s across instances', async (name, path, body) => {
  const firstClient = createApiClient(
    await startLimitedInstance(name),
    alice.token,
  );
  const secondClient = createApiClient(
    await startLimitedInstance(name),
    alice.token,
  );

  expect(await firstClient.post(path, body)).not.toEqual(RATE_LIMITED);
  expect(await secondClient.post(path, body)).toEqual(RATE_LIMITED);
});

it('limits each user separately', async () => {
  const bob = await signInTestUser(server, 'Bob');
  const instance = await startLimitedInstance('user');
  await createApiClient(instance, alice.token).get('/profile');

  expect(await createApiClient(instance, alice.token).get('/feed')).toEqual(
    RATE_LIMITED,
  );
  expect((await createApiClient(instance, bob.token).get('/feed')).status).toBe(
    200,
  );
});

describe('over the address limit', () => {
  let url;

  beforeEach(async () => {
    url = `${(await startLimitedInstance('address')).url}/health`;
    await fetch(url);
  });

  it('says when to retry', async () => {
    const response = await fetch(url);

    expect(response.headers.get('Retry-After')).toMatch(/^\d+$/);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const response = await fetch(url, {
      headers: {'X-Forwarded-For': '192.0.2.1'},
    });

    expect(response.status).toBe(429);
  });
});
