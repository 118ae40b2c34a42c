import {createApiClient} from '../../test/support/createApiClient';
import {signInTestUser} from '../../test/support/signInTestUser';
import {DAY_MS} from '../../server/src/time';
import {createTemporaryDatabase} from './databases';
import {startDevServer} from './startDevServer';

let database;
let server;
let maya;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  server = await startDevServer(database.url, 0);
  maya = await signInTestUser(server, 'Maya');
});

afterEach(async () => {
  await server.stop();
  await database.drop();
});

async function getSampleChallenge(metric) {
  const {challenges} = (await maya.get('/challenges')).body;
  return challenges.find(challenge => challenge.metric === metric);
}

it('keeps the sample accounts across a restart', async () => {
  await server.stop();
  server = await startDevServer(database.url, 0);

  const {friends} = (await createApiClient(server, maya.token).get('/friends'))
    .body;

  expect(friends.map(friend => friend.rings.length)).toEqual([3, 3, 3]);
});

it('advances the seasons with its clock', async () => {
  await maya.put('/dev/clock', {offsetMs: 7 * DAY_MS});

  expect(await getSampleChallenge('Pushups')).toMatchObject({
    status: 'active',
    season: 3,
  });
});

it('returns each push once', async () => {
  await maya.put('/device-tokens', {token: 'aa', environment: 'sandbox'});
  await maya.put('/dev/clock', {offsetMs: 7 * DAY_MS});
  const resultPush = expect.objectContaining({title: 'Pushups challenge'});

  expect((await maya.get('/dev/pushes/aa')).body.pushes).toContainEqual(
    resultPush,
  );
  expect((await maya.get('/dev/pushes/aa')).body.pushes).not.toContainEqual(
    resultPush,
  );
});

it.each([
  ['http://localhost:8081', 200],
  ['https://example.com', 403],
])('answers a page from %s with %i', async (origin, expectedStatus) => {
  const response = await fetch(`${server.url}/dev/clock`, {
    headers: {Origin: origin},
  });

  expect(response.status).toBe(expectedStatus);
});
