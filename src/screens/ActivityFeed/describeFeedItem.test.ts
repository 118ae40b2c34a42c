import {describeFeedItem} from './describeFeedItem';

const MAYA = {userId: 'maya', displayName: 'Maya'};
const BEN = {userId: 'ben', displayName: 'Ben'};
const SARA = {userId: 'sara', displayName: 'Sara'};
const COMPLETION = {user: BEN, ringName: 'Water', value: 8, unit: 'cups'};
const RESULT = {metric: 'Steps', season: 1};

it.each([
  ['Ben nudged you', 'nudge', {user: BEN, ring: null}],
  ['Ben nudged you about Water', 'nudge', {user: BEN, ring: {name: 'Water'}}],
  ['Ben closed Water', 'completion', {...COMPLETION, day: '2027-01-04'}],
  [
    'Ben closed Water on Jan 2',
    'completion',
    {...COMPLETION, day: '2027-01-02'},
  ],
  ['You and Ben are now friends', 'friendAccepted', {user: BEN}],
  [
    'You won the Steps challenge',
    'challengeResult',
    {...RESULT, winners: [MAYA]},
  ],
  [
    'Ben won the Steps challenge',
    'challengeResult',
    {...RESULT, winners: [BEN]},
  ],
  [
    'You, Ben and Sara tied the Steps challenge',
    'challengeResult',
    {...RESULT, winners: [BEN, MAYA, SARA]},
  ],
  ['The Steps challenge ended', 'challengeResult', {...RESULT, winners: []}],
])('writes "%s"', (expectedSentence, type, payload) => {
  const {subject, predicate} = describeFeedItem(
    {type, payload},
    'maya',
    '2027-01-04',
  );

  expect(`${subject} ${predicate}`).toBe(expectedSentence);
});
