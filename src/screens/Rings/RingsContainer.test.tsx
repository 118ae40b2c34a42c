import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp, runInApp} from '../../../test/support/renderApp';
import {seedCounter} from '../../../test/support/seedRings';
import {
  enterText,
  pressButton,
  swipeToPage,
} from '../../../test/support/userActions';

it('logs an exact amount after a long press of +', async () => {
  await renderApp({rings: [{}]});

  fireEvent(
    screen.getByRole('button', {name: 'Add 10 to Pushups'}),
    'longPress',
  );
  await enterText('Amount', '12.5');
  await pressButton('Add');

  expect(await screen.findByText('12.5/50')).toBeVisible();
});

it('logs an exact amount from Ring Detail with the Done key', async () => {
  await renderApp({rings: [{}]});
  await pressButton('Pushups');
  await pressButton('Add an exact amount');
  await enterText('Amount', '12.5');

  await runInApp(() =>
    fireEvent(screen.getByLabelText('Amount'), 'submitEditing'),
  );

  expect(await screen.findByText('+12.5 reps')).toBeOnTheScreen();
});

it('plays a haptic for a log', async () => {
  const {services} = await renderApp({rings: [{}]});

  await pressButton('Add 10 to Pushups');

  expect(services.haptics.playedKinds).toEqual(['impact']);
});

it('shows the new day when the app stays open across midnight', async () => {
  const {moveToDay} = await renderApp({rings: [{}], day: '2027-01-04'});
  await pressButton('Add 10 to Pushups');

  await moveToDay('2027-01-05', '00:00');

  expect(screen.getByText('0/50')).toBeVisible();
});

it('labels an off-day as a rest day', async () => {
  await renderApp({rings: [{activeDays: [2]}], day: '2027-01-04'});

  expect(screen.getByText('Rest day')).toBeVisible();
});

it('reports a failed write', async () => {
  const {services} = await renderApp({rings: [{}]});
  services.database.onStatement = sql => {
    if (sql.includes('INSERT INTO ring_events')) {
      throw new Error('database or disk is full');
    }
  };

  await pressButton('Add 10 to Pushups');

  expect(await screen.findByText(/Couldn’t save that/)).toBeOnTheScreen();
});

it('reopens on the cluster that was last shown', async () => {
  const {relaunch} = await renderApp({
    pro: true,
    rings: [{}],
    seed: seedCounter,
  });
  await swipeToPage(1);

  await relaunch();

  expect(screen.getByRole('button', {name: 'Reset Life'})).toBeVisible();
});
