import {screen} from '@testing-library/react-native';
import {HEALTH_METRICS} from '../../common/ringSource';
import {createTestServices} from '../support/createTestServices';
import {renderApp, runInApp} from '../support/renderApp';
import {pressButton, pressControl} from '../support/userActions';

const NO_ACCESS_TEXT = 'No access – open Settings';

let services;

async function addHealthRing(sourceLabel) {
  await pressButton('Add ring');
  await pressButton('Source');
  await pressControl('radio', sourceLabel);
  await pressButton('Save');
}

beforeEach(async () => {
  services = await createTestServices({day: '2027-01-04'});
  services.health.setDailySum('steps', '2027-01-04', 6000);
  HEALTH_METRICS.forEach(metric => services.health.setReadable(metric, false));
  await renderApp({services, rings: [{}]});
});

describe('a Steps ring added without health access', () => {
  beforeEach(() => addHealthRing('Steps'));

  it('shows the no-access message', async () => {
    expect(await screen.findByText(NO_ACCESS_TEXT)).toBeOnTheScreen();
  });

  it('stays at 0', async () => {
    expect(await screen.findByText('0/10,000')).toBeOnTheScreen();
  });

  it('does not affect manual logging', async () => {
    await pressButton('Add 10 to Pushups');

    expect(screen.getByText('10/50')).toBeOnTheScreen();
  });

  it('explains that Health may have no data', async () => {
    await pressButton(NO_ACCESS_TEXT);

    expect(
      await screen.findByText(/or Health has no data yet/),
    ).toBeOnTheScreen();
  });

  it('leads to the Settings app', async () => {
    await pressButton(NO_ACCESS_TEXT);

    await pressButton('Open Settings');

    expect(services.links.openedUrls).toEqual(['app-settings:']);
  });

  describe('after the user grants access and returns', () => {
    beforeEach(async () => {
      delete services.health.unavailabilityByMetric.steps;
      await runInApp(services.lifecycle.emitForeground);
    });

    it('fills', async () => {
      expect(await screen.findByText('6,000/10,000')).toBeOnTheScreen();
    });

    it('removes the message', () => {
      expect(screen.queryByText(NO_ACCESS_TEXT)).toBeNull();
    });
  });
});

it('says that a watch-only ring without data needs a watch', async () => {
  await addHealthRing('Stand hours, needs a watch');

  expect(await screen.findByText('Needs a watch')).toBeOnTheScreen();
});
