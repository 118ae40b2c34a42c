import {strToU8, Zip, ZipDeflate} from 'fflate';
import {assertFileSize, assertUncompressedSize} from '../import/fileLimits';
import {mapRingsWithProgress, type ProgressHandler} from '../transferProgress';
import {
  BACKUP_VERSION,
  getHistoryPath,
  MANIFEST_PATH,
  type Backup,
} from './backupTypes';

// Random event ids dominate the output, so higher levels cost time and save little.
const COMPRESSION_LEVEL = 1;

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(
    chunks.reduce((total, chunk) => total + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns the backup file. Rejects if it would exceed a limit of `decodeBackup`. */
export async function encodeBackup(
  backup: Backup,
  onProgress: ProgressHandler,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  let uncompressedByteCount = 0;

  function addJsonEntry(path: string, content: object): void {
    const bytes = strToU8(JSON.stringify(content));
    uncompressedByteCount += bytes.length;
    assertUncompressedSize(uncompressedByteCount);
    const entry = new ZipDeflate(path, {level: COMPRESSION_LEVEL});
    zip.add(entry);
    entry.push(bytes, true);
  }

  const rings = await mapRingsWithProgress(
    backup.rings,
    onProgress,
    ({history, ...ring}, ringIndex) => {
      addJsonEntry(getHistoryPath(ringIndex), history);
      return ring;
    },
  );
  addJsonEntry(MANIFEST_PATH, {version: BACKUP_VERSION, ...backup, rings});
  zip.end();

  const fileBytes = concatenateChunks(chunks);
  assertFileSize(fileBytes.length);
  return fileBytes;
}
