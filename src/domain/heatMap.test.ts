import {shadeDay} from './heatMap';

const BOUNDS = {historyStartDay: '2027-01-04', today: '2027-01-13'};

/** Shades `day` for a Monday-to-Friday ring with a goal of 50. */
function getShade(day, {value = 0, isRestDay = false} = {}) {
  const history = {
    ringId: 'pushups',
    revisions: [
      {effectiveDay: '2027-01-04', goal: 50, activeDays: [1, 2, 3, 4, 5]},
    ],
    valuesByDay: new Map([[day, value]]),
    restDays: new Set(isRestDay ? [day] : []),
  };
  return shadeDay(history, day, BOUNDS).shade;
}

describe('shadeDay', () => {
  it.each([
    [0, 'zero'],
    [0.001, 'belowHalf'],
    [24.999, 'belowHalf'],
    [25, 'belowGoal'],
    [49.999, 'belowGoal'],
    [50, 'complete'],
    [80, 'complete'],
  ])('shades %d of 50 as %s', (value, expectedShade) => {
    expect(getShade('2027-01-05', {value})).toBe(expectedShade);
  });

  it('shades a completed off-day as inactive', () => {
    expect(getShade('2027-01-09', {value: 50})).toBe('inactive');
  });

  it.each(['2027-01-01', '2027-01-05', '2027-01-14'])(
    'shades the rest day %s as inactive',
    day => {
      expect(getShade(day, {isRestDay: true})).toBe('inactive');
    },
  );

  it('does not shade a day before the history as missed', () => {
    expect(getShade('2027-01-01')).toBe('untracked');
  });

  it('does not shade a future day as missed', () => {
    expect(getShade('2027-01-14')).toBe('untracked');
  });
});
