import {fireEvent, screen} from '@testing-library/react-native';
import {createTestServices} from '../../../test/support/createTestServices';
import {launchApp, renderApp, runInApp} from '../../../test/support/renderApp';
import {pressButton} from '../../../test/support/userActions';

function failReads(sql) {
  if (sql.startsWith('SELECT')) {
    throw new Error('disk I/O error');
  }
}

function launchWithFailingReads(services) {
  services.database.onStatement = failReads;
  return launchApp(services);
}

it('says that nothing was overwritten', async () => {
  await launchWithFailingReads(await createTestServices());

  expect(screen.getByText(/Nothing was overwritten/)).toBeOnTheScreen();
});

it('shows the cause of the failure', async () => {
  await launchWithFailingReads(await createTestServices());

  expect(screen.getByText('disk I/O error')).toBeOnTheScreen();
});

it('shows the loading state during a retry', async () => {
  await launchWithFailingReads(await createTestServices());

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByLabelText('Loading Circlet')).toBeOnTheScreen();
  await runInApp();
});

it('shows the stored rings after a successful retry', async () => {
  const {services} = await renderApp({rings: [{name: 'Pushups'}]});
  await launchWithFailingReads(services);
  services.database.onStatement = undefined;

  await pressButton('Try again');

  expect(await screen.findByText('Pushups')).toBeOnTheScreen();
});
