import {summarizeFriendDay} from './friendDay';

function buildFriend(ringOverrides) {
  const rings = ringOverrides.map(overrides => ({
    day: '2027-01-04',
    value: 25,
    goal: 50,
    active: true,
    ...overrides,
  }));
  return {today: '2027-01-04', rings};
}

it.each([
  ['noRings', []],
  ['noUpdate', [{day: '2027-01-03'}]],
  ['restDay', [{active: false}]],
  ['active', [{active: false}, {}]],
])('reports the status %s', (expectedStatus, rings) => {
  expect(summarizeFriendDay(buildFriend(rings), false).status).toBe(
    expectedStatus,
  );
});

it('has no update once the friend’s day has ended', () => {
  expect(summarizeFriendDay(buildFriend([{}]), true).status).toBe('noUpdate');
});

it('counts only today’s active rings', () => {
  const friend = buildFriend([
    {value: 60},
    {value: 25},
    {value: 50, active: false},
    {value: 50, day: '2027-01-03'},
  ]);

  expect(summarizeFriendDay(friend, false)).toMatchObject({
    completedCount: 1,
    remainingCount: 1,
    percent: 75,
  });
});
