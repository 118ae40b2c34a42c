import {knex} from 'knex';
import type {Knex} from 'knex';
import {types} from 'pg';
import type {Logger} from 'pino';
import {migrationSource} from '../migrations/migrationSource';

const CONNECTION_TIMEOUT_MS = 10_000;
const SCHEMA_LOCK_ID = 1;

// A `date` column is a Day. By default, pg converts it to a Date at local midnight.
types.setTypeParser(types.builtins.DATE, day => day);

export function connectDatabase(databaseUrl: string, logger: Logger): Knex {
  return knex({
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      // Releases the row locks of an instance that stopped responding.
      idle_in_transaction_session_timeout: 60_000,
    },
    pool: {min: 0, max: 10},
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    // Keeps bound values out of error messages, and so out of the logs.
    compileSqlOnError: false,
    log: {
      warn: message => logger.warn(message),
      error: message => logger.error(message),
    },
  });
}

export async function migrateDatabase(database: Knex): Promise<void> {
  await database.migrate.latest({migrationSource});
}

/** Runs `callback` on one instance at a time. Concurrent table creation fails in Knex and deadlocks in pg-boss. */
export function runWithSchemaLock<Result>(
  database: Knex,
  callback: () => Promise<Result>,
): Promise<Result> {
  return database.transaction(async transaction => {
    await transaction.raw('set local idle_in_transaction_session_timeout = 0');
    await transaction.raw('select pg_advisory_xact_lock(?)', SCHEMA_LOCK_ID);
    return callback();
  });
}

/** Runs `sql` with `:name` bindings, for statements that read better as SQL. */
export async function queryRows<Row>(
  database: Knex,
  sql: string,
  bindings: Knex.ValueDict,
): Promise<Row[]> {
  const result = await database.raw<{rows: Row[]}>(sql, bindings);
  return result.rows;
}
