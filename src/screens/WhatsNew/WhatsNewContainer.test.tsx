import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../test/support/renderApp';
import {pressButton} from '../../../test/support/userActions';

let app;

beforeEach(async () => {
  const {services, relaunch} = await renderApp();
  services.appVersion = '99.0.0';
  app = await relaunch();
});

it('is shown after an update', async () => {
  expect(
    await screen.findByRole('heading', {name: 'What’s new in 99.0.0'}),
  ).toBeOnTheScreen();
});

it('is not shown again once it is dismissed', async () => {
  await pressButton('Continue');

  await app.relaunch();

  expect(screen.queryByText(/^What’s new/)).toBeNull();
});
