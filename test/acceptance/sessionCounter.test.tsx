import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {seedCounter} from '../support/seedRings';
import {pressButton, pressInModal} from '../support/userActions';

let app;

beforeEach(async () => {
  app = await renderApp({
    seed: async store => {
      await seedCounter(store, {name: 'Life', startValue: 20, step: 25});
      await seedCounter(store, {name: 'Poison', startValue: 3, step: 1});
    },
  });
  await pressButton('Subtract 25 from Life');
});

it('goes below zero', () => {
  expect(screen.getByText('−5')).toBeVisible();
});

it('keeps its value across a relaunch', async () => {
  await app.relaunch();

  expect(screen.getByText('−5')).toBeVisible();
});

it('returns to the start value after a confirmed reset', async () => {
  await pressButton('Reset Life');
  await pressInModal('button', 'Reset');

  expect(await screen.findByText('20')).toBeVisible();
});

it('keeps its value after a cancelled reset', async () => {
  await pressButton('Reset Life');
  await pressButton('Cancel');

  expect(await screen.findByText('−5')).toBeVisible();
});

it('resets every counter with Reset all', async () => {
  await pressButton('Add 1 to Poison');

  await pressButton('Reset all');
  await pressInModal('button', 'Reset');

  expect(await screen.findAllByText(/^(20|3)$/)).toHaveLength(2);
});
