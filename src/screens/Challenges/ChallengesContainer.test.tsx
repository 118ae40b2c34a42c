import {screen} from '@testing-library/react-native';
import {launchChallengeList} from '../../../test/support/challengeScreens';
import {
  fetchChallenges,
  inviteBen,
  seedChallenge,
  startFriendStores,
} from '../../../test/support/challengeStores';
import {pullToRefresh, waitForSync} from '../../../test/support/friendScreens';
import {runInApp} from '../../../test/support/renderApp';
import {seedRing} from '../../../test/support/seedRings';
import {setUpTestServer} from '../../../test/support/setUpTestServer';
import {enterText, pressButton} from '../../../test/support/userActions';
import {selectRing} from '../../core/rings/ringSelectors';

const server = setUpTestServer();
let stores;

beforeEach(async () => {
  stores = await startFriendStores(server);
});

it('counts an invitation in the badge of the Friends tab', async () => {
  await inviteBen(stores);

  await launchChallengeList(stores.ben);

  expect(screen.getByRole('tab', {name: /^Friends, 1/})).toBeOnTheScreen();
});

it('cancels the challenge when its only invitee declines', async () => {
  await inviteBen(stores);
  const app = await launchChallengeList(stores.ben);

  await pressButton('Decline Pushups');
  await pressButton('Decline it');
  await waitForSync(app);

  expect(screen.getByText('No challenges yet')).toBeOnTheScreen();
  expect(await runInApp(() => fetchChallenges(stores.maya))).toMatchObject([
    {status: 'cancelled'},
  ]);
});

it('creates and enters a ring when none has the challenge’s name', async () => {
  await inviteBen(stores, {metric: 'Squats'});
  const app = await launchChallengeList(stores.ben);

  await pressButton('Accept Squats');
  await enterText('Daily goal', '40');
  await pressButton('Join challenge');
  await waitForSync(app);

  const [{ringId}] = await fetchChallenges(stores.ben);
  expect(selectRing(app.getState(), ringId)).toMatchObject({
    name: 'Squats',
    unit: 'reps',
    goal: 40,
  });
});

it('opens the Paywall when the new ring would be a free user’s sixth', async () => {
  for (const name of ['Water', 'Reading', 'Guitar', 'Spanish']) {
    await seedRing(stores.ben, {name});
  }
  await inviteBen(stores, {metric: 'Squats'});
  await launchChallengeList(stores.ben);

  await pressButton('Accept Squats');
  await pressButton('Join challenge');

  expect(
    await screen.findByRole('button', {name: /^Buy Pro/}),
  ).toBeOnTheScreen();
});

it.each([
  ['Share', 'walking'],
  ['Not now', null],
])(
  'answers the health consent with %s and enters %s',
  async (answer, ringId) => {
    await seedRing(stores.ben, {name: 'Walking', source: 'steps'});
    await inviteBen(stores, {metric: 'Steps', source: 'steps'});
    const app = await launchChallengeList(stores.ben);
    await pressButton('Accept Steps');
    await pressButton('Join challenge');

    await pressButton(answer);
    await waitForSync(app);

    expect(await runInApp(() => fetchChallenges(stores.ben))).toMatchObject([
      {ringId},
    ]);
  },
);

it('shows the cached challenges while offline', async () => {
  await seedChallenge(stores);
  const {services} = await launchChallengeList(stores.ben);
  services.network.setOnline(false);

  await pullToRefresh(screen.getByText('Pending'));

  expect(screen.getByText('Can’t reach Circlet')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Pushups challenge'}),
  ).toBeOnTheScreen();
});
