import type {Database} from '../database/Database';
import type {AppleSignInService} from './AppleSignInService';
import type {BillingService} from './BillingService';
import type {ClockService} from './ClockService';
import type {DeviceSyncService} from './DeviceSyncService';
import type {FileService} from './FileService';
import type {HapticsService} from './HapticsService';
import type {HealthService} from './HealthService';
import type {LifecycleService} from './LifecycleService';
import type {LinkService} from './LinkService';
import type {NetworkService} from './NetworkService';
import type {PushService} from './PushService';
import type {StorageService} from './StorageService';
import type {TokenStore} from './TokenStore';

/** Every platform dependency of the app. An entry point creates it. */
export interface AppServices {
  apiUrl: string;
  appVersion: string;
  /** The decimal separator on the phone's keypad. */
  decimalSeparator: string;
  appleSignIn: AppleSignInService;
  billing: BillingService;
  clock: ClockService;
  database: Database;
  deviceSync: DeviceSyncService;
  files: FileService;
  haptics: HapticsService;
  health: HealthService;
  lifecycle: LifecycleService;
  links: LinkService;
  network: NetworkService;
  push: PushService;
  storage: StorageService;
  tokenStore: TokenStore;
}
