import {buildStreaksCsv} from '../../../../test/support/importFiles';
import {parseImportFile} from '../parseImportFile';

function parseDay(entryTypes) {
  return parseImportFile(
    buildStreaksCsv(entryTypes.map(type => [type, '20270101'])),
  );
}

it.each([
  [['completed_manually'], {'2027-01-01': 1}, []],
  [['missed_auto'], {}, []],
  [['skipped_manually'], {}, ['2027-01-01']],
  [['completed_manually', 'completed_manually'], {'2027-01-01': 1}, []],
  [['completed_manually', 'missed_auto'], {'2027-01-01': 1}, []],
])('converts a day with %j', (entryTypes, valuesByDay, restDays) => {
  const [ring] = parseDay(entryTypes).rings;

  expect([ring.valuesByDay, ring.restDays]).toEqual([valuesByDay, restDays]);
});

it('reports an unknown entry type', () => {
  expect(parseDay(['timer_started']).warnings).toEqual([
    {ringName: 'Floss', message: expect.stringContaining('“timer_started”')},
  ]);
});
