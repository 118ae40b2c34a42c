import type {LocalNotification} from '../domain/localNotification';
import type {Unsubscribe} from './Unsubscribe';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface DeviceToken {
  /** Lowercase hexadecimal. */
  token: string;
  environment: 'sandbox' | 'production';
}

export interface RemoteEvent {
  /** The payload's top-level `url`: the deep link of what changed. */
  url: string;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Replaces the pending notification that has the same `id`. */
  scheduleLocal(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  listPending(): Promise<LocalNotification[]>;
  /** Registers with APNs. Resolves to `null` if the registration fails. */
  getDeviceToken(): Promise<DeviceToken | null>;
  onRemote(handler: (event: RemoteEvent) => void): Unsubscribe;
}
