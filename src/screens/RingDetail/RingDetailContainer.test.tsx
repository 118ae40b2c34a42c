import {screen} from '@testing-library/react-native';
import {listDays} from '../../../common/day';
import {buildRingUrl} from '../../../common/deepLinks';
import {renderApp, runInApp} from '../../../test/support/renderApp';
import {seedCounter, seedDayValues} from '../../../test/support/seedRings';
import {pressButton, pressControl} from '../../../test/support/userActions';
import {importDeviceEvents, logAmount} from '../../core/rings/logThunks';
import {archiveRing, deleteRing, updateRing} from '../../core/rings/ringThunks';

async function openRingDetail(ringId, options = {}) {
  const app = await renderApp({rings: [{}], ...options});
  await runInApp(() => app.services.links.emitUrl(buildRingUrl(ringId)));
  await runInApp();
  return app;
}

describe('Ring Detail', () => {
  it('logs a step', async () => {
    await openRingDetail('pushups');

    await pressButton('Add 10 to Pushups');

    expect(screen.getByLabelText('Today’s progress')).toHaveAccessibilityValue({
      text: '10 of 50 reps, 20%',
    });
  });

  it('shows the local time and the device of an entry', async () => {
    const entry = {
      id: 'entry-1',
      type: 'log',
      ringId: 'pushups',
      day: '2027-01-04',
      at: '2027-01-04T13:30:00.000Z',
      device: 'watch',
      delta: 10,
    };

    await openRingDetail('pushups', {
      timeZone: 'America/Chicago',
      seed: ({dispatch}) => dispatch(importDeviceEvents([entry])),
    });

    expect(screen.getByText('7:30 AM · Apple Watch')).toBeOnTheScreen();
  });

  it('shows the entries before the latest three on request', async () => {
    await openRingDetail('pushups', {
      seed: ({dispatch}) =>
        Promise.all(
          [1, 2, 3, 4].map(amount => dispatch(logAmount('pushups', amount))),
        ),
    });

    await pressButton('Show earlier entries');

    expect(screen.getAllByLabelText(/^Undo/)).toHaveLength(4);
  });

  it('describes each day of the chart with its own goal', async () => {
    await openRingDetail('pushups', {
      seed: async testStore => {
        await seedDayValues(testStore, 'pushups', ['2027-01-03']);
        await testStore.dispatch(updateRing('pushups', {goal: 100}));
      },
    });

    expect(screen.getByLabelText('Last 7 days')).toHaveAccessibilityValue({
      text: 'Jan 3: 50 of 50 reps, complete. Jan 4: 0 of 100 reps',
    });
  });

  it('switches the chart to 30 days', async () => {
    await openRingDetail('pushups', {
      seed: testStore =>
        seedDayValues(testStore, 'pushups', ['2026-12-05', '2026-12-06']),
    });

    await pressControl('tab', '30 days');

    expect(screen.getByLabelText('Last 30 days')).toHaveAccessibilityValue({
      text: /^Dec 6: 50 of 50 reps/,
    });
  });

  it('keeps a badge after its streak has ended', async () => {
    await openRingDetail('pushups', {
      seed: testStore =>
        seedDayValues(
          testStore,
          'pushups',
          listDays('2026-12-01', '2026-12-07'),
        ),
    });

    expect(screen.getByLabelText('7-day badge, earned')).toBeOnTheScreen();
    expect(screen.getByLabelText('14-day badge, locked')).toBeOnTheScreen();
  });

  it('opens History with its ring selected', async () => {
    await openRingDetail('water', {rings: [{}, {name: 'Water'}]});

    await pressButton('View history');

    expect(await screen.findByRole('radio', {name: 'Water'})).toBeChecked();
  });

  it('shows a health ring’s access notice and no entries', async () => {
    await openRingDetail('steps', {
      rings: [{name: 'Steps', source: 'steps'}],
      seed: ({services}) => {
        services.health.unavailabilityByMetric.steps = 'denied';
      },
    });

    expect(screen.getByText('No access – open Settings')).toBeOnTheScreen();
    expect(screen.queryByText('Today’s entries')).not.toBeOnTheScreen();
  });

  it('offers no logging for an archived ring', async () => {
    await openRingDetail('pushups', {
      seed: ({dispatch}) => dispatch(archiveRing('pushups')),
    });

    expect(screen.getByText('This ring is archived')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add 10 to Pushups')).not.toBeOnTheScreen();
  });

  it.each([
    ['life', 'This is a counter'],
    ['deleted', 'Ring not found'],
  ])('explains a link to the id %j', async (ringId, expectedTitle) => {
    await openRingDetail(ringId, {seed: seedCounter});

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('closes when its ring is deleted', async () => {
    const app = await openRingDetail('pushups', {rings: [{}, {name: 'Water'}]});

    await runInApp(() => app.dispatch(deleteRing('pushups')));

    expect(await screen.findByLabelText('Add 10 to Water')).toBeOnTheScreen();
  });
});
