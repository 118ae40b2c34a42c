import {
  fetchChallenges,
  moveAllToDay,
  seedChallenge,
  startFriendStores,
} from '../../../test/support/challengeStores';
import {seedRing} from '../../../test/support/seedRings';
import {setUpTestServer} from '../../../test/support/setUpTestServer';
import {waitForEmptyQueue} from '../../../test/support/startSignedInStore';
import {restoreBackup} from '../dataTransfer/backupThunks';
import {deleteCluster} from '../rings/clusterThunks';
import {archiveRing, deleteRing} from '../rings/ringThunks';
import {selectEnteredRingIds} from './challengeSelectors';

const EMPTY_BACKUP = {
  createdDay: '2027-01-01',
  settings: {weeklySummary: true},
  clusters: [],
  rings: [],
  processedEvents: [],
};

const server = setUpTestServer();
let ben;

async function commitAndUpload(write) {
  expect(await ben.dispatch(write)).toBe(true);
  await waitForEmptyQueue(ben);
}

beforeEach(async () => {
  const stores = await startFriendStores(server);
  await seedChallenge(stores);
  ben = stores.ben;
});

it('lists the entered ring', () => {
  expect(selectEnteredRingIds(ben.getState())).toEqual(['pushups']);
});

it.each([
  ['deleted', deleteRing('pushups')],
  ['archived', archiveRing('pushups')],
  ['deleted with its cluster', deleteCluster('daily')],
])('leaves the challenge when the entered ring is %s', async (_name, write) => {
  await commitAndUpload(write);

  expect(await fetchChallenges(ben)).toEqual([]);
});

it('stays when another ring is deleted', async () => {
  await seedRing(ben, {name: 'Water'});

  await commitAndUpload(deleteRing('water'));

  expect(await fetchChallenges(ben)).toHaveLength(1);
});

it('stays when the ring is deleted after the last day', async () => {
  await moveAllToDay(server, [ben], '2027-01-08');

  await commitAndUpload(deleteRing('pushups'));

  expect(await fetchChallenges(ben)).toHaveLength(1);
});

it('stays when a restored backup lacks the ring', async () => {
  await commitAndUpload(restoreBackup(EMPTY_BACKUP, async () => {}));

  expect(await fetchChallenges(ben)).toHaveLength(1);
});
