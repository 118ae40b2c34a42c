import {screen} from '@testing-library/react-native';
import {HEALTH_METRICS} from '../../../common/ringSource';
import {renderApp} from '../../../test/support/renderApp';
import {
  pressButton,
  pressControl,
  swipeToPage,
} from '../../../test/support/userActions';
import {selectClusters} from '../../core/rings/ringSelectors';

async function renderPanel(pageIndex, options = {}) {
  const app = await renderApp({onboarded: false, ...options});
  await swipeToPage(pageIndex);
  return app;
}

it('opens on the first panel at the first launch', async () => {
  await renderApp({onboarded: false});

  expect(screen.getByText('A ring for anything')).toBeOnTheScreen();
});

it('moves to the next panel on Continue', async () => {
  await renderPanel(0);

  await pressButton('Continue');

  expect(screen.getByText('Log from anywhere')).toBeOnTheScreen();
});

describe('Restore or import', () => {
  it('opens Your data', async () => {
    await renderPanel(0);

    await pressButton('Restore or import');

    expect(await screen.findByText('Restore from a backup')).toBeOnTheScreen();
  });

  it('creates no cluster', async () => {
    const {getState} = await renderPanel(0);

    await pressButton('Restore or import');

    expect(selectClusters(getState())).toEqual([]);
  });
});

describe('permissions', () => {
  it('requests none unless the user asks', async () => {
    const {services} = await renderPanel(2);

    await pressButton('Create my first cluster');

    expect(services.push.permission).toBe('undetermined');
    expect(services.health.requestedMetrics).toEqual([]);
  });

  it('requests every health metric', async () => {
    const {services} = await renderPanel(1);

    await pressButton('Set up Apple Health');

    expect(services.health.requestedMetrics).toEqual(HEALTH_METRICS);
  });

  it.each([
    ['granted', 'On'],
    ['denied', 'Off'],
  ])('shows a %s notification permission as %s', async (answer, expected) => {
    const {services} = await renderPanel(1);
    services.push.promptResult = answer;

    await pressButton('Set up notifications');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('the first cluster', () => {
  it.each([
    ['Daily rings', 'daily'],
    ['Session counters', 'session'],
  ])('is created from the choice %s', async (label, kind) => {
    const {getState} = await renderPanel(2);

    await pressControl('radio', label);
    await pressButton('Create my first cluster');

    expect(selectClusters(getState())).toMatchObject([{kind}]);
  });

  it('leads to the Ring Editor', async () => {
    await renderPanel(2);

    await pressButton('Create my first cluster');

    expect(await screen.findByText('New ring')).toBeOnTheScreen();
  });

  it('is not created twice after an interrupted onboarding', async () => {
    const {getState} = await renderPanel(2, {rings: [{}]});

    await pressButton('Create my first cluster');

    expect(selectClusters(getState())).toHaveLength(1);
  });

  it('can be retried after a failed write', async () => {
    const {services} = await renderPanel(2);
    services.database.onStatement = sql => {
      if (sql.includes('INSERT INTO clusters')) {
        throw new Error('disk full');
      }
    };

    await pressButton('Create my first cluster');

    expect(screen.getByRole('alert', {name: /disk full/})).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Create my first cluster'}),
    ).toBeEnabled();
  });
});

describe('after Skip', () => {
  it('shows the empty Rings tab', async () => {
    await renderPanel(0);

    await pressButton('Skip');

    expect(await screen.findByText(/No rings yet/)).toBeOnTheScreen();
  });

  it('does not return at the next launch', async () => {
    const {relaunch} = await renderPanel(0);
    await pressButton('Skip');

    await relaunch();

    expect(screen.getByLabelText('Tab bar')).toBeOnTheScreen();
  });

  it('does not show What’s New', async () => {
    await renderPanel(0);

    await pressButton('Skip');

    expect(screen.queryByText(/What’s new/i)).not.toBeOnTheScreen();
  });
});
