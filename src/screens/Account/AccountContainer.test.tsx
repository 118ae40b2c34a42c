import {screen} from '@testing-library/react-native';
import {waitForSync} from '../../../test/support/friendScreens';
import {runInApp} from '../../../test/support/renderApp';
import {renderSignedInApp} from '../../../test/support/renderSignedInApp';
import {setUpTestServer} from '../../../test/support/setUpTestServer';
import {
  enterText,
  openTab,
  pressButton,
  pressInModal,
} from '../../../test/support/userActions';

const server = setUpTestServer();
let maya;

beforeEach(async () => {
  maya = await renderSignedInApp(server, 'Maya');
  await openTab('Settings');
  await pressButton('Account');
});

async function changeName(displayName) {
  await pressButton('Change name');
  await enterText('Your name', displayName);
  await pressButton('Save');
}

it('saves a trimmed name on the server', async () => {
  await changeName(' Maya Chen ');
  await waitForSync(maya);

  expect((await maya.get('/profile')).body.displayName).toBe('Maya Chen');
});

it('shows a name that was changed offline', async () => {
  maya.services.network.setOnline(false);

  await changeName('Maya Chen');

  expect(
    await screen.findByRole('heading', {name: 'Maya Chen'}),
  ).toBeOnTheScreen();
});

it.each([
  ['Enter a name.', '  '],
  ['Use 30 characters or fewer.', 'a'.repeat(31)],
])('refuses a name with "%s"', async (expectedError, displayName) => {
  await changeName(displayName);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('offers sign-in after signing out', async () => {
  await pressButton('Sign out');
  await pressInModal('button', 'Sign out');

  expect(
    await screen.findByRole('button', {name: 'Sign in with Apple'}),
  ).toBeOnTheScreen();
});

it('deletes the account after confirmation', async () => {
  await pressButton('Delete account');
  await pressButton('Delete');

  await screen.findByText(/^Account deleted/);
  expect(await runInApp(() => server.database('users'))).toEqual([]);
});
