import type {Unsubscribe} from './Unsubscribe';

export interface LinkService {
  /** The deep link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Fires for each deep link, including the `url` of a tapped notification. */
  onUrl(handler: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens Circlet's page in the Settings app. */
  openSettings(): Promise<void>;
}
