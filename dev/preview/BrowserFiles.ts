import type {
  OutputFile,
  PickedFile,
  ShareResult,
} from '../../src/services/FileService';
import {FakeFiles} from '../fakes/FakeFiles';

/** Shares a file as a download, and picks one with the browser's file dialog. */
export class BrowserFiles extends FakeFiles {
  shareFile(file: OutputFile): Promise<ShareResult> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([new Uint8Array(file.bytes)], {type: file.mimeType}),
    );
    link.download = file.fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return super.shareFile(file);
  }

  async pickFile(): Promise<PickedFile | 'cancelled'> {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise(resolve => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    if (!file) {
      return 'cancelled';
    }
    return {
      fileName: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  }
}
