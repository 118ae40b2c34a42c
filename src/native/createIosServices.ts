import {appleAuth} from '@invertase/react-native-apple-authentication';
import {IOS_LIBRARY_PATH, open} from '@op-engineering/op-sqlite';
import NetInfo from '@react-native-community/netinfo';
import * as DocumentPicker from '@react-native-documents/picker';
import {AppState, Linking} from 'react-native';
import FileSystem from 'react-native-fs';
import Share from 'react-native-share';
import type {AppServices} from '../services/AppServices';
import {createAppleSignInService} from './createAppleSignInService';
import {createBillingService} from './createBillingService';
import {createClockService} from './createClockService';
import {createDeviceSyncService} from './createDeviceSyncService';
import {createFileService} from './createFileService';
import {createHapticsService} from './createHapticsService';
import {createHealthService} from './createHealthService';
import {createLifecycleService} from './createLifecycleService';
import {createLinkService} from './createLinkService';
import {createNetworkService} from './createNetworkService';
import {createPushService} from './createPushService';
import {createSqliteDatabase} from './createSqliteDatabase';
import {createTokenStore} from './createTokenStore';
import {NativeApp} from './specs/NativeApp';
import {NativeClock} from './specs/NativeClock';
import {NativeHealth} from './specs/NativeHealth';
import {NativeNotifications} from './specs/NativeNotifications';
import {NativeStore} from './specs/NativeStore';

export function createIosServices(): AppServices {
  const clock = createClockService(NativeClock);
  const {database, storage} = createSqliteDatabase({
    // Device backups include Application Support.
    directory: `${IOS_LIBRARY_PATH}/Application Support/Database`,
    openConnection: open,
    moveDirectory: FileSystem.moveFile,
    clock,
  });

  return {
    ...NativeApp.getConfiguration(),
    appleSignIn: createAppleSignInService(appleAuth),
    billing: createBillingService(NativeStore),
    clock,
    database,
    deviceSync: createDeviceSyncService(),
    files: createFileService(FileSystem, Share, DocumentPicker),
    haptics: createHapticsService(),
    health: createHealthService(NativeHealth),
    lifecycle: createLifecycleService(NativeApp, AppState),
    links: createLinkService(NativeApp, Linking),
    network: createNetworkService(NetInfo),
    push: createPushService(NativeNotifications),
    storage,
    tokenStore: createTokenStore(),
  };
}
