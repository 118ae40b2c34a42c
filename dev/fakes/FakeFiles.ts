import type {
  FileService,
  OutputFile,
  PickedFile,
  ShareResult,
} from '../../src/services/FileService';

export class FakeFiles implements FileService {
  sharedFiles: OutputFile[] = [];
  sharedTexts: string[] = [];
  shareResult: ShareResult = 'shared';
  pickResult: PickedFile | 'cancelled' = 'cancelled';

  async shareFile(file: OutputFile): Promise<ShareResult> {
    this.sharedFiles.push(file);
    return this.shareResult;
  }

  async shareText(text: string): Promise<ShareResult> {
    this.sharedTexts.push(text);
    return this.shareResult;
  }

  async pickFile(): Promise<PickedFile | 'cancelled'> {
    return this.pickResult;
  }

  setPickedFile(fileName: string, bytes: Uint8Array): void {
    this.pickResult = {
      fileName,
      byteCount: bytes.length,
      readBytes: async () => bytes,
    };
  }
}
