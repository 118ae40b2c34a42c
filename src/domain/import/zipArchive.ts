import {Inflate, strFromU8, ZipPassThrough} from 'fflate';
import {decodeText} from './decodeText';
import {assertUncompressedSize} from './fileLimits';
import {DAMAGED_FILE_MESSAGE, ImportError} from './ImportError';

// fflate's unzipSync ignores checksums and silently truncates an entry that
// understates its size. This module reads both fields from the central
// directory and verifies them. Offsets follow PKWARE's APPNOTE, section 4.3.

interface ZipEntry {
  isDeflated: boolean;
  checksum: number;
  uncompressedByteCount: number;
  storedBytes: Uint8Array;
}

/** The entries of a zip file, by path. */
export type ZipArchive = ReadonlyMap<string, ZipEntry>;

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const DIRECTORY_RECORD_LENGTH = 46;
const LOCAL_HEADER_LENGTH = 30;

// Deflate expands data at most 1,032 times, so one chunk yields about 4 MB at most.
const INFLATE_CHUNK_LENGTH = 4096;

export function hasZipSignature(bytes: Uint8Array): boolean {
  return [0x50, 0x4b, 0x03, 0x04].every((byte, index) => bytes[index] === byte);
}

function findEndRecordOffset(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD_LENGTH;
  const firstOffset = Math.max(lastOffset - MAX_COMMENT_LENGTH, 0);
  for (let offset = lastOffset; offset >= firstOffset; offset--) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      return offset;
    }
  }
  throw new Error('The end of central directory record is missing');
}

function readCentralDirectory(bytes: Uint8Array): ZipArchive {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const readUint16 = (offset: number): number => view.getUint16(offset, true);
  const readUint32 = (offset: number): number => view.getUint32(offset, true);
  const readBytes = (offset: number, length: number): Uint8Array =>
    bytes.subarray(offset, offset + length);

  const archive = new Map<string, ZipEntry>();
  const endRecordOffset = findEndRecordOffset(view);
  const entryCount = readUint16(endRecordOffset + 10);
  let recordOffset = readUint32(endRecordOffset + 16);
  for (let index = 0; index < entryCount; index++) {
    const pathOffset = recordOffset + DIRECTORY_RECORD_LENGTH;
    const pathLength = readUint16(recordOffset + 28);
    const extraLength = readUint16(recordOffset + 30);
    const commentLength = readUint16(recordOffset + 32);
    const localOffset = readUint32(recordOffset + 42);
    const localExtraLength = readUint16(localOffset + 28);
    const dataOffset =
      localOffset + LOCAL_HEADER_LENGTH + pathLength + localExtraLength;
    // Latin-1, because zip tools differ in path encoding and only the ASCII parts are matched.
    const path = strFromU8(readBytes(pathOffset, pathLength), true);
    archive.set(path, {
      isDeflated: readUint16(recordOffset + 10) !== 0,
      checksum: view.getInt32(recordOffset + 16, true),
      storedBytes: readBytes(dataOffset, readUint32(recordOffset + 20)),
      uncompressedByteCount: readUint32(recordOffset + 24),
    });
    recordOffset = pathOffset + pathLength + extraLength + commentLength;
  }
  return archive;
}

/** Lists the entries without inflating any. Throws ImportError if they exceed the size limit. */
export function openZipArchive(bytes: Uint8Array): ZipArchive {
  let archive: ZipArchive;
  try {
    archive = readCentralDirectory(bytes);
  } catch (cause) {
    throw new ImportError(DAMAGED_FILE_MESSAGE, cause);
  }
  assertUncompressedSize(
    [...archive.values()].reduce(
      (total, entry) => total + entry.uncompressedByteCount,
      0,
    ),
  );
  return archive;
}

function inflateEntry(entry: ZipEntry): Uint8Array {
  const {storedBytes, uncompressedByteCount} = entry;
  const output = new Uint8Array(uncompressedByteCount);
  let outputLength = 0;
  const inflater = new Inflate(chunk => {
    // Throws RangeError as soon as the output exceeds the declared size.
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  for (let end = 0; end < storedBytes.length;) {
    const start = end;
    end += INFLATE_CHUNK_LENGTH;
    inflater.push(storedBytes.subarray(start, end), end >= storedBytes.length);
  }
  return output.subarray(0, outputLength);
}

// fflate exposes its CRC-32 only through its zip streams.
function computeChecksum(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc;
}

function extractEntry(archive: ZipArchive, path: string): Uint8Array {
  const entry = archive.get(path);
  if (entry === undefined) {
    throw new Error(`Entry ${path} does not exist`);
  }
  const bytes = entry.isDeflated ? inflateEntry(entry) : entry.storedBytes;
  if (
    bytes.length !== entry.uncompressedByteCount ||
    computeChecksum(bytes) !== entry.checksum
  ) {
    throw new Error(`Entry ${path} does not match its size or checksum`);
  }
  return bytes;
}

/** Returns the text of the entry at `path`. Throws ImportError if it is missing or corrupt. */
export function readZipText(archive: ZipArchive, path: string): string {
  let bytes: Uint8Array;
  try {
    bytes = extractEntry(archive, path);
  } catch (cause) {
    throw new ImportError(DAMAGED_FILE_MESSAGE, cause);
  }
  return decodeText(bytes);
}
