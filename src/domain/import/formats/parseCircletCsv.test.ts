import {strToU8} from 'fflate';
import {getWeekday, listDays} from '../../../../common/day';
import {
  buildCircletCsv,
  CIRCLET_HEADER,
} from '../../../../test/support/importFiles';
import {parseImportFile} from '../parseImportFile';

const CSV = [
  CIRCLET_HEADER,
  '2027-01-12,Daily,Run,manual,1.5,2,false,true',
  '2027-01-13,Daily,Run,manual,1250,2,true,true',
].join('\n');

function parseText(text) {
  return parseImportFile(strToU8(text));
}

function parseRings(rows) {
  return parseImportFile(buildCircletCsv(rows)).rings;
}

function replaceDates(replacement) {
  return CSV.replace(/2027-01-(\d\d)/g, replacement);
}

describe('a file that a spreadsheet saved again', () => {
  it.each([
    ['a byte order mark', `\ufeff${CSV}`],
    ['CRLF', CSV.replaceAll('\n', '\r\n')],
    ['mixed line endings', CSV.replace('\n', '\r\n')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['semicolons', CSV.replaceAll(',', ';')],
    ['decimal commas', CSV.replaceAll(',', ';').replace('1.5', '1,5')],
    ['a thousands separator', CSV.replace('1250', '"1,250"')],
    ['an exponent', CSV.replace('1250', '1.25E+03')],
    ['upper case', CSV.replace(/\b[a-z]+/g, word => word.toUpperCase())],
    ['spaces after delimiters', CSV.replaceAll(',', ', ')],
    ['empty rows', CSV.replaceAll('\n', '\n\n,,,,,,,\n')],
    ['a title', `My rings; 2027\n\n${CSV}`],
    ['an extra column', CSV.replace(/^/gm, 'note,')],
  ])('gives the same result with %s', (_description, text) => {
    expect(parseText(text)).toEqual(parseText(CSV));
  });

  it.each([
    '1/$1/2027',
    '$1/01/2027',
    '$1.01.27',
    '01-$1-27',
    '27-01-$1',
    '2027/1/$1',
    '202701$1',
    '$1-Jan-27',
    '"January $1, 2027"',
    '2027-01-$1 00:00:00',
  ])('gives the same result with dates as %s', replacement => {
    expect(parseText(replaceDates(replacement))).toEqual(parseText(CSV));
  });

  it('gives the same result with the rows in descending order', () => {
    const [header, ...rows] = CSV.split('\n');

    expect(parseText([header, ...rows.reverse()].join('\n'))).toEqual(
      parseText(CSV),
    );
  });
});

it.each([
  [{date: '01/02/2027'}, 'The dates are ambiguous: “01/02/2027”'],
  [{value: '"1,250"'}, 'The numbers are ambiguous: “1,250”'],
  [{date: '2027-02-30'}, 'Row 2 has “2027-02-30” in the date column'],
  [{value: 'ten'}, 'Row 2 has “ten” in the value column'],
  [{source: 'pulse'}, 'Row 2 has “pulse” in the source column'],
  [{active: ''}, 'Row 2 has nothing in the active column'],
])('rejects the row %j', (row, expectedMessage) => {
  expect(() => parseRings([row])).toThrow(expectedMessage);
});

it('names a missing column', () => {
  expect(() => parseText(CSV.replace('goal', ''))).toThrow(
    'The goal column is missing.',
  );
});

it('reads equivalent Unicode spellings of a name as one ring', () => {
  const rings = parseRings([
    {ring: 'Caf\u00e9 run'},
    {ring: 'Cafe\u0301\u00a0run', date: '2027-01-02'},
  ]);

  expect(rings).toHaveLength(1);
});

it('reads each day’s value', () => {
  expect(parseText(CSV).rings[0].valuesByDay).toEqual({
    '2027-01-12': 1.5,
    '2027-01-13': 1250,
  });
});

it('removes the formula escape from a name', () => {
  expect(parseRings([{ring: "'=1+1"}])[0].name).toBe('=1+1');
});

it('starts a revision on the day that the goal changes', () => {
  const [ring] = parseRings([{}, {date: '2027-01-02', goal: 80}]);

  expect(ring.revisions).toMatchObject([
    {effectiveDay: '2027-01-01', goal: 50},
    {effectiveDay: '2027-01-02', goal: 80},
  ]);
});

it('reads weekly inactive days as a schedule and a single one as a rest day', () => {
  const rows = listDays('2027-01-04', '2027-01-22').map(date => ({
    date,
    active: [1, 3, 5].includes(getWeekday(date)) && date !== '2027-01-13',
  }));

  expect(parseRings(rows)).toMatchObject([
    {revisions: [{activeDays: [1, 3, 5]}], restDays: ['2027-01-13']},
  ]);
});

it('separates two rings with one name in one cluster', () => {
  const rings = parseRings([
    {date: '2027-01-02', value: 1},
    {date: '2027-01-01', value: 2},
    {date: '2027-01-02', value: 3},
  ]);

  expect(rings.map(ring => ring.valuesByDay)).toEqual([
    {'2027-01-02': 1},
    {'2027-01-01': 2, '2027-01-02': 3},
  ]);
});

it('rejects a repeated row', () => {
  expect(() => parseRings([{}, {}, {date: '2027-01-02'}])).toThrow(
    'Row 3 repeats 2027-01-01',
  );
});
