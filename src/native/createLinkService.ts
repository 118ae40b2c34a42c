import type {Linking} from 'react-native';
import type {LinkService} from '../services/LinkService';
import type {Spec} from './specs/NativeApp';
import {subscribeToNativeEvent} from './subscribeToNativeEvent';

export function createLinkService(
  nativeApp: Spec,
  linking: typeof Linking,
): LinkService {
  return {
    getInitialUrl: async () => nativeApp.takePendingUrl(),
    onUrl(handler) {
      function deliverPendingUrl(): void {
        const url = nativeApp.takePendingUrl();
        if (url !== null) {
          handler(url);
        }
      }

      return subscribeToNativeEvent(
        nativeApp.onPendingUrl,
        nativeApp.startUrlEvents,
        deliverPendingUrl,
      );
    },
    openUrl: url => linking.openURL(url),
    openSettings: () => linking.openSettings(),
  };
}
