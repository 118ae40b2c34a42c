import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {addDays, listDays} from '../../../common/day';
import {renderApp, runInApp} from '../../../test/support/renderApp';
import {seedDayValues} from '../../../test/support/seedRings';
import {pressButton} from '../../../test/support/userActions';
import {logAmount} from '../../core/rings/logThunks';

const TODAY = '2027-01-04';
const ANY_BANNER = /badge earned/;

/** Launches with a streak of `dayCount` days that ends yesterday. */
function launchWithStreak(dayCount) {
  const days = listDays(addDays(TODAY, -dayCount), addDays(TODAY, -1));
  return renderApp({
    day: TODAY,
    rings: [{step: 50}],
    seed: testStore => seedDayValues(testStore, 'pushups', days),
  });
}

describe('the badge announcement', () => {
  afterEach(() => {
    jest.useRealTimers();
    AppState.currentState = 'active';
  });

  it('appears beside the celebration when the seventh day is completed', async () => {
    await launchWithStreak(6);

    await pressButton('Add 50 to Pushups');

    expect(screen.getByText('7-day badge earned!')).toBeOnTheScreen();
    expect(screen.getByText('All rings closed!')).toBeOnTheScreen();
  });

  it('does not block further presses of +', async () => {
    await launchWithStreak(6);

    await pressButton('Add 50 to Pushups');
    await pressButton('Add 50 to Pushups');

    expect(screen.getByText('100/50')).toBeOnTheScreen();
  });

  it('names only the highest of several new badges', async () => {
    await launchWithStreak(14);

    expect(screen.getByText('14-day badge earned!')).toBeOnTheScreen();
  });

  it('dismisses the lower badges with the highest', async () => {
    await launchWithStreak(14);

    await pressButton('Dismiss badge');

    expect(screen.queryByText(ANY_BANNER)).not.toBeOnTheScreen();
  });

  it('is not repeated after a relaunch', async () => {
    const app = await launchWithStreak(7);
    await pressButton('Dismiss badge');

    await app.relaunch();

    expect(screen.queryByText(ANY_BANNER)).not.toBeOnTheScreen();
  });

  it('closes by itself', async () => {
    const app = await launchWithStreak(6);
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });
    await runInApp(() => app.dispatch(logAmount('pushups', 50)));
    expect(screen.getByText(ANY_BANNER)).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(screen.queryByText(ANY_BANNER)).not.toBeOnTheScreen();
  });

  it('is not shown while the app is in the background', async () => {
    AppState.currentState = 'background';

    await launchWithStreak(7);

    expect(screen.queryByText(ANY_BANNER)).not.toBeOnTheScreen();
  });

  describe('while a sheet is open', () => {
    beforeEach(async () => {
      const app = await launchWithStreak(6);
      fireEvent(screen.getByLabelText('Add 50 to Pushups'), 'longPress');
      await runInApp(() => app.dispatch(logAmount('pushups', 50)));
    });

    it('is not shown', () => {
      expect(
        screen.queryByText(ANY_BANNER, {includeHiddenElements: true}),
      ).toBeNull();
    });

    it('appears once the sheet has closed', async () => {
      await pressButton('Close');

      expect(await screen.findByText('7-day badge earned!')).toBeOnTheScreen();
    });
  });
});
