import {randomBytes} from 'node:crypto';
import {Client, escapeIdentifier} from 'pg';
import type {QueryResult} from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://circlet:circlet@127.0.0.1:5432/circlet_dev';

interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

function buildDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function queryMaintenanceDatabase(
  sql: string,
  values: string[] = [],
): Promise<QueryResult> {
  const client = new Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** Creates the database that `DEV_DATABASE_URL` names, unless it exists. */
export async function ensureDevDatabase(): Promise<void> {
  const name = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
  const {rowCount} = await queryMaintenanceDatabase(
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await queryMaintenanceDatabase(`create database ${escapeIdentifier(name)}`);
  }
}

/** Creates an empty database beside the dev database, for a test or a benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `circlet_test_${randomBytes(8).toString('hex')}`;
  await queryMaintenanceDatabase(`create database ${name}`);
  return {
    url: buildDatabaseUrl(name),
    async drop() {
      await queryMaintenanceDatabase(`drop database ${name}`);
    },
  };
}
