import {version} from '../../package.json';
import type {AppServices} from '../../src/services/AppServices';
import {FakeAppleSignIn} from './FakeAppleSignIn';
import {FakeBilling} from './FakeBilling';
import type {FakeClock} from './FakeClock';
import {FakeDeviceSync} from './FakeDeviceSync';
import {FakeFiles} from './FakeFiles';
import {FakeHaptics} from './FakeHaptics';
import {FakeHealth} from './FakeHealth';
import {FakeLifecycle} from './FakeLifecycle';
import {FakeLinks} from './FakeLinks';
import {FakeNetwork} from './FakeNetwork';
import {FakePush} from './FakePush';
import {FakeTokenStore} from './FakeTokenStore';
import type {SqlJsDatabase} from './SqlJsDatabase';

export interface FakeServices extends AppServices {
  appleSignIn: FakeAppleSignIn;
  billing: FakeBilling;
  clock: FakeClock;
  database: SqlJsDatabase;
  deviceSync: FakeDeviceSync;
  files: FakeFiles;
  haptics: FakeHaptics;
  health: FakeHealth;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  network: FakeNetwork;
  push: FakePush;
  tokenStore: FakeTokenStore;
}

export function createFakeServices({
  apiUrl,
  clock,
  database,
}: Pick<FakeServices, 'apiUrl' | 'clock' | 'database'>): FakeServices {
  return {
    apiUrl,
    appVersion: version,
    decimalSeparator: '.',
    appleSignIn: new FakeAppleSignIn(),
    billing: new FakeBilling(),
    clock,
    database,
    deviceSync: new FakeDeviceSync(),
    files: new FakeFiles(),
    haptics: new FakeHaptics(),
    health: new FakeHealth(),
    lifecycle: new FakeLifecycle(),
    links: new FakeLinks(),
    network: new FakeNetwork(),
    push: new FakePush(),
    storage: {quarantineDatabase: () => database.replaceWithEmptyFile()},
    tokenStore: new FakeTokenStore(),
  };
}
