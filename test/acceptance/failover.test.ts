import {logAmount} from '../../src/core/rings/logThunks';
import {setRingSharing} from '../../src/core/rings/ringThunks';
import {selectQueuedRequests} from '../../src/core/syncQueue/syncQueueSelectors';
import {seedRing} from '../support/seedRings';
import {setUpTestServer} from '../support/setUpTestServer';
import {makeFriends, signInTestUser} from '../support/signInTestUser';
import {
  startSignedInStore,
  waitForEmptyQueue,
  waitForState,
} from '../support/startSignedInStore';
import {startServerInstance} from '../support/startTestServer';
import {terminateConnections} from '../support/terminateConnections';

const USER_NAMES = ['Maya', 'Ben', 'Sara', 'Ken'];
const RING_IDS = Array.from({length: 20}, (_, index) => `ring-${index}`);
const WRITE_COUNT = USER_NAMES.length * RING_IDS.length;

const server = setUpTestServer();

/** Starts an offline store whose queue holds a completion of each ring. */
async function startStoreWithBacklog(instance, name, viewer) {
  const store = await startSignedInStore(instance, name);
  await makeFriends(store, viewer);
  store.services.network.setOnline(false);
  for (const id of RING_IDS) {
    await seedRing(store, {id});
    await store.dispatch(logAmount(id, 50));
  }
  await store.dispatch(setRingSharing(RING_IDS, true));
  return store;
}

/** Reconnects through a load balancer that routes to `server` after `instance` fails a connection. */
function reconnectWithFailover({services: {network}}, instance) {
  let targetUrl = instance.url;
  network.fetch = async request => {
    const {method, headers} = request;
    const url = request.url.replace(instance.url, targetUrl);
    try {
      return await fetch(url, {method, headers, body: await request.text()});
    } catch (error) {
      targetUrl = server.url;
      throw error;
    }
  };
  network.setOnline(true);
}

function waitForQueueLength(store, maxLength) {
  return waitForState(
    store,
    state => selectQueuedRequests(state).length <= maxLength,
  );
}

it('drains every queue after an instance stops and the database connections drop', async () => {
  const instance = await startServerInstance(server.databaseUrl, {
    getNow: server.context.getNow,
  });
  const viewer = await signInTestUser(server, 'Viewer', {pro: true});
  const stores = await Promise.all(
    USER_NAMES.map(name => startStoreWithBacklog(instance, name, viewer)),
  );

  stores.forEach(store => reconnectWithFailover(store, instance));
  await waitForQueueLength(stores[0], 15);
  await instance.stop();
  await waitForQueueLength(stores[0], 8);
  await terminateConnections(server.database);
  await Promise.all(stores.map(waitForEmptyQueue));

  expect(await server.database('snapshots').pluck('value')).toEqual(
    Array(WRITE_COUNT).fill(50),
  );
  expect(
    await server.database('feed_items').where('type', 'completion'),
  ).toHaveLength(WRITE_COUNT);
});
