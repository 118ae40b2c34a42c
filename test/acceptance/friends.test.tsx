import {screen} from '@testing-library/react-native';
import {logAmount} from '../../src/core/rings/logThunks';
import {setRingSharing} from '../../src/core/rings/ringThunks';
import {pullToRefresh, setSwitch, waitForSync} from '../support/friendScreens';
import {renderSignedInApp} from '../support/renderSignedInApp';
import {seedRing} from '../support/seedRings';
import {setUpTestServer} from '../support/setUpTestServer';
import {makeFriends} from '../support/signInTestUser';
import {
  startSignedInStore,
  waitForEmptyQueue,
} from '../support/startSignedInStore';
import {enterText, openTab, pressButton} from '../support/userActions';

const server = setUpTestServer();

it('shows a shared ring to a friend who was added by code', async () => {
  const ben = await renderSignedInApp(server, 'Ben');
  const maya = await renderSignedInApp(server, 'Maya', {rings: [{}]});
  await openTab(/^Friends/);
  await enterText('Add by code', ben.inviteCode);
  await pressButton('Add');
  await screen.findByText('Request sent to Ben.');

  await ben.relaunch();
  await openTab(/^Friends/);
  await pressButton('Accept Maya');
  await screen.findByText('You and Maya are now friends.');

  const relaunchedMaya = await maya.relaunch();
  await pressButton('Add 10 to Pushups');
  await pressButton('Pushups');
  await setSwitch('Share with friends', true);
  await waitForSync(relaunchedMaya);

  await ben.relaunch();
  await openTab(/^Friends/);
  await pressButton('Maya');

  expect(
    await screen.findByLabelText('Pushups, 10 of 50 reps, 20%'),
  ).toBeOnTheScreen();
});

it('shows a friend’s new progress after one refresh', async () => {
  const maya = await startSignedInStore(server, 'Maya');
  await seedRing(maya);
  await maya.dispatch(setRingSharing(['pushups'], true));
  await waitForEmptyQueue(maya);
  await renderSignedInApp(server, 'Ben', {seed: ben => makeFriends(maya, ben)});
  await openTab(/^Friends/);
  const friendRow = await screen.findByText('0 of 1 ring closed');
  await maya.dispatch(logAmount('pushups', 50));
  await waitForSync(maya);

  await pullToRefresh(friendRow);

  expect(await screen.findByText('All rings closed')).toBeOnTheScreen();
});
