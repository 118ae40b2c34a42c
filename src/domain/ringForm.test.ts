import {convertToRingFields, createRingFormSchema} from './ringForm';

const VALID_VALUES = {
  kind: 'daily',
  clusterId: 'daily',
  name: 'Pushups',
  colorHex: '#00AEEF',
  unit: 'reps',
  source: 'manual',
  goal: '50',
  step: '10',
  startValue: '0',
  activeDays: [1],
  reminderTime: '18:00',
};

function validateValues(overrides) {
  const values = {...VALID_VALUES, ...overrides};
  return createRingFormSchema(values, '.').validate(values);
}

it.each([
  [{name: '  '}, 'Enter a name.'],
  [{name: 'a'.repeat(31)}, 'Use 30 characters or fewer.'],
  [{name: 'a' + '\u0301'.repeat(500)}, 'Use 30 characters or fewer.'],
  [{unit: 'a'.repeat(13)}, 'Use 12 characters or fewer.'],
  [{goal: ''}, 'Enter a number.'],
  [{goal: '1.2345'}, 'Enter a number with up to three decimals.'],
  [{goal: '0'}, 'Enter a number greater than 0.'],
  [{goal: '100001'}, 'Enter 100,000 or less.'],
  [{step: '-1'}, 'Enter a number greater than 0.'],
  [{activeDays: []}, 'Choose at least one day.'],
  [{kind: 'session', startValue: '-100001'}, 'Enter −100,000 or more.'],
])('rejects %j', async (overrides, expectedMessage) => {
  await expect(validateValues(overrides)).rejects.toThrow(expectedMessage);
});

it.each([
  {name: '💪'.repeat(30)},
  {goal: '100000'},
  {source: 'steps', step: ''},
  {kind: 'session', goal: '', startValue: '-20'},
])('accepts %j', async overrides => {
  await expect(validateValues(overrides)).resolves.toMatchObject(overrides);
});

it('converts amounts typed with a decimal comma', () => {
  const fields = convertToRingFields(
    {...VALID_VALUES, goal: '2,5', step: '0,25'},
    ',',
  );

  expect(fields).toMatchObject({goal: 2.5, step: 0.25});
});

it('gives a counter no goal and no reminder', () => {
  const fields = convertToRingFields({...VALID_VALUES, kind: 'session'}, '.');

  expect(fields).toMatchObject({goal: null, reminderTime: null});
});

it('replaces pasted control characters in the name', () => {
  const fields = convertToRingFields(
    {...VALID_VALUES, name: 'Push\0ups\n'},
    '.',
  );

  expect(fields.name).toBe('Push ups');
});
