import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  publishSnapshot(snapshotJson: string): Promise<void>;
  readInbox(
    maxFileCount: CodegenTypes.Int32,
  ): Promise<{fileName: string; content: string}[]>;
  deleteInboxFiles(fileNames: string[]): Promise<void>;
  quarantineInboxFiles(fileNames: string[]): Promise<void>;
  readonly onInboxChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDeviceSync');
