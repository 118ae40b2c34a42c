import {computeProgress, convertToPercent} from './progress';

it.each([
  [0, 50, 0],
  [29, 100, 29],
  [2, 3, 66],
  [99_999.999, 100_000, 99],
  [50, 50, 100],
  [70, 50, 100],
])('shows %d of %d as %i percent', (value, goal, expected) => {
  expect(convertToPercent(computeProgress(value, goal))).toBe(expected);
});

it('rejects a goal of 0', () => {
  expect(() => computeProgress(1, 0)).toThrow(
    'goal must be positive, received 0',
  );
});
