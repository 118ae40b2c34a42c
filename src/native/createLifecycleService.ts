import type {AppStateStatic} from 'react-native';
import type {LifecycleService} from '../services/LifecycleService';
import type {Spec} from './specs/NativeApp';
import {subscribeToNativeEvent} from './subscribeToNativeEvent';

export function createLifecycleService(
  nativeApp: Spec,
  appState: AppStateStatic,
): LifecycleService {
  return {
    onForeground(handler) {
      const subscription = appState.addEventListener('change', status => {
        if (status === 'active') {
          handler();
        }
      });
      return () => subscription.remove();
    },
    onBackgroundRefresh: handler =>
      subscribeToNativeEvent(
        nativeApp.onBackgroundRefresh,
        nativeApp.startBackgroundRefreshEvents,
        handler,
      ),
  };
}
