import {Buffer} from 'node:buffer';
import fc from 'fast-check';
import {strFromU8, strToU8, zipSync} from 'fflate';
import {
  buildCircletCsv,
  buildHabitKitJson,
  buildLoopZip,
  buildStreaksCsv,
  buildZip,
} from '../../../test/support/importFiles';
import {ImportError} from './ImportError';
import {parseImportFile} from './parseImportFile';

const TODAY = '2027-01-04';

const VALID_FILES = Object.entries({
  Circlet: buildCircletCsv([{}]),
  Loop: buildLoopZip([{checkmarks: ['2027-01-01,YES_MANUAL,']}]),
  HabitKit: buildHabitKitJson(),
  Streaks: buildStreaksCsv([['completed_manually', '20270101']]),
});

function parseRows(rows) {
  return parseImportFile(buildCircletCsv(rows), TODAY);
}

function findUnexpectedError(bytes) {
  try {
    parseImportFile(bytes, TODAY);
    return null;
  } catch (error) {
    return error instanceof ImportError ? null : error;
  }
}

describe('format detection', () => {
  it.each(VALID_FILES)('recognizes a %s file by content', (format, bytes) => {
    expect(parseImportFile(bytes).format).toBe(format);
  });

  it.each([
    ['an empty file', new Uint8Array(), 'is empty'],
    ['other text', strToU8('a,b\n1,2'), 'doesn’t recognize'],
    ['other JSON', strToU8('{"tasks":[]}'), 'doesn’t recognize'],
    ['another zip', buildZip({'photo.jpg': ''}), 'doesn’t recognize'],
    ['a backup', buildZip({'circlet-backup.json': ''}), 'is a Circlet backup'],
    ['a header without rows', buildCircletCsv([]), 'nothing to import'],
  ])('names the cause for %s', (_description, bytes, expectedMessage) => {
    expect(() => parseImportFile(bytes)).toThrow(expectedMessage);
  });

  it.each(VALID_FILES)('rejects a truncated %s file', (_format, bytes) => {
    expect(() => parseImportFile(bytes.slice(0, -8))).toThrow('incomplete');
  });
});

describe('text encoding', () => {
  const csv = strFromU8(buildCircletCsv([{ring: 'Café'}]));

  it('reads UTF-8', () => {
    expect(parseImportFile(strToU8(csv)).rings[0].name).toBe('Café');
  });

  it.each([
    ['Windows-1252', Buffer.from(csv, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${csv}`, 'utf16le')],
    [
      'Windows-1252 inside a zip',
      zipSync({'Habits.csv': Buffer.from('Position,Name\n1,Café', 'latin1')}),
    ],
  ])('rejects %s', (_encoding, bytes) => {
    expect(() => parseImportFile(bytes)).toThrow('isn’t UTF-8');
  });

  it('keeps text that looks percent-encoded', () => {
    expect(parseRows([{ring: '100%25 %u00e9'}]).rings[0].name).toBe(
      '100%25 %u00e9',
    );
  });
});

describe('limits', () => {
  it('rejects a file over 25 MB', () => {
    const bytes = new Uint8Array(25 * 1024 * 1024 + 1);

    expect(() => parseImportFile(bytes)).toThrow('25 MB');
  });

  it('rejects more than 200 rings', () => {
    const rows = Array.from({length: 201}, (_, index) => ({ring: `R${index}`}));

    expect(() => parseRows(rows)).toThrow('more than 200 rings');
  });

  it.each([
    [{date: '1989-12-31'}, '1 entry dated before 1990 is skipped.'],
    [{date: '2027-01-05'}, '1 entry dated in the future is skipped.'],
    [{value: -1}, '1 entry below 0 or above 1,000,000,000 is skipped.'],
  ])('reports and skips the row %j', (row, message) => {
    const {rings, warnings} = parseRows([row, {date: TODAY}]);

    expect(rings[0].valuesByDay).toEqual({[TODAY]: 50});
    expect(warnings).toEqual([{ringName: 'Pushups', message}]);
  });

  it('shortens a name to 30 characters with a warning', () => {
    const {warnings} = parseRows([{ring: '🏃'.repeat(31)}]);

    expect(warnings).toEqual([
      {
        ringName: '🏃'.repeat(30),
        message: 'The name is shortened to 30 characters.',
      },
    ]);
  });

  it('numbers names that are equal after shortening', () => {
    const prefix = 'a'.repeat(30);

    const {rings} = parseRows([{ring: `${prefix}1`}, {ring: `${prefix}2`}]);

    expect(rings.map(({name}) => name)).toEqual([
      prefix,
      `${'a'.repeat(26)} (2)`,
    ]);
  });

  it.each([0, 100_001])('treats the goal %d as missing', goal => {
    expect(parseRows([{goal}]).rings[0].revisions).toEqual([]);
  });
});

describe('robustness', () => {
  it('throws only ImportError for arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({maxLength: 300}), bytes => {
        expect(findUnexpectedError(bytes)).toBeNull();
      }),
    );
  });

  it.each(VALID_FILES)(
    'throws only ImportError for a corrupted %s file',
    (_format, validBytes) => {
      const byte = fc.oneof(
        fc.nat(255),
        fc.constantFrom(...strToU8('09-,."\n')),
      );
      const edits = fc.array(fc.tuple(fc.nat(validBytes.length - 1), byte), {
        maxLength: 4,
      });

      fc.assert(
        fc.property(edits, byteEdits => {
          const bytes = validBytes.slice();
          byteEdits.forEach(([index, value]) => (bytes[index] = value));

          expect(findUnexpectedError(bytes)).toBeNull();
        }),
        {numRuns: 500},
      );
    },
  );
});
