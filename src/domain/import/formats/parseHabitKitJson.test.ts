import {buildHabitKitJson} from '../../../../test/support/importFiles';
import {parseImportFile} from '../parseImportFile';

function parseExport(overrides) {
  return parseImportFile(buildHabitKitJson(overrides));
}

it.each([
  ['2027-01-01T23:00:00.000Z', 60, '2027-01-02'],
  ['2027-01-02T03:30:00.123456Z', -360, '2027-01-01'],
])('assigns %s at offset %d to %s', (date, timezoneOffsetInMinutes, day) => {
  const {rings} = parseExport({completions: [{date, timezoneOffsetInMinutes}]});

  expect(rings[0].valuesByDay).toEqual({[day]: 1});
});

it('takes the highest of several amounts for one day', () => {
  const completions = [2, 3, 0].map(amountOfCompletions => ({
    amountOfCompletions,
  }));

  expect(parseExport({completions}).rings[0].valuesByDay).toEqual({
    '2027-01-02': 3,
  });
});

it('converts intervals to revisions', () => {
  const {rings} = parseExport({
    intervals: [
      {
        startDate: '2027-01-03T00:00:00.000Z',
        requiredNumberOfCompletionsPerDay: 8,
      },
      {requiredNumberOfCompletionsPerDay: 6},
    ],
  });

  expect(rings[0].revisions).toMatchObject([
    {effectiveDay: '2027-01-02', goal: 6},
    {effectiveDay: '2027-01-03', goal: 8},
  ]);
});

it.each([
  [{intervals: [{type: 'week', requiredNumberOfCompletions: 3}]}, '3 per week'],
  [{habit: {description: 'Two liters'}}, 'Notes'],
  [{reminders: [{habitId: 'h'}]}, 'Reminders'],
])('names what does not carry over from %j', (overrides, expectedText) => {
  expect(parseExport(overrides).warnings).toEqual([
    {ringName: 'Water', message: expect.stringContaining(expectedText)},
  ]);
});

it.each([
  [{habit: {isInverse: true}}, '“Water” is left out'],
  [{formatVersion: 3}, 'newer version of HabitKit'],
  [{completions: [{date: 'yesterday'}]}, 'damaged'],
  [{habit: {name: 7}}, 'habits[0].name'],
])('rejects an export with %j', (overrides, expectedMessage) => {
  expect(() => parseExport(overrides)).toThrow(expectedMessage);
});
