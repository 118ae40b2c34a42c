import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../test/support/renderApp';
import {seedDayValues} from '../../../test/support/seedRings';
import {
  enterText,
  openTab,
  pressButton,
} from '../../../test/support/userActions';
import {selectRingProgress} from '../../core/rings/ringSelectors';

const MISSED_DAY_LABEL = 'Saturday, January 2';

async function saveDayValue(dayLabel, text) {
  await pressButton(dayLabel);
  await enterText('Total for the day', text);
  await pressButton('Save');
}

function findDay(name, text) {
  return screen.findByRole('button', {name, value: {text}});
}

describe('editing a day of a manual ring', () => {
  let app;

  function getStreakLength() {
    return selectRingProgress(app.getState(), 'pushups').streak.current;
  }

  beforeEach(async () => {
    app = await renderApp({
      rings: [{}],
      seed: testStore =>
        seedDayValues(testStore, 'pushups', ['2027-01-01', '2027-01-03']),
    });
    await openTab('History');
  });

  it('repairs the streak with a forgotten value', async () => {
    await saveDayValue(MISSED_DAY_LABEL, '50');

    expect(getStreakLength()).toBe(3);
  });

  it('replaces the stored value', async () => {
    await saveDayValue('Sunday, January 3', '0');

    expect(
      await findDay('Sunday, January 3', '0 of 50 reps'),
    ).toBeOnTheScreen();
  });

  it('accepts a day before the history starts', async () => {
    await pressButton('Previous month');

    await saveDayValue('Thursday, December 31', '30');

    expect(
      await findDay('Thursday, December 31', '30 of 50 reps'),
    ).toBeOnTheScreen();
  });

  it('repairs the streak with a rest day', async () => {
    await pressButton(MISSED_DAY_LABEL);

    await pressButton('Mark as rest day');

    expect(getStreakLength()).toBe(2);
  });

  it('removes a rest day', async () => {
    await pressButton(MISSED_DAY_LABEL);
    await pressButton('Mark as rest day');
    await findDay(MISSED_DAY_LABEL, 'Rest day');

    await pressButton(MISSED_DAY_LABEL);
    await pressButton('Remove rest day');

    expect(await findDay(MISSED_DAY_LABEL, '0 of 50 reps')).toBeOnTheScreen();
  });

  it('is disabled for a future day', async () => {
    expect(await screen.findByLabelText('Tuesday, January 5')).toBeDisabled();
  });

  it.each([
    ['', 'Enter a number.'],
    ['50.5.5', 'Enter a number with up to three decimals.'],
    ['-50', 'Enter 0 or more.'],
    ['100001', 'Enter 100,000 or less.'],
  ])('rejects %j and changes nothing', async (text, expectedMessage) => {
    const ringsState = app.getState().rings;

    await saveDayValue(MISSED_DAY_LABEL, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(app.getState().rings).toBe(ringsState);
  });

  it('keeps the typed value when the write fails', async () => {
    await pressButton(MISSED_DAY_LABEL);
    await enterText('Total for the day', '45');
    jest
      .spyOn(app.services.database, 'runTransaction')
      .mockRejectedValueOnce(new Error('disk is full'));

    await pressButton('Save');

    expect(await screen.findByText(/disk is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Total for the day')).toHaveDisplayValue('45');
  });
});

describe('editing a day of a health ring', () => {
  it('offers a rest day but no value', async () => {
    await renderApp({rings: [{name: 'Steps', source: 'steps', unit: 'steps'}]});
    await openTab('History');

    await pressButton(MISSED_DAY_LABEL);

    expect(await screen.findByLabelText('Mark as rest day')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Total for the day')).not.toBeOnTheScreen();
  });
});

describe('a sheet that is open when the month ends', () => {
  beforeEach(async () => {
    const {moveToDay} = await renderApp({rings: [{}], day: '2027-01-31'});
    await openTab('History');
    await pressButton('Today, Sunday, January 31');
    await enterText('Total for the day', '45');
    await moveToDay('2027-02-01', '00:00');
  });

  it('keeps the typed value', () => {
    expect(screen.getByLabelText('Total for the day')).toHaveDisplayValue('45');
  });

  it('closes onto the new month', async () => {
    await pressButton('Save');

    expect(
      await screen.findByRole('heading', {name: 'February 2027'}),
    ).toBeOnTheScreen();
  });
});
