import {screen} from '@testing-library/react-native';
import {
  launchChallengeDetail,
  launchChallengeList,
} from '../support/challengeScreens';
import {
  fetchChallenges,
  fetchDailyAmounts,
  inviteBen,
  moveAllToDay,
  playFirstSeason,
  seedChallenge,
  startFriendStores,
} from '../support/challengeStores';
import {waitForSync} from '../support/friendScreens';
import {setUpTestServer} from '../support/setUpTestServer';
import {openTab, pressButton, pressControl} from '../support/userActions';

const server = setUpTestServer();
let stores;

beforeEach(async () => {
  stores = await startFriendStores(server);
});

it('invites a friend to a 3-day challenge', async () => {
  const app = await launchChallengeList(stores.maya);

  await pressButton('New challenge');
  await pressControl('tab', '3');
  await pressButton('Send challenge');
  await waitForSync(app);

  expect(await screen.findByText('Waiting for Ben')).toBeOnTheScreen();
  expect(await fetchChallenges(stores.ben)).toMatchObject([
    {metric: 'Pushups', startDay: '2027-01-05', endDay: '2027-01-07'},
  ]);
});

it('lets a free user accept with the ring of the same name', async () => {
  await inviteBen(stores);
  const app = await launchChallengeList(stores.ben);

  await pressButton('Accept Pushups');
  await pressButton('Join challenge');
  await waitForSync(app);

  expect(screen.getByText('Everyone’s in')).toBeOnTheScreen();
  expect(await fetchChallenges(stores.ben)).toMatchObject([
    {ringId: 'pushups'},
  ]);
});

it('counts what is logged on the Rings tab', async () => {
  await seedChallenge(stores);
  await moveAllToDay(server, [stores.ben], '2027-01-05');
  const app = await launchChallengeList(stores.ben);

  await openTab('Rings');
  await pressButton('Add 10 to Pushups');
  await pressButton('Add 10 to Pushups');
  await waitForSync(app);

  expect(await fetchDailyAmounts(stores.ben)).toEqual([20, 0, 0]);
});

describe('after three days of 30 against 20', () => {
  beforeEach(async () => {
    await seedChallenge(stores);
    await playFirstSeason(server, stores);
    await moveAllToDay(server, [stores.maya, stores.ben], '2027-01-08');
    await server.runJobs();
  });

  it('shows the creator as the winner', async () => {
    await launchChallengeDetail(stores.maya);

    expect(screen.getByRole('heading', {name: 'You won'})).toBeOnTheScreen();
    expect(screen.getByLabelText('You, 90 reps')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ben, 60 reps')).toBeOnTheScreen();
  });

  it.each([
    ['maya', 'You won the Pushups challenge'],
    ['ben', 'Maya won the Pushups challenge'],
  ])('shows the result in the feed of %s', async (name, expectedText) => {
    await launchChallengeList(stores[name]);

    await pressControl('tab', 'Activity');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
