import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {enterText, pressButton} from '../support/userActions';

let app;

async function createPushupsRing() {
  await enterText('Name', 'Pushups');
  await enterText('Daily goal', '50');
  await enterText('Step', '10');
  await pressButton('Save');
}

beforeEach(async () => {
  app = await renderApp({onboarded: false});
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Create my first cluster');
});

it('shows the first ring at 0/50', async () => {
  await createPushupsRing();

  expect(await screen.findByText('0/50')).toBeVisible();
});

it('opens on the ring after a relaunch', async () => {
  await createPushupsRing();

  await app.relaunch();

  expect(await screen.findByText('0/50')).toBeVisible();
});

it('shows the empty state when no ring is saved', async () => {
  await pressButton('Back');

  expect(
    await screen.findByText('No rings yet – tap + to build one.'),
  ).toBeVisible();
});
