import {screen} from '@testing-library/react-native';
import {renderApp, runInApp} from '../../../test/support/renderApp';
import {seedCounter, seedDayValues} from '../../../test/support/seedRings';
import {
  openTab,
  pressButton,
  pressControl,
  pressInModal,
} from '../../../test/support/userActions';
import {logAmount} from '../../core/rings/logThunks';
import {archiveRing} from '../../core/rings/ringThunks';
import {RecentDaysView} from '../RecentDays/RecentDaysView';
import {HeatMapView} from './HeatMapView';
import {RingPicker} from './RingPicker';

const TODAY_LABEL = 'Today, Monday, January 4';

async function openHistory(options = {}) {
  const app = await renderApp({rings: [{}], ...options});
  await openTab('History');
  return app;
}

async function findSpokenValue(label) {
  return (await screen.findByLabelText(label)).props.accessibilityValue.text;
}

describe('History', () => {
  it('shows an empty state when there are only counters', async () => {
    await openHistory({rings: [], seed: seedCounter});

    expect(screen.getByText('No history yet')).toBeOnTheScreen();
  });

  it('shows the days of an archived ring', async () => {
    await openHistory({
      rings: [{}, {name: 'Water'}],
      seed: async testStore => {
        await seedDayValues(testStore, 'pushups', ['2027-01-02'], 20);
        await testStore.dispatch(archiveRing('pushups'));
      },
    });

    await pressControl('radio', 'Pushups (archived)');

    expect(await findSpokenValue('Saturday, January 2')).toBe('20 of 50 reps');
  });

  it('opens a month from the year heat map', async () => {
    await openHistory({pro: true});
    await pressControl('tab', 'Year');
    await pressButton('Previous year');

    await pressButton('March 2026');

    expect(await screen.findByLabelText('Sunday, March 1')).toBeOnTheScreen();
  });

  it('moves to the new month at midnight', async () => {
    const app = await openHistory({day: '2027-01-31'});

    await app.moveToDay('2027-02-01', '00:00');

    expect(
      await screen.findByLabelText('Today, Monday, February 1'),
    ).toBeOnTheScreen();
  });

  it('shows a log that arrives while it is open', async () => {
    const app = await openHistory();

    await runInApp(() => app.dispatch(logAmount('pushups', 10)));
    await runInApp();

    expect(await findSpokenValue(TODAY_LABEL)).toBe('10 of 50 reps');
  });

  it('loads again after a failed read', async () => {
    const {services} = await openHistory();
    jest
      .spyOn(services.database, 'runTransaction')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await pressButton('Previous month');

    await pressButton('Try again');

    expect(
      await screen.findByLabelText('Thursday, December 31'),
    ).toBeOnTheScreen();
  });
});

describe('History, after + is pressed on the Rings tab', () => {
  // A container that renders passes its view a new props object.
  function getViewProps(viewType) {
    return screen.UNSAFE_getByType(viewType).props;
  }

  beforeEach(async () => {
    await openHistory();
    await openTab('Rings');
  });

  it('has not rendered', async () => {
    const viewTypes = [RingPicker, HeatMapView, RecentDaysView];
    const previousProps = viewTypes.map(getViewProps);

    await pressButton('Add 10 to Pushups');

    const renderedTypes = viewTypes.filter(
      (viewType, index) => getViewProps(viewType) !== previousProps[index],
    );
    expect(renderedTypes).toEqual([]);
  });

  it('shows the log when it is opened again', async () => {
    await pressButton('Add 10 to Pushups');

    await openTab('History');

    expect(await findSpokenValue(TODAY_LABEL)).toBe('10 of 50 reps');
  });
});

describe('History for a free user', () => {
  beforeEach(async () => {
    await openHistory({
      seed: testStore =>
        seedDayValues(testStore, 'pushups', ['2026-12-05', '2026-12-06'], 20),
    });
    await pressButton('Previous month');
  });

  it('locks the days before the last 30', async () => {
    expect(await findSpokenValue('Saturday, December 5')).toBe(
      'Locked, needs Pro',
    );
    expect(await findSpokenValue('Sunday, December 6')).toBe('20 of 50 reps');
  });

  it('omits locked days from the statistics', async () => {
    expect(await screen.findByLabelText('Total, 20, reps')).toBeOnTheScreen();
  });

  it('opens a locked day after Pro is bought on the Paywall', async () => {
    await pressButton('Saturday, December 5');

    await pressButton(/^Buy Pro/);

    expect(
      await screen.findByLabelText('Total for the day'),
    ).toHaveDisplayValue('20');
  });

  it('keeps the day locked when the Paywall is closed', async () => {
    await pressButton('Saturday, December 5');

    await pressButton('Close');

    expect(await findSpokenValue('Saturday, December 5')).toBe(
      'Locked, needs Pro',
    );
  });
});

it('selects a ring from the list of all rings', async () => {
  await renderApp({rings: [{}, {name: 'Water'}]});
  await openTab('History');
  await pressButton('Show all rings');

  await pressInModal('radio', 'Water');

  expect(await screen.findByRole('radio', {name: 'Water'})).toBeChecked();
});
