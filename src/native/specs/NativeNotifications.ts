import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

type PushPermission = 'granted' | 'denied' | 'undetermined';

type DeviceToken = {
  token: string;
  environment: 'sandbox' | 'production';
};

export interface Spec extends TurboModule {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** `notificationJson` is the JSON of one `LocalNotification`. */
  scheduleLocal(notificationJson: string): Promise<void>;
  cancelLocal(notificationId: string): Promise<void>;
  /** Returns the `notificationJson` of each pending request. */
  listPending(): Promise<string[]>;
  getDeviceToken(): Promise<DeviceToken>;
  /** Emits the `url` of a remote notification's payload. */
  readonly onRemoteUrl: CodegenTypes.EventEmitter<string>;
  /** Emits the events that occurred before this call, and each later one. */
  startEvents(): void;
}

export const NativeNotifications = TurboModuleRegistry.getEnforcing<Spec>(
  'NativeNotifications',
);
