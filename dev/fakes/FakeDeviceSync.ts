import type {DeviceSnapshot} from '../../src/domain/deviceSnapshot';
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

  readSnapshot(): DeviceSnapshot | null {
    return this.snapshotJson === null ? null : JSON.parse(this.snapshotJson);
  }

  /** Writes `event` to the inbox without notifying the app. */
  writeEvent(event: RingEvent): void {
    this.inboxFiles.push({
      fileName: `${event.id}.json`,
      content: JSON.stringify(event),
    });
  }

  /** Simulates a log from a widget, Siri or the watch. */
  deliverEvent(event: RingEvent): void {
    this.writeEvent(event);
    this.inboxChanges.emit();
  }
}
