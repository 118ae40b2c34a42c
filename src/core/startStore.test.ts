import {readFileSync} from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import {SqlJsDatabase} from '../../dev/fakes/SqlJsDatabase';
import {createTestServices} from '../../test/support/createTestServices';
import {findRingsByName} from '../../test/support/dataTransfer';
import {startTestStore} from '../../test/support/startTestStore';
import {selectAccount} from './account/accountSlice';
import {selectFriends} from './friends/friendSelectors';
import {logAmount} from './rings/logThunks';
import {selectCounter, selectRingProgress} from './rings/ringSelectors';
import {selectSettings} from './settings/settingsSlice';
import {selectQueuedRequests} from './syncQueue/syncQueueSelectors';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../test/fixtures/database');

async function startFromFixture(fileName) {
  const sqlJs = await initSqlJs();
  const sql = readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
  const bytes = new sqlJs.Database().run(sql).export();
  const services = await createTestServices();
  services.database = new SqlJsDatabase(sqlJs, {bytes});
  services.tokenStore.token = 'token';
  return startTestStore(services);
}

async function listSchemaStatements({services}) {
  const rows = await services.database.runTransaction(transaction =>
    transaction.execute(
      'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name',
    ),
  );
  return rows.map(({sql}) => sql.replace(/\s+/g, ' '));
}

describe('a version 1 database', () => {
  let app;

  beforeEach(async () => {
    app = await startFromFixture('version-1.sql');
  });

  it('migrates to the schema of a new installation', async () => {
    const expectedStatements = await listSchemaStatements(
      await startTestStore(),
    );

    expect(await listSchemaStatements(app)).toEqual(expectedStatements);
  });

  it.each([
    [
      'Pushups',
      {
        reminderTime: '18:00',
        shareWithFriends: true,
        today: {value: 10, goal: 60},
        todayEntries: [{id: 'watch-1'}],
        streak: {current: 7, best: 7},
        badges: [{milestone: 7, announced: true}],
      },
    ],
    ['Steps', {source: 'steps', streak: {current: 1}}],
    ['Чтение', {archived: true}],
  ])('loads the ring %s', (name, expectedRing) => {
    expect(findRingsByName(app, name)).toMatchObject([expectedRing]);
  });

  it('loads the counter', () => {
    expect(selectCounter(app.getState(), 'life').value).toBe(-5);
  });

  it('loads the settings', () => {
    expect(selectSettings(app.getState())).toMatchObject({
      onboarded: true,
      weeklySummary: false,
    });
  });

  it('stays signed in', () => {
    expect(selectAccount(app.getState())).toMatchObject({
      status: 'signedIn',
      profile: {displayName: 'Maya'},
    });
  });

  it('loads the cached friends', () => {
    expect(selectFriends(app.getState())).toMatchObject([{displayName: 'Ben'}]);
  });

  it('keeps a queued request', () => {
    expect(selectQueuedRequests(app.getState()).map(({url}) => url)).toContain(
      '/friends/request',
    );
  });

  it('continues the streak after a log', async () => {
    await app.dispatch(logAmount('pushups', 50));

    expect(selectRingProgress(app.getState(), 'pushups').streak.current).toBe(
      8,
    );
  });
});
