import {summarizeCluster} from './clusterSummary';

const EXCEEDED = {value: 150, goal: 50, completed: true, active: true};
const NOT_STARTED = {value: 0, goal: 50, completed: false, active: true};
const INACTIVE = {...NOT_STARTED, active: false};

it('does not let an exceeded goal compensate for another ring', () => {
  expect(summarizeCluster([EXCEEDED, NOT_STARTED])).toEqual({
    completedCount: 1,
    remainingCount: 1,
    percent: 50,
  });
});

it('ignores inactive rings', () => {
  expect(summarizeCluster([EXCEEDED, INACTIVE])).toEqual({
    completedCount: 1,
    remainingCount: 0,
    percent: 100,
  });
});

it('has no percent without an active ring', () => {
  expect(summarizeCluster([INACTIVE]).percent).toBeNull();
});
