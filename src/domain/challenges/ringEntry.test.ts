import {buildChallenge} from '../../../test/support/buildChallenge';
import {findMatchingRing} from './ringEntry';

const RINGS = [
  {id: 'reading', name: 'Reading', source: 'manual'},
  {id: 'pushups', name: 'PUSHUPS', source: 'manual'},
  {id: 'manual-steps', name: 'Steps', source: 'manual'},
  {id: 'walking', name: 'Walking', source: 'steps'},
];

it.each([
  ['the same name in another case', {}, 'pushups'],
  ['the entered ring before the same name', {ringId: 'reading'}, 'reading'],
  [
    'the same health metric before the same name',
    {metric: 'Steps', source: 'steps'},
    'walking',
  ],
  ['no manual ring with another name', {metric: 'Squats'}, undefined],
])('matches %s', (_name, overrides, expectedRingId) => {
  const challenge = buildChallenge({ringId: null, ...overrides});

  expect(findMatchingRing(challenge, RINGS)?.id).toBe(expectedRingId);
});
