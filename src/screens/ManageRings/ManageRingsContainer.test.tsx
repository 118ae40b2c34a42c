import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp, runInApp} from '../../../test/support/renderApp';
import {seedCounter} from '../../../test/support/seedRings';
import {
  enterText,
  pressButton,
  pressControl,
  pressInModal,
} from '../../../test/support/userActions';
import {
  selectClusterRings,
  selectClusters,
} from '../../core/rings/ringSelectors';

let app;

function listClusterNames() {
  return selectClusters(app.getState()).map(cluster => cluster.name);
}

function listDailyRingNames() {
  return selectClusterRings(app.getState(), 'daily').map(ring => ring.name);
}

async function archivePushups() {
  await pressButton('Edit Pushups');
  await pressButton('Archive');
  await pressInModal('button', 'Archive');
}

beforeEach(async () => {
  app = await renderApp({
    pro: true,
    rings: [{name: 'Pushups'}, {name: 'Squats'}],
    seed: seedCounter,
  });
  await pressButton('Manage rings');
});

it('creates a session cluster', async () => {
  await pressButton('New cluster');
  await enterText('Cluster name', 'Gym');
  await pressControl('tab', 'Session counters');

  await pressButton('Create cluster');

  expect(selectClusters(app.getState()).at(-1)).toMatchObject({
    name: 'Gym',
    kind: 'session',
  });
});

it('renames a cluster', async () => {
  await pressButton('Options for Daily');
  await pressButton('Rename');
  await enterText('Cluster name', 'Morning');

  await pressButton('Save name');

  expect(listClusterNames()).toEqual(['Morning', 'Game night']);
});

it('reorders clusters', async () => {
  await pressButton('Options for Daily');

  await pressButton('Move down');

  expect(listClusterNames()).toEqual(['Game night', 'Daily']);
});

it('deletes a cluster after confirmation', async () => {
  await pressButton('Options for Daily');
  await pressButton('Delete cluster');

  await pressButton('Delete');

  expect(listClusterNames()).toEqual(['Game night']);
});

it('counts archived rings in the deletion warning', async () => {
  await archivePushups();

  await pressButton('Options for Daily');
  await pressButton('Delete cluster');

  expect(await screen.findByText(/2 rings \(1 archived\)/)).toBeOnTheScreen();
});

it('reorders rings with the VoiceOver action', async () => {
  const handle = screen.getByRole('button', {name: 'Reorder Pushups'});

  await runInApp(() =>
    fireEvent(handle, 'accessibilityAction', {
      nativeEvent: {actionName: 'moveDown'},
    }),
  );

  expect(listDailyRingNames()).toEqual(['Squats', 'Pushups']);
});

it('restores an archived ring to the end of its cluster', async () => {
  await archivePushups();

  await pressButton('Restore Pushups');

  expect(listDailyRingNames()).toEqual(['Squats', 'Pushups']);
});
