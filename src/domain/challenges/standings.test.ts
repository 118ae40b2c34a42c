import {
  buildChallenge,
  buildParticipant,
} from '../../../test/support/buildChallenge';
import {findHeadToHead, listStandings} from './standings';

const challenge = buildChallenge({
  participants: [
    buildParticipant('Ken', 5),
    buildParticipant('Ben', 20),
    buildParticipant('Maya', 20),
    buildParticipant('Sara', 40),
    buildParticipant('Ava', 0, {status: 'invited'}),
  ],
});

it('ranks the accepted participants, with one rank for equal totals', () => {
  expect(listStandings(challenge, 'maya')).toMatchObject([
    {userId: 'sara', rank: 1},
    {userId: 'maya', rank: 2},
    {userId: 'ben', rank: 2},
    {userId: 'ken', rank: 4},
  ]);
});

it.each([
  ['ken', 'sara'],
  ['sara', 'ben'],
])(
  'compares %s with %s, who has the highest other total',
  (viewerId, opponentId) => {
    expect(findHeadToHead(challenge, viewerId).opponent.userId).toBe(
      opponentId,
    );
  },
);
