import {buildZip} from '../../../test/support/importFiles';
import {openZipArchive, readZipText} from './zipArchive';

const TEXT = 'abcdefghij'.repeat(1000);

function buildZipWithDeclaredSize(byteCount) {
  const bytes = Buffer.from(buildZip({'a.txt': TEXT}));
  const directoryOffset = bytes.lastIndexOf('PK\x01\x02');
  bytes.writeUInt32LE(byteCount, directoryOffset + 24);
  return bytes;
}

function readText(bytes) {
  return readZipText(openZipArchive(bytes), 'a.txt');
}

it.each([0, 6])('reads an entry at compression level %d', level => {
  expect(readText(buildZip({'a.txt': TEXT}, {level}))).toBe(TEXT);
});

it('reads an entry that spans many chunks', () => {
  const text = Array.from({length: 50_000}, (_, index) => index).join();

  expect(readText(buildZip({'a.txt': text}))).toBe(text);
});

it('rejects a declared size over 200 MB before inflating', () => {
  const bytes = buildZipWithDeclaredSize(200 * 1024 * 1024 + 1);

  expect(() => openZipArchive(bytes)).toThrow('200 MB');
});

it.each([100, 20_000])('rejects 10,000 bytes declared as %d', byteCount => {
  expect(() => readText(buildZipWithDeclaredSize(byteCount))).toThrow(
    'damaged',
  );
});

it('rejects an entry with one changed byte', () => {
  const bytes = buildZip({'a.txt': TEXT}, {level: 0});
  bytes[500] += 1;

  expect(() => readText(bytes)).toThrow('damaged');
});
