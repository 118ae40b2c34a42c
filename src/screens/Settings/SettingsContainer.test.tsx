import {fireEvent, screen} from '@testing-library/react-native';
import {HEALTH_METRICS} from '../../../common/ringSource';
import {renderApp, runInApp} from '../../../test/support/renderApp';
import {openTab, pressButton} from '../../../test/support/userActions';

let app;
let services;

beforeEach(async () => {
  app = await renderApp({rings: [{}]});
  services = app.services;
  await openTab('Settings');
});

describe('Pro', () => {
  it('shows the status after a purchase', async () => {
    await pressButton('Get Circlet Pro');

    await pressButton(/^Buy Pro/);

    expect(
      screen.getByRole('heading', {name: 'You have Pro'}),
    ).toBeOnTheScreen();
  });

  it('restores an earlier purchase', async () => {
    services.billing.isOwned = true;

    await pressButton('Restore purchases');

    expect(
      screen.getByRole('heading', {name: 'You have Pro'}),
    ).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await pressButton('Restore purchases');

    expect(
      await screen.findByText(/no Pro purchase to restore/),
    ).toBeOnTheScreen();
  });
});

describe('weekly summary', () => {
  it('is scheduled once notifications are allowed', async () => {
    await pressButton('Allow notifications');

    expect(await services.push.listPending()).toMatchObject([
      {day: '2027-01-10', time: '19:00'},
    ]);
  });

  it('is cancelled by its switch', async () => {
    await pressButton('Allow notifications');

    fireEvent(
      screen.getByRole('switch', {name: 'Weekly summary'}),
      'valueChange',
      false,
    );
    await runInApp();

    expect(await services.push.listPending()).toEqual([]);
  });

  it('says how to allow notifications after a denial', async () => {
    services.push.promptResult = 'denied';

    await pressButton('Allow notifications');

    expect(screen.getByText(/turn on Allow Notifications/)).toBeOnTheScreen();
  });
});

describe('health permissions', () => {
  it('requests every metric, so that the Settings app lists them', async () => {
    await pressButton('Health permissions');

    expect(services.health.requestedMetrics).toEqual(HEALTH_METRICS);
  });

  it('opens the Settings app', async () => {
    await pressButton('Health permissions');

    await pressButton('Open Settings');

    expect(services.links.openedUrls).toEqual(['app-settings:']);
  });
});

it.each([
  ['Help and support', '/support'],
  ['Privacy policy', '/privacy'],
])('opens %s on the server', async (label, path) => {
  await pressButton(label);

  expect(services.links.openedUrls).toEqual([services.apiUrl + path]);
});

it('shows the address of a link that cannot be opened', async () => {
  jest
    .spyOn(services.links, 'openUrl')
    .mockRejectedValue(new Error('no browser'));

  await pressButton('Privacy policy');

  expect(
    await screen.findByText(`Couldn’t open ${services.apiUrl}/privacy.`),
  ).toBeOnTheScreen();
});

it('shows the version in About', async () => {
  await pressButton('About Circlet');

  expect(screen.getByText(`Version ${services.appVersion}`)).toBeOnTheScreen();
});
