import {screen} from '@testing-library/react-native';
import {
  fetchFeedPayloads,
  fetchFriends,
  uploadSnapshot,
} from '../../../test/support/friendActivity';
import {waitForSync} from '../../../test/support/friendScreens';
import {runInApp} from '../../../test/support/renderApp';
import {renderSignedInApp} from '../../../test/support/renderSignedInApp';
import {setUpTestServer} from '../../../test/support/setUpTestServer';
import {
  makeFriends,
  signInTestUser,
} from '../../../test/support/signInTestUser';
import {openTab, pressButton} from '../../../test/support/userActions';

const server = setUpTestServer();
let ben;

beforeEach(async () => {
  ben = await signInTestUser(server, 'Ben');
  await uploadSnapshot(ben);
});

async function openFriendDetail({pro = true} = {}) {
  const maya = await renderSignedInApp(server, 'Maya', {
    pro,
    seed: user => makeFriends(user, ben),
  });
  await openTab(/^Friends/);
  await pressButton('Ben');
  await waitForSync(maya);
  return maya;
}

async function sendThreeNudges(maya) {
  for (let count = 0; count < 3; count += 1) {
    await pressButton('Nudge');
    await waitForSync(maya);
  }
}

it.each([
  ['Water, No update today', {day: '2027-01-03'}],
  ['Water, 30 of 50 reps, Rest day', {active: false}],
  ['Water, 75 of 50 reps, 100%', {value: 75}],
])('describes a ring as "%s"', async (expectedLabel, overrides) => {
  await uploadSnapshot(ben, {ringId: 'water', name: 'Water', ...overrides});

  await openFriendDetail();

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

describe('Nudge', () => {
  it('can be about one ring', async () => {
    const maya = await openFriendDetail();

    await pressButton('Nudge about Pushups');
    await waitForSync(maya);

    expect(await runInApp(() => fetchFeedPayloads(ben, 'nudge'))).toMatchObject(
      [{ring: {name: 'Pushups'}}],
    );
  });

  it('is sent after a free user buys Pro', async () => {
    await openFriendDetail({pro: false});

    await pressButton('Nudge');
    await pressButton(/^Buy Pro/);

    expect(await screen.findByText('You nudged Ben.')).toBeOnTheScreen();
  });

  it('is disabled after the third of the day', async () => {
    const maya = await openFriendDetail();

    await sendThreeNudges(maya);

    await screen.findByText('No nudges left today');
    expect(screen.getByRole('button', {name: 'Nudge'})).toBeDisabled();
  });

  it('is available on the next day without a connection', async () => {
    const maya = await openFriendDetail();
    await sendThreeNudges(maya);
    maya.services.network.setOnline(false);

    await maya.moveToDay('2027-01-05');

    expect(await screen.findByText('3 nudges left today')).toBeOnTheScreen();
  });
});

describe('Remove friend', () => {
  async function confirmRemoval() {
    await pressButton('Friend options');
    await pressButton('Remove friend');
    await pressButton('Remove');
  }

  it('ends the friendship for both', async () => {
    const maya = await openFriendDetail();

    await confirmRemoval();
    await waitForSync(maya);

    expect((await runInApp(() => fetchFriends(ben))).friends).toEqual([]);
  });

  it('updates the list while offline', async () => {
    const {services} = await openFriendDetail();
    services.network.setOnline(false);

    await confirmRemoval();

    expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
  });
});

it('reports a friend with the chosen reason', async () => {
  const maya = await openFriendDetail();

  await pressButton('Friend options');
  await pressButton('Report');
  await pressButton('Spam');
  await waitForSync(maya);

  expect(await runInApp(() => server.database('reports'))).toMatchObject([
    {reported_id: ben.userId, reason: 'spam'},
  ]);
});

it('explains that the other person has ended the friendship', async () => {
  const maya = await openFriendDetail();

  await runInApp(async () => {
    await ben.delete(`/friends/${maya.userId}`);
    maya.services.lifecycle.emitForeground();
  });

  expect(await screen.findByText('No longer friends')).toBeOnTheScreen();
});
