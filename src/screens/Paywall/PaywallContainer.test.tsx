import {screen} from '@testing-library/react-native';
import {renderApp, runInApp} from '../../../test/support/renderApp';
import {openTab, pressButton} from '../../../test/support/userActions';
import {paywallOpened} from '../../core/pro/proSlice';

let app;
let billing;

function openPaywall(reason = 'rings') {
  return runInApp(() => app.dispatch(paywallOpened(reason)));
}

beforeEach(async () => {
  app = await renderApp();
  billing = app.services.billing;
});

it.each([
  ['clusters', 'The free plan includes 1 cluster.'],
  ['history', 'The free plan shows your last 30 days.'],
  ['friends', 'The free plan includes 3 friends.'],
])('names the %s limit', async (reason, expectedText) => {
  await openPaywall(reason);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows the store’s localized price', async () => {
  jest.spyOn(billing, 'getLocalizedPrice').mockResolvedValue('10,99 €');

  await openPaywall();

  expect(
    screen.getByRole('button', {name: 'Buy Pro for 10,99 €'}),
  ).toBeOnTheScreen();
});

it('offers the purchase when the price cannot be loaded', async () => {
  billing.isReachable = false;

  await openPaywall();

  expect(screen.getByRole('button', {name: 'Buy Pro'})).toBeEnabled();
});

it.each([
  ['pending', /waiting for approval/],
  ['failed', /Check your connection and try again/],
])('explains a %s purchase', async (purchaseResult, expectedText) => {
  billing.purchaseResult = purchaseResult;
  await openPaywall();

  await pressButton(/^Buy Pro/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each(['cancelled', 'pending', 'failed'])(
  'allows another attempt after a %s purchase',
  async purchaseResult => {
    billing.purchaseResult = purchaseResult;
    await openPaywall();

    await pressButton(/^Buy Pro/);

    expect(screen.getByRole('button', {name: /^Buy Pro/})).toBeEnabled();
  },
);

it('closes after a restore', async () => {
  await openPaywall();
  billing.isOwned = true;

  await pressButton('Restore purchases');

  expect(screen.queryByRole('button', {name: /^Buy Pro/})).toBeNull();
});

it('appears when a sheet is already open', async () => {
  await openTab('Settings');
  await pressButton('Health permissions');

  await openPaywall();

  expect(
    await screen.findByRole('button', {name: 'Buy Pro for $9.99'}),
  ).toBeOnTheScreen();
});
