import {screen} from '@testing-library/react-native';
import {launchChallengeList} from '../../../test/support/challengeScreens';
import {
  fetchChallenges,
  startFriendStores,
} from '../../../test/support/challengeStores';
import {setSwitch, waitForSync} from '../../../test/support/friendScreens';
import {runInApp} from '../../../test/support/renderApp';
import {seedRing} from '../../../test/support/seedRings';
import {setUpTestServer} from '../../../test/support/setUpTestServer';
import {startSignedInStore} from '../../../test/support/startSignedInStore';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../../test/support/userActions';

const server = setUpTestServer();

async function launchEditor(store) {
  const app = await launchChallengeList(store);
  await pressButton('New challenge');
  return app;
}

it('sends the chosen length, start date and recurrence', async () => {
  const {maya, ben} = await startFriendStores(server);
  const app = await launchEditor(maya);

  await pressButton('One day longer');
  await enterText('Start date', '2027-01-10');
  await setSwitch('Repeat', true);
  await pressButton('Send challenge');
  await waitForSync(app);

  expect(await runInApp(() => fetchChallenges(ben))).toMatchObject([
    {days: 8, startDay: '2027-01-10', recurring: true},
  ]);
});

it('shows an error when no friend is chosen', async () => {
  const {maya} = await startFriendStores(server);
  await launchEditor(maya);

  await pressControl('checkbox', 'Ben');
  await pressButton('Send challenge');

  expect(screen.getAllByText('Choose at least one friend.')).not.toHaveLength(
    0,
  );
  expect(await runInApp(() => fetchChallenges(maya))).toEqual([]);
});

it.each([
  ['Share', 1],
  ['Not now', 0],
])(
  'answers the health consent with %s and creates %i',
  async (answer, expectedCount) => {
    const {maya} = await startFriendStores(server);
    await seedRing(maya, {name: 'Steps', source: 'steps'});
    const app = await launchEditor(maya);
    await pressControl('radio', 'Steps');
    await pressButton('Send challenge');

    await pressButton(answer);
    await waitForSync(app);

    expect(await runInApp(() => fetchChallenges(maya))).toHaveLength(
      expectedCount,
    );
  },
);

it('asks before discarding a draft', async () => {
  const {maya} = await startFriendStores(server);
  await launchEditor(maya);
  await pressButton('One day longer');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('sends a user without friends to the friend list', async () => {
  await launchEditor(await startSignedInStore(server, 'Maya'));

  await pressButton('Go to Friends');

  expect(await screen.findByLabelText('Add by code')).toBeOnTheScreen();
});

describe('without Pro', () => {
  async function submitAsFreeUser() {
    const {ben} = await startFriendStores(server);
    const app = await launchEditor(ben);
    await pressControl('tab', '14');
    await pressButton('Send challenge');
    return {app, ben};
  }

  it('keeps the draft unsent when the Paywall is closed', async () => {
    const {ben} = await submitAsFreeUser();

    await pressButton('Close');

    expect(await screen.findByText('14 days')).toBeOnTheScreen();
    expect(await runInApp(() => fetchChallenges(ben))).toEqual([]);
  });

  it('sends the draft after the purchase', async () => {
    const {app, ben} = await submitAsFreeUser();

    await pressButton(/^Buy Pro/);
    await screen.findByText('Waiting for Maya');
    await waitForSync(app);

    expect(await runInApp(() => fetchChallenges(ben))).toMatchObject([
      {days: 14},
    ]);
  });
});
