import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

type InboxFile = {
  fileName: string;
  content: string;
};

export interface Spec extends TurboModule {
  publishSnapshot(snapshotJson: string): Promise<void>;
  readInbox(maxFileCount: CodegenTypes.Int32): Promise<InboxFile[]>;
  deleteInboxFiles(fileNames: string[]): Promise<void>;
  quarantineInboxFiles(fileNames: string[]): Promise<void>;
  /** A widget, Siri, a reminder's action or the watch wrote to the inbox. */
  readonly onInboxChange: CodegenTypes.EventEmitter<void>;
  /** Emits the events that occurred before this call, and each later one. */
  startEvents(): void;
}

export const NativeDeviceSync =
  TurboModuleRegistry.getEnforcing<Spec>('NativeDeviceSync');
