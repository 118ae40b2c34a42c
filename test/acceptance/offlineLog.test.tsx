import {screen, within} from '@testing-library/react-native';
import {setRingSharing} from '../../src/core/rings/ringThunks';
import {buildDeviceEntry} from '../support/buildDeviceEntry';
import {fetchVisibleRings} from '../support/friendActivity';
import {runInApp} from '../support/renderApp';
import {renderSignedInApp} from '../support/renderSignedInApp';
import {setUpTestServer} from '../support/setUpTestServer';
import {makeFriends, signInTestUser} from '../support/signInTestUser';
import {waitForEmptyQueue} from '../support/startSignedInStore';

const server = setUpTestServer();
let app;
let friend;

beforeEach(async () => {
  friend = await signInTestUser(server, 'Ben');
  app = await renderSignedInApp(server, 'Maya', {
    rings: [{name: 'Pushups', goal: 50}],
    seed: async maya => {
      await makeFriends(maya, friend);
      await maya.dispatch(setRingSharing(['pushups'], true));
    },
  });
  await runInApp(() => app.services.network.setOnline(false));
});

async function logWhileAppRuns() {
  await runInApp(() =>
    app.services.deviceSync.deliverEvent(buildDeviceEntry({delta: 10})),
  );
}

async function logBeforeAppLaunches() {
  app.services.deviceSync.writeEvent(buildDeviceEntry({delta: 10}));
  app = await app.relaunch();
}

describe.each([
  ['while the app runs', logWhileAppRuns],
  ['before the app launches', logBeforeAppLaunches],
])('an offline Quick Track log %s', (_description, logOnWidget) => {
  beforeEach(logOnWidget);

  it('appears in the app', () => {
    const row = screen.getByRole('button', {name: 'Pushups'});

    expect(within(row).getByText('10/50')).toBeVisible();
  });

  it('does not reach a friend while the phone is offline', async () => {
    expect(await runInApp(() => fetchVisibleRings(friend))).toMatchObject([
      {value: 0},
    ]);
  });

  it('reaches a friend once the phone is online', async () => {
    await runInApp(async () => {
      app.services.network.setOnline(true);
      await waitForEmptyQueue(app);
    });

    expect(await runInApp(() => fetchVisibleRings(friend))).toMatchObject([
      {value: 10},
    ]);
  });
});
