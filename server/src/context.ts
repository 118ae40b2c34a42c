import type {Knex} from 'knex';
import type PgBoss from 'pg-boss';
import type {Logger} from 'pino';
import type {AppleIdentityClient} from './auth/AppleIdentityClient';
import {connectDatabase, migrateDatabase, runWithSchemaLock} from './database';
import {openJobQueue} from './jobs/jobQueue';
import type {PurchaseVerifier} from './purchases/PurchaseVerifier';
import type {PushSender} from './pushes/PushSender';

/** The dependencies that an entry point injects. */
export interface ServerServices {
  appleIdentity: AppleIdentityClient;
  purchaseVerifier: PurchaseVerifier;
  pushSender: PushSender;
  logger: Logger;
  getNow(): Date;
}

export interface ServerContext extends ServerServices {
  database: Knex;
  jobQueue: PgBoss;
}

export interface TransactionContext {
  transaction: Knex.Transaction;
  jobQueue: PgBoss;
  /** The one time that the whole transaction uses. */
  now: Date;
}

/** Connects to PostgreSQL and applies any pending migrations. */
export async function openServerContext(
  databaseUrl: string,
  services: ServerServices,
): Promise<ServerContext> {
  const database = connectDatabase(databaseUrl, services.logger);
  const jobQueue = await runWithSchemaLock(database, async () => {
    await migrateDatabase(database);
    return openJobQueue(databaseUrl, services.logger);
  });
  return {...services, database, jobQueue};
}

export async function closeServerContext(server: ServerContext): Promise<void> {
  await server.jobQueue.stop();
  await server.database.destroy();
}

export function runInTransaction<Result>(
  {database, jobQueue, getNow}: ServerContext,
  callback: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  return database.transaction(transaction =>
    callback({transaction, jobQueue, now: getNow()}),
  );
}
