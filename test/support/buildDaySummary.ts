/** Returns an active day with a goal of 50. `completed` follows from `value` unless overridden. */
export function buildDaySummary({value = 0, goal = 50, ...overrides} = {}) {
  return {
    ringId: 'pushups',
    day: '2027-01-04',
    value,
    goal,
    completed: value >= goal,
    active: true,
    ...overrides,
  };
}
