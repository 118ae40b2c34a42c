import {assertFileSize} from '../../domain/import/fileLimits';
import type {FileService} from '../../services/FileService';

/** Opens the document picker. Resolves to `null` if it is cancelled; an oversized file is not read. */
export async function readPickedFile(
  files: FileService,
): Promise<{fileName: string; bytes: Uint8Array} | null> {
  const file = await files.pickFile();
  if (file === 'cancelled') {
    return null;
  }
  assertFileSize(file.byteCount);
  return {fileName: file.fileName, bytes: await file.readBytes()};
}
