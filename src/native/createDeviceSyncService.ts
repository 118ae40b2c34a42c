import type {DeviceSyncService} from '../services/DeviceSyncService';
import {NativeDeviceSync} from './specs/NativeDeviceSync';
import {subscribeToNativeEvent} from './subscribeToNativeEvent';

export function createDeviceSyncService(): DeviceSyncService {
  return {
    publishSnapshot: snapshotJson =>
      NativeDeviceSync.publishSnapshot(snapshotJson),
    readInbox: maxFileCount => NativeDeviceSync.readInbox(maxFileCount),
    deleteInboxFiles: fileNames => NativeDeviceSync.deleteInboxFiles(fileNames),
    quarantineInboxFiles: fileNames =>
      NativeDeviceSync.quarantineInboxFiles(fileNames),
    onInboxChange: handler =>
      subscribeToNativeEvent(
        NativeDeviceSync.onInboxChange,
        NativeDeviceSync.startEvents,
        handler,
      ),
  };
}
