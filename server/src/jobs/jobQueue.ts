import type {Knex} from 'knex';
import PgBoss from 'pg-boss';
import type {Logger} from 'pino';
import type {TransactionContext} from '../context';

export interface JobData {
  advanceChallenges: Record<string, never>;
  deleteExpiredRows: Record<string, never>;
  deliverPush: {pushMessageId: string};
  revokeAppleAuthorization: {refreshToken: string};
}

export type JobName = keyof JobData;

const QUEUES: (PgBoss.Queue & {name: JobName})[] = [
  // The next periodic run replaces a retry.
  {name: 'advanceChallenges', retryLimit: 0},
  {name: 'deleteExpiredRows', retryLimit: 0},
  // Apple asks for 15 minutes between an APNs server error and the retry.
  {name: 'deliverPush', retryLimit: 3, retryDelay: 900, expireInSeconds: 120},
  {
    name: 'revokeAppleAuthorization',
    retryLimit: 10,
    retryDelay: 60,
    retryBackoff: true,
    expireInSeconds: 120,
  },
];

export const JOB_NAMES = QUEUES.map(queue => queue.name);

export async function openJobQueue(
  databaseUrl: string,
  logger: Logger,
): Promise<PgBoss> {
  const jobQueue = new PgBoss({
    connectionString: databaseUrl,
    max: 3,
    // `startJobWorker` enqueues the periodic jobs.
    schedule: false,
  });
  jobQueue.on('error', error => logger.error({err: error}, 'job queue error'));
  await jobQueue.start();
  for (const queue of QUEUES) {
    await jobQueue.createQueue(queue.name, queue);
  }
  return jobQueue;
}

/** Adapts a Knex transaction to pg-boss, which writes `$1` where Knex expects `?`. */
function adaptTransaction(transaction: Knex.Transaction): PgBoss.Db {
  return {
    executeSql(text, values) {
      const bindings: Knex.Value[] = [];
      const sql = text.replace(/\$(\d+)/g, (_placeholder, position) => {
        bindings.push(values[Number(position) - 1] ?? null);
        return '?';
      });
      return transaction.raw(sql, bindings);
    },
  };
}

/** Enqueues one job per item. The jobs exist only if the transaction commits. */
export async function enqueueJobs<Name extends JobName>(
  {transaction, jobQueue}: TransactionContext,
  name: Name,
  items: JobData[Name][],
): Promise<void> {
  if (items.length > 0) {
    await jobQueue.insert(
      items.map(data => ({name, data})),
      {db: adaptTransaction(transaction)},
    );
  }
}
