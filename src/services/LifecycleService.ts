import type {Unsubscribe} from './Unsubscribe';

export interface LifecycleService {
  onForeground(handler: () => void): Unsubscribe;
  /** Fires when iOS grants the app a period of background execution. */
  onBackgroundRefresh(handler: () => void): Unsubscribe;
}
