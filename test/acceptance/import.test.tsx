import {screen} from '@testing-library/react-native';
import {failAtSecondRing, findRingsByName} from '../support/dataTransfer';
import {buildCircletCsv, buildLoopZip} from '../support/importFiles';
import {renderApp} from '../support/renderApp';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
} from '../support/userActions';

const READ = {
  name: 'Read',
  frequency: '3,7',
  checkmarks: [
    '2027-01-03,YES_MANUAL,',
    '2027-01-02,SKIP,',
    '2027-01-01,YES_MANUAL,',
  ],
};
const STRETCH = {name: 'Stretch'};
const RUN_WITHOUT_DAILY_GOAL = {
  name: 'Run',
  target: 20,
  frequency: '1,7',
  checkmarks: ['2027-01-03,3000,'],
};

async function chooseFile(bytes) {
  const app = await renderApp();
  app.services.files.setPickedFile('export', bytes);
  await openTab('Settings');
  await pressButton('Your data');
  await pressButton('Choose a file to import');
  return app;
}

it('previews a ring’s dates, streak and what does not carry over', async () => {
  await chooseFile(buildLoopZip([READ]));

  expect(screen.getByText('Jan 1, 2027 – Jan 3, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Streak: 2 days · Best: 2 days')).toBeOnTheScreen();
  expect(screen.getByText(/3 times in 7 days/)).toBeOnTheScreen();
});

it('imports only the selected rings', async () => {
  await chooseFile(buildLoopZip([READ, STRETCH]));

  await pressControl('checkbox', 'Stretch');
  await pressButton('Import 1 ring');
  await screen.findByText('Imported 1 ring.');
  await openTab('Rings');

  expect(screen.getByText('Read')).toBeOnTheScreen();
  expect(screen.queryByText('Stretch')).toBeNull();
});

it('asks for a missing goal and applies it to past days', async () => {
  const app = await chooseFile(buildLoopZip([RUN_WITHOUT_DAILY_GOAL]));

  await pressButton('Import 1 ring');
  await enterText('Daily goal', '2.5');
  await pressButton('Set goal');
  await pressButton('Import 1 ring');
  await screen.findAllByText('Imported 1 ring.');

  expect(findRingsByName(app, 'Run')).toMatchObject([
    {goal: 2.5, streak: {current: 1}},
  ]);
});

it('asks before discarding an entered goal', async () => {
  await chooseFile(buildLoopZip([RUN_WITHOUT_DAILY_GOAL]));
  await pressButton('Set a daily goal for Run');
  await enterText('Daily goal', '2.5');
  await pressButton('Set goal');

  await pressButton('Back');

  expect(await screen.findByText('Leave without importing?')).toBeOnTheScreen();
});

it('says how many rings exceed the free limit', async () => {
  await chooseFile(buildLoopZip([...'ABCDEFG'].map(name => ({name}))));

  expect(screen.getByText('2 rings will arrive archived')).toBeOnTheScreen();
});

it('imports nothing and keeps the preview after a failure midway', async () => {
  const app = await chooseFile(buildLoopZip([READ, STRETCH]));
  failAtSecondRing(app);

  await pressButton('Import 2 rings');
  await screen.findByText(/disk full/);

  expect(findRingsByName(app, 'Read')).toEqual([]);
  expect(await screen.findByRole('checkbox', {name: 'Read'})).toBeChecked();
});

it('names the cause when the dates are ambiguous', async () => {
  await chooseFile(buildCircletCsv([{date: '01/02/2026'}]));

  expect(screen.getByText(/The dates are ambiguous/)).toBeOnTheScreen();
});
