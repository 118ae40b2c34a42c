import {screen} from '@testing-library/react-native';
import {setSwitch, waitForSync} from '../../../test/support/friendScreens';
import {renderApp, runInApp} from '../../../test/support/renderApp';
import {renderSignedInApp} from '../../../test/support/renderSignedInApp';
import {setUpTestServer} from '../../../test/support/setUpTestServer';
import {createAccountServices} from '../../../test/support/startSignedInStore';
import {openTab, pressButton} from '../../../test/support/userActions';

const STEPS_RING = {name: 'Steps', source: 'steps', unit: 'steps', goal: 8000};

const server = setUpTestServer();

async function listUploadedRingNames(app) {
  await waitForSync(app);
  return runInApp(() => server.database('snapshots').pluck('name'));
}

it('shares the ring after the sign-in that it asked for', async () => {
  const services = await createAccountServices(server, 'Maya');
  const app = await renderApp({services, rings: [{}]});
  await pressButton('Pushups');

  await setSwitch('Share with friends', true);
  await pressButton('Sign in with Apple');

  await screen.findByText('Friends see your progress');
  expect(await listUploadedRingNames(app)).toEqual(['Pushups']);
});

describe('a Health ring', () => {
  let maya;

  beforeEach(async () => {
    maya = await renderSignedInApp(server, 'Maya', {rings: [STEPS_RING]});
    await openTab(/^Friends/);
    await pressButton('Rings you share');
    await setSwitch('Steps', true);
  });

  it('is uploaded after consent', async () => {
    await pressButton('Share');

    expect(await listUploadedRingNames(maya)).toEqual(['Steps']);
  });

  it('is not uploaded without consent', async () => {
    await pressButton('Not now');

    expect(await listUploadedRingNames(maya)).toEqual([]);
  });
});
