import type {Unsubscribe} from './Unsubscribe';

export interface InboxFile {
  fileName: string;
  /** The JSON of one `RingEvent`, not yet validated. */
  content: string;
}

/** The connection to the widgets, the App Intents and the watch. */
export interface DeviceSyncService {
  /** Resolves once the `DeviceSnapshot` JSON is stored in the App Group. */
  publishSnapshot(snapshotJson: string): Promise<void>;
  /** Returns the oldest `maxFileCount` files of the `EventInbox`. */
  readInbox(maxFileCount: number): Promise<InboxFile[]>;
  deleteInboxFiles(fileNames: string[]): Promise<void>;
  quarantineInboxFiles(fileNames: string[]): Promise<void>;
  onInboxChange(handler: () => void): Unsubscribe;
}
