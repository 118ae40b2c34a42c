import {buildDaySummary} from '../../test/support/buildDaySummary';
import {hasCompletionChanged} from './hasCompletionChanged';

/** Returns the progress of a ring with a goal of 50 after entries of `deltas`. */
function buildProgress(deltas, upcomingRestDays = []) {
  const todaySum = deltas.reduce((sum, delta) => sum + delta, 0);
  const today = buildDaySummary({value: todaySum});
  const todayEntries = deltas.map((delta, index) => ({
    id: `entry-${index}`,
    delta,
  }));
  return {today, todaySum, todayEntries, recentDays: [today], upcomingRestDays};
}

it.each([
  [false, 'a log below the goal', [10], [10, 10]],
  [false, 'a decrement below the goal', [40], [40, -10]],
  [false, 'a decrement that stays complete', [60], [60, -10]],
  [false, 'a log after an earlier decrement', [50, -20], [50, -20, 10]],
  [true, 'a completion', [40], [40, 10]],
  [true, 'a decrement that reopens the ring', [50], [50, -10]],
  [true, 'a completion and its reversal together', [40], [40, 10, -10]],
  [true, 'a late decrement and a completion together', [40], [40, -10, 10]],
])('returns %s for %s', (expected, _description, previousDeltas, deltas) => {
  expect(
    hasCompletionChanged(buildProgress(deltas), buildProgress(previousDeltas)),
  ).toBe(expected);
});

it('returns true for a new rest day', () => {
  expect(
    hasCompletionChanged(buildProgress([], ['2027-01-20']), buildProgress([])),
  ).toBe(true);
});
