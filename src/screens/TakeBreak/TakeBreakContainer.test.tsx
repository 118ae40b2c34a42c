import {screen} from '@testing-library/react-native';
import {renderApp, runInApp} from '../../../test/support/renderApp';
import {seedDayValues} from '../../../test/support/seedRings';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../../test/support/userActions';
import {markRestDays} from '../../core/rings/historyThunks';
import {selectRingProgress} from '../../core/rings/ringSelectors';
import {deleteRing} from '../../core/rings/ringThunks';

let app;

/** Opens the screen for Pushups on January 4. Its last completed day is January 1. */
async function openTakeBreak(storedRange?) {
  app = await renderApp({
    rings: [{}, {name: 'Water'}],
    seed: async testStore => {
      await seedDayValues(testStore, 'pushups', ['2027-01-01']);
      if (storedRange) {
        await testStore.dispatch(
          markRestDays(['pushups', 'water'], storedRange),
        );
      }
    },
  });
  await pressButton('Pushups');
  await pressButton('Take a break');
}

async function submitRange(startDay, endDay) {
  await enterText('First day', startDay);
  await enterText('Last day', endDay);
  await pressButton(/^Mark .*rest days?$/);
}

function getProgress(ringId) {
  return selectRingProgress(app.getState(), ringId);
}

describe('taking a break', () => {
  it('repairs a streak with a past range', async () => {
    await openTakeBreak();

    await submitRange('2027-01-02', '2027-01-03');

    expect(
      await screen.findByLabelText('Current streak, 1 day'),
    ).toBeOnTheScreen();
  });

  it('marks only the selected ring', async () => {
    await openTakeBreak();

    await submitRange('2027-01-09', '2027-01-10');

    expect(getProgress('pushups').upcomingRestDays).toEqual([
      '2027-01-09',
      '2027-01-10',
    ]);
    expect(getProgress('water').upcomingRestDays).toEqual([]);
  });

  it('marks all rings', async () => {
    await openTakeBreak();
    await pressButton('Break from');
    await pressControl('radio', 'All rings');

    await submitRange('2027-01-09', '2027-01-09');

    expect(getProgress('pushups').upcomingRestDays).toEqual(['2027-01-09']);
    expect(getProgress('water').upcomingRestDays).toEqual(['2027-01-09']);
  });

  it('falls back to all rings when the selected ring is deleted', async () => {
    await openTakeBreak();
    await runInApp(() => app.dispatch(deleteRing('pushups')));

    await submitRange('2027-01-09', '2027-01-09');

    expect(getProgress('water').upcomingRestDays).toEqual(['2027-01-09']);
  });

  it('rejects a range beyond the limit', async () => {
    await openTakeBreak();

    await submitRange('2027-01-09', '9999-01-01');

    expect(
      screen.getByText('Choose a last day within the next 365 days.'),
    ).toBeOnTheScreen();
    expect(getProgress('pushups').upcomingRestDays).toEqual([]);
  });
});

describe('ending a break that has begun', () => {
  beforeEach(async () => {
    await openTakeBreak({startDay: '2027-01-02', endDay: '2027-01-08'});
    await pressButton('End break, Jan 2 – Jan 8, All rings');
    await pressButton('End break');
  });

  it('removes its days from today on', () => {
    expect(getProgress('pushups').upcomingRestDays).toEqual([]);
  });

  it('keeps the streak', () => {
    expect(getProgress('pushups').streak.current).toBe(1);
  });

  it('lists the days already taken, which can be removed too', async () => {
    await pressButton('Remove break, Jan 2 – Jan 3, All rings');
    await pressButton('Remove break');

    expect(getProgress('pushups').streak.current).toBe(0);
  });
});
