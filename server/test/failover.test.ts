import {setTimeout as sleep} from 'node:timers/promises';
import {getDayInTimeZone} from '../../common/day';
import {createTemporaryDatabase} from '../../dev/server/databases';
import {forkServerProcess} from '../../dev/server/forkServerProcess';
import {createApiClient} from '../../test/support/createApiClient';
import {signInTestUser} from '../../test/support/signInTestUser';
import {terminateConnections} from '../../test/support/terminateConnections';
import {createLogger} from '../src/createLogger';
import {connectDatabase} from '../src/database';
import {addFriends, buildSnapshot, registerDevice} from './support/requests';

const CLIENT_COUNT = 8;
const WRITES_PER_CLIENT = 40;
const WRITE_COUNT = CLIENT_COUNT * WRITES_PER_CLIENT;
const MAX_ATTEMPT_COUNT = 50;
const RETRY_DELAY_MS = 20;

let temporaryDatabase;
let database;
let instances;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = connectDatabase(temporaryDatabase.url, createLogger('silent'));
  instances = await Promise.all([
    forkServerProcess(temporaryDatabase.url),
    forkServerProcess(temporaryDatabase.url),
  ]);
});

afterAll(async () => {
  await Promise.all(instances.map(instance => instance.kill()));
  await database.destroy();
  await temporaryDatabase.drop();
});

/** Retries as the sync queue does, alternating between the instances as a load balancer would. */
async function putUntilAcknowledged(user, snapshot) {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const instance = instances[(user.index + attempt) % instances.length];
    const response = await createApiClient(instance, user.token)
      .put('/snapshots', snapshot)
      .catch(() => null);
    if (response && response.status < 500) {
      return response.status;
    }
    await sleep(RETRY_DELAY_MS);
  }
  throw new Error(`no acknowledgement in ${MAX_ATTEMPT_COUNT} attempts`);
}

it('keeps each acknowledged write exactly once while an instance is killed and connections drop', async () => {
  const viewer = await signInTestUser(instances[0], 'Viewer', {pro: true});
  const users = await addFriends(instances[0], viewer, CLIENT_COUNT);
  await registerDevice(viewer);
  const day = getDayInTimeZone(new Date(), 'UTC');
  const faultsByAcknowledgedCount = new Map([
    [50, () => terminateConnections(database)],
    [100, instances[0].kill],
    [150, () => terminateConnections(database)],
    [250, () => terminateConnections(database)],
  ]);
  const statuses = [];

  await Promise.all(
    users.map(async (user, index) => {
      for (let writeIndex = 0; writeIndex < WRITES_PER_CLIENT; writeIndex++) {
        const snapshot = buildSnapshot({
          ringId: `ring-${writeIndex}`,
          day,
          value: 50,
        });
        statuses.push(await putUntilAcknowledged({...user, index}, snapshot));
        await faultsByAcknowledgedCount.get(statuses.length)?.();
      }
    }),
  );

  expect(statuses).toEqual(Array(WRITE_COUNT).fill(204));
  expect(await database('snapshots')).toHaveLength(WRITE_COUNT);
  expect(await database('feed_items').where('type', 'completion')).toHaveLength(
    WRITE_COUNT,
  );
});
