import {screen} from '@testing-library/react-native';
import {LIGHT_COLORS} from '../../src/theme/colors';
import {renderApp} from '../support/renderApp';
import {openTab, pressButton} from '../support/userActions';

describe('on Thursday, a Mon/Wed/Fri ring that was completed on Monday and Wednesday', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({
      day: '2027-01-04',
      rings: [{activeDays: [1, 3, 5], step: 50}],
    });
    await pressButton('Add 50 to Pushups');
    await app.moveToDay('2027-01-06');
    await pressButton('Add 50 to Pushups');
    await app.moveToDay('2027-01-07');
  });

  it('has a streak of 2', async () => {
    await pressButton('Pushups');

    expect(screen.getByLabelText('Current streak, 2 days')).toBeOnTheScreen();
  });

  it('shows Tuesday in gray in the heat map', async () => {
    await openTab('History');

    expect(await screen.findByTestId('cell-2027-01-05')).toHaveStyle({
      backgroundColor: LIGHT_COLORS.track,
    });
  });

  it('describes Tuesday as a rest day to VoiceOver', async () => {
    await openTab('History');

    expect(
      await screen.findByLabelText('Tuesday, January 5'),
    ).toHaveAccessibilityValue({text: 'Rest day'});
  });

  it('has a completion rate of 100%', async () => {
    await openTab('History');

    expect(
      await screen.findByLabelText('Completion, 100%, 2 of 2 days'),
    ).toBeOnTheScreen();
  });

  it('ends its streak once Friday has been missed', async () => {
    await pressButton('Pushups');

    await app.moveToDay('2027-01-09');

    expect(screen.getByLabelText('Current streak, 0 days')).toBeOnTheScreen();
  });
});
