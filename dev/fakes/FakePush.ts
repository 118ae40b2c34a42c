import type {LocalNotification} from '../../src/domain/localNotification';
import type {
  DeviceToken,
  PushPermission,
  PushService,
  RemoteEvent,
} from '../../src/services/PushService';
import {createEmitter} from '../../src/utils/createEmitter';

export class FakePush implements PushService {
  permission: PushPermission = 'undetermined';
  /** The user's answer to the system prompt. */
  promptResult: PushPermission = 'granted';
  deviceToken: DeviceToken | null = null;

  private readonly pendingById = new Map<string, LocalNotification>();
  private readonly remoteEvents = createEmitter<RemoteEvent>();
  readonly onRemote = this.remoteEvents.subscribe;
  readonly emitRemote = this.remoteEvents.emit;

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async scheduleLocal(notification: LocalNotification): Promise<void> {
    this.pendingById.set(notification.id, notification);
  }

  async cancel(id: string): Promise<void> {
    this.pendingById.delete(id);
  }

  async listPending(): Promise<LocalNotification[]> {
    return this.getPendingInOrder();
  }

  /** Returns the pending notifications, earliest first. */
  getPendingInOrder(): LocalNotification[] {
    return [...this.pendingById.values()].sort(
      (first, second) =>
        first.day.localeCompare(second.day) ||
        first.time.localeCompare(second.time),
    );
  }

  async getDeviceToken(): Promise<DeviceToken | null> {
    return this.deviceToken;
  }
}
