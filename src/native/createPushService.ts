import type {PushService} from '../services/PushService';
import type {Spec} from './specs/NativeNotifications';
import {subscribeToNativeEvent} from './subscribeToNativeEvent';

export function createPushService(nativeNotifications: Spec): PushService {
  return {
    getPermission: () => nativeNotifications.getPermission(),
    requestPermission: () => nativeNotifications.requestPermission(),
    scheduleLocal: notification =>
      nativeNotifications.scheduleLocal(JSON.stringify(notification)),
    cancel: id => nativeNotifications.cancelLocal(id),
    async listPending() {
      const notificationJsons = await nativeNotifications.listPending();
      return notificationJsons.map(json => JSON.parse(json));
    },
    getDeviceToken: () =>
      nativeNotifications.getDeviceToken().catch(() => null),
    onRemote: handler =>
      subscribeToNativeEvent(
        nativeNotifications.onRemoteUrl,
        nativeNotifications.startEvents,
        url => handler({url}),
      ),
  };
}
