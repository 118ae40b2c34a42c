import {screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {createTestServices} from '../../../test/support/createTestServices';
import {renderApp, runInApp} from '../../../test/support/renderApp';
import {seedCounter} from '../../../test/support/seedRings';
import {
  enterText,
  pressButton,
  pressControl,
  pressInModal,
} from '../../../test/support/userActions';
import {selectAllRings} from '../../core/rings/ringSelectors';
import {deleteRing} from '../../core/rings/ringThunks';

describe('a new ring', () => {
  beforeEach(async () => {
    await renderApp({rings: [{}]});
    await pressButton('Add ring');
  });

  it('shows the error of an invalid field', async () => {
    await enterText('Daily goal', '0');

    await pressButton('Save');

    expect(
      await screen.findByText('Enter a number greater than 0.'),
    ).toBeVisible();
  });

  it('focuses the first invalid field', async () => {
    await enterText('Name', 'Plank');

    await pressButton('Save');

    const focusedInput = TextInput.prototype.focus.mock.contexts.at(-1);
    expect(focusedInput.props.accessibilityLabel).toBe('Daily goal');
  });

  it('keeps the draft after a refused save', async () => {
    await enterText('Name', 'Plank');

    await pressButton('Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Plank');
  });

  it('is saved from a template', async () => {
    await pressButton('Water template');

    await pressButton('Save');

    expect(await screen.findByText('0/8')).toBeVisible();
  });

  it('asks before Back discards the draft', async () => {
    await enterText('Name', 'Plank');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('closes once discarding is confirmed', async () => {
    await enterText('Name', 'Plank');
    await pressButton('Back');

    await pressButton('Discard');

    expect(await screen.findByText('0/50')).toBeVisible();
  });
});

describe('a saved ring', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({rings: [{}]});
    await pressButton('Manage rings');
    await pressButton('Edit Pushups');
  });

  it('takes a new schedule', async () => {
    await pressControl('checkbox', 'Sunday');

    await pressButton('Save');

    expect(selectAllRings(app.getState())[0].activeDays).toEqual([
      1, 2, 3, 4, 5, 6,
    ]);
  });

  it('closes its editor when it is deleted elsewhere', async () => {
    await enterText('Name', 'Press-ups');

    await runInApp(() => app.dispatch(deleteRing('pushups')));

    expect(screen.queryByText('Edit ring')).not.toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    await pressButton('Delete');

    await pressInModal('button', 'Delete');

    expect(selectAllRings(app.getState())).toEqual([]);
  });
});

it('completes a ring typed on a German keypad with ten presses', async () => {
  const services = {...(await createTestServices()), decimalSeparator: ','};
  await renderApp({services, rings: [{}]});
  await pressButton('Add ring');
  await enterText('Name', 'Wasser');
  await enterText('Daily goal', '2,5');
  await enterText('Step', '0,25');
  await pressButton('Save');

  for (let pressCount = 0; pressCount < 10; pressCount += 1) {
    await pressButton('Add 0.25 to Wasser');
  }

  expect(screen.getByText('2.5/2.5')).toBeVisible();
});

it('saves a counter with a negative start value', async () => {
  await renderApp({seed: seedCounter});
  await pressButton('Add counter');
  await enterText('Name', 'Debt');
  await enterText('Start value', '7');
  await pressButton('Change sign');

  await pressButton('Save');

  expect(await screen.findByText('−7')).toBeVisible();
});
