import {createApiClient} from '../../test/support/createApiClient';
import {signInTestUser} from '../../test/support/signInTestUser';
import {startServerInstance} from '../../test/support/startTestServer';
import {createTemporaryDatabase} from '../../dev/server/databases';
import {migrationSource} from '../migrations/migrationSource';
import {createLogger} from '../src/createLogger';
import {migrateDatabase} from '../src/database';
import {buildRefusal, buildSnapshot} from './support/requests';
import {setUpRouteTests} from './support/setUpRouteTests';

const logLines = [];
const server = setUpRouteTests({
  logger: createLogger('info', {write: line => logLines.push(line)}),
});

it('reports its health without a token', async () => {
  expect(await createApiClient(server).get('/health')).toEqual({
    status: 200,
    body: {status: 'ok'},
  });
});

it.each(['/privacy', '/support'])(
  'serves %s with the support address',
  async path => {
    const response = await fetch(`${server.url}${path}`);

    expect(response.headers.get('Content-Type')).toBe(
      'text/html; charset=utf-8',
    );
    expect(await response.text()).toContain('mailto:support@circlet.example');
  },
);

it.each([
  ['X-Content-Type-Options', 'nosniff'],
  ['Cache-Control', 'no-store'],
  ['Access-Control-Allow-Origin', null],
])(
  'answers a cross-origin request with %s: %s',
  async (name, expectedValue) => {
    const {headers} = await fetch(`${server.url}/health`, {
      headers: {Origin: 'http://localhost:8081'},
    });

    expect(headers.get(name)).toBe(expectedValue);
  },
);

it('logs a path without its user id', async () => {
  const alice = await signInTestUser(server, 'Alice');

  await alice.get(`/friends/${alice.userId}/snapshots`);

  expect(JSON.parse(logLines.at(-1)).req.path).toBe(
    '/friends/:userId/snapshots',
  );
});

describe('when a query fails', () => {
  let alice;
  let response;

  beforeEach(async () => {
    logLines.length = 0;
    alice = await signInTestUser(server, 'Alice');
    await server.database.raw(
      'alter table snapshots add constraint always_fails check (false)',
    );
    response = await alice.put('/snapshots', buildSnapshot());
  });

  afterEach(() =>
    server.database.raw('alter table snapshots drop constraint always_fails'),
  );

  it('tells the client nothing about the cause', () => {
    expect(response).toEqual(buildRefusal(500, 'internalError'));
    expect(response.body.message).not.toContain('always_fails');
  });

  it('logs the request with the cause', () => {
    expect(JSON.parse(logLines.at(-1))).toMatchObject({
      req: {method: 'PUT', path: '/snapshots'},
      err: {message: expect.stringContaining('always_fails')},
    });
  });

  it('logs no token and no user text', () => {
    expect(logLines.join()).not.toMatch(
      new RegExp(`${alice.token}|fake-identity|Alice|Pushups`),
    );
  });
});

describe('migrations', () => {
  it('roll back and apply again', async () => {
    await server.database.migrate.rollback({migrationSource}, true);
    const hasUsersAfterRollback =
      await server.database.schema.hasTable('users');
    await migrateDatabase(server.database);

    expect(hasUsersAfterRollback).toBe(false);
    expect(await server.database.schema.hasTable('users')).toBe(true);
  });

  it('apply once when instances start together on an empty database', async () => {
    const database = await createTemporaryDatabase();

    const instances = await Promise.all(
      [1, 2, 3].map(() => startServerInstance(database.url)),
    );

    const names = await instances[0].database('knex_migrations').pluck('name');
    await Promise.all(instances.map(instance => instance.stop()));
    await database.drop();
    expect(names.filter(name => name === '001_accounts')).toHaveLength(1);
  });
});
