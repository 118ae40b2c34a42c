import type {RingEvent} from '../../src/domain/ringEvent';
import type {
  DeviceSyncService,
  InboxFile,
} from '../../src/services/DeviceSyncService';
import {createEmitter} from '../../src/utils/createEmitter';

export class FakeDeviceSync implements DeviceSyncService {
  snapshotJson: string | null = null;
  inboxFiles: InboxFile[] = [];
  quarantinedFileNames: string[] = [];

  private readonly inboxChanges = createEmitter();
  readonly onInboxChange = this.inboxChanges.subscribe;

  async publishSnapshot(snapshotJson: string): Promise<void> {
    this.snapshotJson = snapshotJson;
  }

  async readInbox(maxFileCount: number): Promise<InboxFile[]> {
    return this.inboxFiles.slice(0, maxFileCount);
  }

  async deleteInboxFiles(fileNames: string[]): Promise<void> {
    this.inboxFiles = this.inboxFiles.filter(
      file => !fileNames.includes(file.fileName),
    );
  }

  async quarantineInboxFiles(fileNames: string[]): Promise<void> {
    this.quarantinedFileNames.push(...fileNames);
    await this.deleteInboxFiles(fileNames);
  }

  /** Simulates a widget, Siri or the watch writing `event` to the inbox. */
  deliverEvent(event: RingEvent): void {
    this.inboxFiles.push({
      fileName: `${event.id}.json`,
      content: JSON.stringify(event),
    });
    this.inboxChanges.emit();
  }
}
