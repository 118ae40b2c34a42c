import type {Unsubscribe} from './Unsubscribe';

export interface NetworkService {
  fetch: typeof fetch;
  /** Fires when the phone goes from offline to online. */
  onReconnect(handler: () => void): Unsubscribe;
}
