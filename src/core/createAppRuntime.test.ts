import {createTestServices} from '../../test/support/createTestServices';
import {waitForListeners} from '../../test/support/startTestStore';
import {migrateDatabase} from '../database/migrateDatabase';
import {createAppRuntime} from './createAppRuntime';

let services;
let runtime;

function executeSql(sql, parameters?) {
  return services.database.runTransaction(transaction =>
    transaction.execute(sql, parameters),
  );
}

async function launchApp() {
  runtime = createAppRuntime(services);
  await runtime.load();
  await waitForListeners();
}

function interruptMigration() {
  services.database.onStatement = sql => {
    if (sql.includes('CREATE TABLE streaks')) {
      throw new Error('disk I/O error');
    }
  };
}

beforeEach(async () => {
  services = await createTestServices();
});

afterEach(() => runtime.stop());

describe.each(['{"onboarded":"tr', '{"onboarded":"{"}'])(
  'with corrupt stored JSON %s',
  corruptJson => {
    beforeEach(async () => {
      await migrateDatabase(services.database);
      await executeSql(
        "INSERT INTO key_values VALUES ('persist:settings', ?)",
        [corruptJson],
      );
      await launchApp();
    });

    it('fails to load', () => {
      expect(runtime.getState().status).toBe('failed');
    });

    it('overwrites nothing', async () => {
      expect(await executeSql('SELECT value FROM key_values')).toEqual([
        {value: corruptJson},
      ]);
    });
  },
);

it('rolls back an interrupted migration', async () => {
  interruptMigration();

  await launchApp();

  expect(await executeSql('SELECT name FROM sqlite_schema')).toEqual([]);
});

it('loads on a retry after an interrupted migration', async () => {
  interruptMigration();
  await launchApp();
  services.database.onStatement = undefined;

  await runtime.load();

  expect(runtime.getState().status).toBe('ready');
});

it('refuses a database from a newer version of the app', async () => {
  await executeSql('PRAGMA user_version = 99');

  await launchApp();

  expect(runtime.getState().error.message).toContain(
    'Schema version 99 is newer',
  );
});

it('retries a failed load when the app enters the foreground', async () => {
  interruptMigration();
  await launchApp();
  services.database.onStatement = undefined;

  services.lifecycle.emitForeground();
  await waitForListeners();

  expect(runtime.getState().status).toBe('ready');
});
