import {
  buildChallenge,
  buildParticipant,
} from '../../../test/support/buildChallenge';
import {describeStatus, describeTiming} from './challengeText';

it.each([
  [{Maya: 0, Ben: 0}, 'No scores yet'],
  [{Maya: 0.3, Ben: 0.1}, 'You lead by 0.2 reps'],
  [{Maya: 10, 'Ben Okafor': 50, Sara: 45}, 'Ben leads you by 40 reps'],
  [
    {Maya: 10, 'Ben Okafor': 50, 'Ben Li': 0},
    'Ben Okafor leads you by 40 reps',
  ],
  [{Ben: 20, Maya: 20}, 'You and Ben are tied'],
  [{Maya: 20, Ben: 20, Sara: 20}, '3 people share the lead'],
])('describes the totals %j as "%s"', (totalsByName, expectedText) => {
  const participants = Object.entries(totalsByName).map(([name, total]) =>
    buildParticipant(name, total),
  );

  expect(describeStatus(buildChallenge({participants}), 'maya')).toBe(
    expectedText,
  );
});

it.each([
  [['maya'], 'You won'],
  [['ben'], 'Ben won'],
  [['ben', 'maya'], 'You and Ben tied'],
  [[], 'The winner has left'],
])('describes the winners %j as "%s"', (winnerIds, expectedText) => {
  const challenge = buildChallenge({status: 'finished', winnerIds});

  expect(describeStatus(challenge, 'maya')).toBe(expectedText);
});

it.each([
  ['pending', '2027-01-01', 'Starts Jan 5'],
  ['pending', '2027-01-04', 'Starts tomorrow'],
  ['active', '2027-01-05', '3 days left'],
  ['active', '2027-01-07', '1 day left'],
  ['active', '2027-01-08', 'Awaiting result'],
  ['finished', '2027-01-08', 'Ended Jan 7'],
])(
  'describes a challenge that is %s on %s as "%s"',
  (status, today, expectedText) => {
    expect(describeTiming(buildChallenge({status}), today)).toBe(expectedText);
  },
);
