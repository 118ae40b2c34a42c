import {screen, waitFor} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {ACTIVITY_URL} from '../../../common/deepLinks';
import {uploadSnapshot} from '../../../test/support/friendActivity';
import {runInApp} from '../../../test/support/renderApp';
import {renderSignedInApp} from '../../../test/support/renderSignedInApp';
import {setUpTestServer} from '../../../test/support/setUpTestServer';
import {
  makeFriends,
  signInTestUser,
} from '../../../test/support/signInTestUser';
import {pressButton} from '../../../test/support/userActions';

const server = setUpTestServer();
let ben;

beforeEach(async () => {
  ben = await signInTestUser(server, 'Ben', {pro: true});
});

function openActivityLink({links}) {
  return runInApp(() => links.emitUrl(ACTIVITY_URL));
}

async function openActivity(seed?) {
  const maya = await renderSignedInApp(server, 'Maya', {seed});
  await openActivityLink(maya.services);
  return maya;
}

it('shows guidance while it is empty', async () => {
  await openActivity();

  expect(
    await screen.findByText(
      'Add a friend and share a ring to see activity here.',
    ),
  ).toBeOnTheScreen();
});

it('shows a nudge when its push arrives', async () => {
  const maya = await openActivity(user => makeFriends(user, ben));
  await screen.findByLabelText('You and Ben are now friends');

  await runInApp(async () => {
    await ben.post('/nudges', {id: 'nudge', toId: maya.userId, ringId: null});
    maya.services.push.emitRemote({url: ACTIVITY_URL});
  });

  expect(await screen.findByLabelText('Ben nudged you')).toBeOnTheScreen();
});

it('opens the friend of a completion', async () => {
  await openActivity(async user => {
    await makeFriends(user, ben);
    await uploadSnapshot(ben, {value: 50});
  });

  await pressButton('Ben closed Pushups');

  expect(
    await screen.findByLabelText('Pushups, 50 of 50 reps, 100%'),
  ).toBeOnTheScreen();
});

it('appends the next page', async () => {
  await openActivity(async user => {
    await makeFriends(user, ben);
    for (let index = 0; index < 34; index += 1) {
      await uploadSnapshot(ben, {ringId: `ring-${index}`, value: 50});
    }
  });

  await pressButton('Show earlier activity');

  // Without layout, the list renders only its first rows.
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(35),
  );
});

it('shows the cached page after an offline relaunch', async () => {
  const maya = await openActivity(user => makeFriends(user, ben));
  await screen.findByLabelText('You and Ben are now friends');
  maya.services.network.setOnline(false);

  await maya.relaunch();
  await openActivityLink(maya.services);

  expect(
    await screen.findByLabelText('You and Ben are now friends'),
  ).toBeOnTheScreen();
});
