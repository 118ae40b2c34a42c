export type ShareResult = 'shared' | 'cancelled';

export interface OutputFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface PickedFile {
  fileName: string;
  /** Known before the file is read, so that an oversized file can be refused. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** The share sheet and the document picker. Methods reject on failure, not on cancellation. */
export interface FileService {
  shareFile(file: OutputFile): Promise<ShareResult>;
  shareText(text: string): Promise<ShareResult>;
  pickFile(): Promise<PickedFile | 'cancelled'>;
}
