import {
  buildChallenge,
  buildParticipant,
} from '../../../test/support/buildChallenge';
import {
  buildDefaultValues,
  buildRematchValues,
  createChallengeFormSchema,
} from './challengeForm';

const OPTIONS = {
  friendIds: ['ben', 'sara'],
  rings: [{id: 'pushups', name: 'Pushups', source: 'manual'}],
  today: '2027-01-04',
};

const schema = createChallengeFormSchema(OPTIONS);

it('accepts the default values for a given friend', () => {
  expect(schema.isValidSync(buildDefaultValues(OPTIONS, 'ben'))).toBe(true);
});

it.each([
  [{friendIds: []}, 'Choose at least one friend.'],
  [{friendIds: [...'abcdefghij']}, 'Choose up to 9 friends.'],
  [{ringId: 'deleted'}, 'Choose a ring.'],
  [{days: 0}, 'Choose 1 to 30 days.'],
  [{days: 31}, 'Choose 1 to 30 days.'],
  [{startDay: '2027-01-04'}, 'Pick a date between tomorrow'],
  [{startDay: '2028-01-05'}, 'Pick a date between tomorrow'],
])('rejects %j', (overrides, expectedMessage) => {
  const values = {...buildDefaultValues(OPTIONS, 'ben'), ...overrides};

  expect(() => schema.validateSync(values)).toThrow(expectedMessage);
});

it('invites only the participants who are friends to a rematch', () => {
  const participants = ['Maya', 'Ben', 'Ken'].map(name =>
    buildParticipant(name),
  );

  const values = buildRematchValues(OPTIONS, buildChallenge({participants}));

  expect(values.friendIds).toEqual(['ben']);
});
