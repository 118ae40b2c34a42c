import {screen, within} from '@testing-library/react-native';
import {createTestServices} from '../support/createTestServices';
import {renderApp} from '../support/renderApp';
import {pressButton} from '../support/userActions';

let app;

beforeEach(async () => {
  const services = await createTestServices({day: '2027-01-04'});
  services.push.permission = 'granted';
  app = await renderApp({services, rings: [{reminderTime: '18:00'}]});
  for (let pressCount = 0; pressCount < 5; pressCount += 1) {
    await pressButton('Add 10 to Pushups');
  }
});

it.each(['50/50', '100%'])('shows %s on the row', text => {
  const row = screen.getByRole('button', {name: 'Pushups'});

  expect(within(row).getByText(text)).toBeVisible();
});

it('leaves tomorrow as the earliest reminder', async () => {
  const pending = await app.services.push.listPending();

  expect(pending.map(({day}) => day).sort()[0]).toBe('2027-01-05');
});

it('plays the celebration', () => {
  expect(screen.getByText('All rings closed!')).toBeOnTheScreen();
});

it('does not replay the celebration after a relaunch and a second completion', async () => {
  await app.relaunch();

  await pressButton('Subtract 10 from Pushups');
  await pressButton('Add 10 to Pushups');

  expect(screen.queryByText('All rings closed!')).toBeNull();
});
