import {setUpTestServer} from '../../../test/support/setUpTestServer';
import {
  sendFriendRequest,
  signInTestUser,
} from '../../../test/support/signInTestUser';
import {
  createAccountServices,
  signInStore,
  startSharingStore,
  startSignedInStore,
  waitForEmptyQueue,
} from '../../../test/support/startSignedInStore';
import {
  startTestStore,
  waitForListeners,
} from '../../../test/support/startTestStore';
import {logAmount} from '../rings/logThunks';

const DEVICE_TOKEN = {token: 'abc123', environment: 'sandbox'};

const server = setUpTestServer();

async function fetchProfile(user) {
  await waitForEmptyQueue(user);
  return (await user.get('/profile')).body;
}

/** Causes a push to `user`, and returns the device tokens that the server sent it to. */
async function listPushedTokens(user) {
  await sendFriendRequest(await signInTestUser(server, 'Ben'), user);
  await server.runJobs();
  return server.sentPushes.map(push => push.deviceToken);
}

it('uploads the time zone after travel', async () => {
  const maya = await startSignedInStore(server, 'Maya');

  maya.services.clock.setTimeZone('Europe/Berlin');

  expect((await fetchProfile(maya)).timeZone).toBe('Europe/Berlin');
});

it('ends with the home time zone after a round trip offline', async () => {
  const maya = await startSharingStore(server, 'Maya');
  const {clock, network} = maya.services;
  network.setOnline(false);
  clock.setTimeZone('Europe/Berlin');
  await maya.dispatch(logAmount('pushups', 10));
  await waitForListeners();
  clock.setTimeZone('America/Chicago');

  network.setOnline(true);

  expect((await fetchProfile(maya)).timeZone).toBe('America/Chicago');
});

it('uploads a purchase that preceded sign-in', async () => {
  const maya = await startSignedInStore(server, 'Maya', {pro: true});

  expect((await fetchProfile(maya)).pro).toBe(true);
});

it('uploads a purchase made while signed in', async () => {
  const maya = await startSignedInStore(server, 'Maya');

  maya.services.billing.setOwned(true);

  expect((await fetchProfile(maya)).pro).toBe(true);
});

it('registers the device token at sign-in', async () => {
  const services = await createAccountServices(server, 'Maya');
  services.push.deviceToken = DEVICE_TOKEN;

  const maya = await signInStore(await startTestStore(services));

  expect(await listPushedTokens(maya)).toEqual(['abc123']);
});

it('retries a failed APNs registration on reconnection', async () => {
  const maya = await startSignedInStore(server, 'Maya');
  maya.services.push.deviceToken = DEVICE_TOKEN;

  maya.services.network.setOnline(true);
  await waitForEmptyQueue(maya);

  expect(await listPushedTokens(maya)).toEqual(['abc123']);
});
