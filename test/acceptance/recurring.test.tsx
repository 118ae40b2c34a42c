import {screen} from '@testing-library/react-native';
import {
  launchChallengeDetail,
  launchChallengeList,
} from '../support/challengeScreens';
import {
  fetchChallenges,
  moveAllToDay,
  playFirstSeason,
  seedChallenge,
  startFriendStores,
} from '../support/challengeStores';
import {waitForSync} from '../support/friendScreens';
import {runInApp} from '../support/renderApp';
import {setUpTestServer} from '../support/setUpTestServer';
import {pressButton} from '../support/userActions';

const server = setUpTestServer();
let stores;

beforeEach(async () => {
  stores = await startFriendStores(server);
  await seedChallenge(stores, {recurring: true});
  await playFirstSeason(server, stores);
  await moveAllToDay(server, [stores.maya, stores.ben], '2027-01-08');
});

it('lists season 2 as active on the day after season 1', async () => {
  await launchChallengeList(stores.ben);

  expect(screen.getByRole('heading', {name: 'Active'})).toBeOnTheScreen();
  expect(screen.getByText('Season 2 · 3 days left')).toBeOnTheScreen();
});

it('opens season 2 with no scores', async () => {
  await launchChallengeDetail(stores.ben);

  expect(screen.getByLabelText('Season, 2')).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', {name: 'No scores yet'}),
  ).toBeOnTheScreen();
});

it('credits the winner of season 1', async () => {
  await launchChallengeDetail(stores.ben);

  expect(screen.getByText('Maya won')).toBeOnTheScreen();
  expect(screen.getByLabelText(/Maya, 0 reps, 1 season win/)).toBeOnTheScreen();
});

it('lets the creator make season 2 the last', async () => {
  const app = await launchChallengeDetail(stores.maya);

  await pressButton('Stop repeating');
  await pressButton('Stop');
  await waitForSync(app);

  expect(await runInApp(() => fetchChallenges(stores.ben))).toMatchObject([
    {lastSeason: 2},
  ]);
});

it('does not offer the opponent to stop the recurrence', async () => {
  await launchChallengeDetail(stores.ben);

  expect(
    screen.getByRole('button', {name: 'Leave challenge'}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Stop repeating'})).toBeNull();
});
