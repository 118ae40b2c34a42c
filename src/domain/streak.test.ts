import {addDays} from '../../common/day';
import {computeStreak} from './streak';

const COMPLETED = {active: true, completed: true};
const INCOMPLETE = {active: true, completed: false};
const INACTIVE = {active: false, completed: false};
const INACTIVE_COMPLETED = {active: false, completed: true};

/** Returns consecutive days from 2027-01-01. */
function buildDaySummaries(states) {
  return states.map((state, index) => ({
    day: addDays('2027-01-01', index),
    ...state,
  }));
}

it.each([
  ['counts today once it is completed', [COMPLETED, COMPLETED, COMPLETED], 3],
  [
    'continues while today is incomplete',
    [COMPLETED, COMPLETED, INCOMPLETE],
    2,
  ],
  ['restarts after a missed day', [COMPLETED, INCOMPLETE, COMPLETED], 1],
  ['skips an inactive day', [COMPLETED, INACTIVE, COMPLETED], 2],
  [
    'ignores a completion on an inactive day',
    [COMPLETED, INACTIVE_COMPLETED, COMPLETED],
    2,
  ],
  [
    'counts a completed day after today',
    [COMPLETED, COMPLETED, COMPLETED, COMPLETED],
    4,
  ],
  ['is 0 without history', [], 0],
])('the current streak %s', (_name, states, expected) => {
  const streak = computeStreak(buildDaySummaries(states), '2027-01-03');

  expect(streak.current).toBe(expected);
});

it('keeps the best streak after it ends', () => {
  const daySummaries = buildDaySummaries([
    COMPLETED,
    COMPLETED,
    INCOMPLETE,
    INCOMPLETE,
  ]);

  expect(computeStreak(daySummaries, '2027-01-04')).toEqual({
    current: 0,
    best: 2,
  });
});
