import {buildLoopZip, buildZip} from '../../../../test/support/importFiles';
import {parseImportFile} from '../parseImportFile';

const OLD_HABITS_CSV = [
  'Position,Name,Question,Description,NumRepetitions,Interval,Color',
  '001,"Run, slowly",,,1,1,#FF8F00',
  '002,Nap,,,1,1,#FF8F00',
].join('\n');

function parseHabit(habit) {
  const {rings, warnings} = parseImportFile(buildLoopZip([habit]));
  return {...rings[0], messages: warnings.map(({message}) => message)};
}

describe('Loop 2.3.1', () => {
  it('reads a numeric habit whose directory has no name', () => {
    const ring = parseHabit({
      name: 'Бег',
      unit: 'km',
      target: '4.0',
      checkmarks: ['2027-01-01,5250,'],
    });

    expect(ring).toMatchObject({
      name: 'Бег',
      unit: 'km',
      colorHex: '#1976D2',
      revisions: [{goal: 4}],
      valuesByDay: {'2027-01-01': 5.25},
    });
  });

  it.each([
    ['YES_MANUAL', {'2027-01-01': 1}, []],
    ['NO', {}, []],
    ['UNKNOWN', {}, []],
    ['SKIP', {}, ['2027-01-01']],
    ['YES_AUTO', {}, ['2027-01-01']],
  ])('converts %s in a yes/no habit', (code, valuesByDay, restDays) => {
    const ring = parseHabit({checkmarks: [`2027-01-01,${code},`]});

    expect([ring.valuesByDay, ring.restDays]).toEqual([valuesByDay, restDays]);
  });

  it('converts SKIP in a numeric habit to a rest day without a value', () => {
    const ring = parseHabit({target: 4, checkmarks: ['2027-01-01,SKIP,']});

    expect([ring.valuesByDay, ring.restDays]).toEqual([{}, ['2027-01-01']]);
  });

  it('reads a target with a decimal comma', () => {
    expect(parseHabit({target: '"2,5"'}).revisions[0].goal).toBe(2.5);
  });

  it.each([
    {target: 2, targetType: 'AT_MOST'},
    {target: 20, frequency: '1,7'},
  ])('has no daily goal for %j', habit => {
    expect(parseHabit(habit).revisions).toEqual([]);
  });

  it.each([
    [{frequency: '3,7'}, '3 times in 7 days'],
    [{target: 2, targetType: 'AT_MOST'}, 'At most 2'],
    [{target: 20, frequency: '1,7'}, 'every 7 days'],
    [{checkmarks: ['2027-01-01,NO,tired']}, 'Notes'],
  ])('names what does not carry over from %j', (habit, expectedText) => {
    expect(parseHabit(habit).messages).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });

  it('names the entry that has a bad value', () => {
    expect(() => parseHabit({checkmarks: ['2027-01-01,MAYBE,']})).toThrow(
      '001/Checkmarks.csv: Row 2 has “MAYBE”',
    );
  });
});

describe('before Loop 2.3.1', () => {
  function parseOldExport(checkmarks, directory = '') {
    return parseImportFile(
      buildZip({
        [`${directory}Habits.csv`]: OLD_HABITS_CSV,
        [`${directory}001 Run slowly/Checkmarks.csv`]: checkmarks,
      }),
    );
  }

  it('reads integer codes without a header', () => {
    const [ring] = parseOldExport('2021-03-02,2\n2021-03-01,0\n').rings;

    expect(ring.valuesByDay).toEqual({'2021-03-02': 1});
  });

  it('infers a numeric habit without a goal from a value above 3', () => {
    expect(parseOldExport('2021-03-02,8000\n').rings).toMatchObject([
      {valuesByDay: {'2021-03-02': 8}, revisions: []},
    ]);
  });

  it('reads an export inside a subdirectory', () => {
    const {rings} = parseOldExport('2021-03-02,2\n', 'Loop export/');

    expect(rings.map(({name}) => name)).toEqual(['Run, slowly']);
  });

  it('reports habits whose history was not exported', () => {
    expect(parseOldExport('').warnings).toEqual([
      {ringName: null, message: expect.stringContaining('left out')},
    ]);
  });
});

it('rejects an unclosed quotation mark, which would hide the rows after it', () => {
  const checkmarks = ['2027-01-02,YES_MANUAL,"Dune', '2027-01-01,YES_MANUAL,'];

  expect(() => parseImportFile(buildLoopZip([{checkmarks}]))).toThrow(
    'Row 2 has a quotation mark that isn’t closed',
  );
});
