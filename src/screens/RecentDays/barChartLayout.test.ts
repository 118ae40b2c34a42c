import {buildDaySummary} from '../../../test/support/buildDaySummary';
import {computeAxisMaximum, listGoalSegments} from './barChartLayout';

describe('listGoalSegments', () => {
  it('starts a new segment where the goal changes', () => {
    const days = [50, 50, 100].map(goal =>
      buildDaySummary({goal, shade: 'zero'}),
    );

    expect(listGoalSegments(days)).toEqual([
      {goal: 50, startIndex: 0, endIndex: 1},
      {goal: 100, startIndex: 2, endIndex: 2},
    ]);
  });

  it.each(['inactive', 'untracked'])('omits an %s day', omittedShade => {
    const days = ['zero', omittedShade, 'zero'].map(shade =>
      buildDaySummary({shade}),
    );

    expect(listGoalSegments(days)).toEqual([
      {goal: 50, startIndex: 0, endIndex: 0},
      {goal: 50, startIndex: 2, endIndex: 2},
    ]);
  });
});

describe('computeAxisMaximum', () => {
  it.each([
    [0, 50],
    [80, 80],
  ])('fits a value of %d and a goal of 50', (value, expectedMaximum) => {
    expect(computeAxisMaximum([buildDaySummary({value})])).toBe(
      expectedMaximum,
    );
  });
});
