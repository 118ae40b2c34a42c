import initSqlJs from 'sql.js';
import {createAppRuntime} from '../../src/core/createAppRuntime';
import type {AppRuntime} from '../../src/core/createAppRuntime';
import {createFakeServices} from '../fakes/createFakeServices';
import type {FakeServices} from '../fakes/createFakeServices';
import {FakeClock} from '../fakes/FakeClock';
import {SqlJsDatabase} from '../fakes/SqlJsDatabase';
import {SAMPLE_ACCOUNTS} from '../testAccounts';
import {BrowserFiles} from './BrowserFiles';
import {openDatabaseFileStore} from './databaseFileStore';
import {persistFakeState} from './persistFakeState';
import {startRemotePushes} from './startRemotePushes';

export const DEFAULT_PHONE_NAME = 'default';

export interface Phone {
  name: string;
  services: FakeServices;
  runtime: AppRuntime;
  /** Stops the app and deletes everything stored for this phone. */
  eraseData: () => Promise<void>;
}

function emitMinuteChanges(clock: FakeClock): void {
  let previousTime = clock.getLocalTime().time;
  setInterval(() => {
    const {time} = clock.getLocalTime();
    if (time !== previousTime) {
      previousTime = time;
      clock.emitChange();
    }
  }, 1000);
}

/** Launches the app on the database and the fakes that are stored under `name`. */
export async function startPhone(name: string, apiUrl: string): Promise<Phone> {
  const sqlJs = await initSqlJs({
    locateFile: fileName => `/assets/node_modules/sql.js/dist/${fileName}`,
  });
  const {readBytes, storeBytes, deleteBytes} =
    await openDatabaseFileStore(name);
  const database = new SqlJsDatabase(sqlJs, {
    bytes: await readBytes(),
    storeBytes,
  });
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  const clock = new FakeClock(Date.now, timeZone);
  const services = {
    ...createFakeServices({apiUrl, clock, database}),
    files: new BrowserFiles(),
  };
  const eraseFakeState = persistFakeState(services, name);
  services.appleSignIn.account ??=
    SAMPLE_ACCOUNTS[name === DEFAULT_PHONE_NAME ? 0 : 1];

  startRemotePushes(services);
  emitMinuteChanges(clock);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) {
      services.lifecycle.emitForeground();
    }
  });

  const runtime = createAppRuntime(services);
  return {
    name,
    services,
    runtime,
    eraseData: async () => {
      await runtime.stop();
      await database.replaceWithEmptyFile();
      await deleteBytes();
      eraseFakeState();
    },
  };
}
