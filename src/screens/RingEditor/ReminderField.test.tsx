import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp, runInApp} from '../../../test/support/renderApp';
import {enterText, pressButton} from '../../../test/support/userActions';

let services;

async function turnOnReminder() {
  fireEvent(
    screen.getByRole('switch', {name: 'Daily reminder'}),
    'valueChange',
    true,
  );
  await runInApp();
}

beforeEach(async () => {
  ({services} = await renderApp({rings: [{}], day: '2027-01-04'}));
  await pressButton('Add ring');
  await enterText('Name', 'Plank');
  await enterText('Daily goal', '3');
});

it('schedules the chosen time once the prompt is accepted', async () => {
  await turnOnReminder();
  await enterText('Reminder time', '15:30');

  await pressButton('Save');

  expect(services.push.getPendingInOrder()[0]).toMatchObject({
    title: 'Plank',
    day: '2027-01-04',
    time: '15:30',
  });
});

describe('after the prompt is refused', () => {
  beforeEach(async () => {
    services.push.promptResult = 'denied';
    await turnOnReminder();
  });

  it('leads to the Settings app', async () => {
    await pressButton('Open Settings');

    expect(services.links.openedUrls).toEqual(['app-settings:']);
  });

  it('saves a ring that can be logged', async () => {
    await pressButton('Save');

    await pressButton('Add 1 to Plank');

    expect(screen.getByText('1/3')).toBeOnTheScreen();
  });
});
