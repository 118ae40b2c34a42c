import {ImportError} from './ImportError';

const BYTES_PER_MEGABYTE = 1024 * 1024;

const MAX_FILE_BYTE_COUNT = 25 * BYTES_PER_MEGABYTE;
const MAX_UNCOMPRESSED_BYTE_COUNT = 200 * BYTES_PER_MEGABYTE;
const MAX_RING_COUNT = 200;

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new ImportError('This file is larger than the limit of 25 MB.');
  }
}

export function assertUncompressedSize(byteCount: number): void {
  if (byteCount > MAX_UNCOMPRESSED_BYTE_COUNT) {
    throw new ImportError(
      'Unzipped, this file is larger than the limit of 200 MB.',
    );
  }
}

export function assertRingCount(ringCount: number): void {
  if (ringCount > MAX_RING_COUNT) {
    throw new ImportError(
      `This file has more than ${MAX_RING_COUNT} rings, which is the limit for one import.`,
    );
  }
}
