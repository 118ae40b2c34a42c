import {setTimeout as sleep} from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import {advanceDueChallenges} from '../challenges/advanceChallenge';
import type {ServerContext} from '../context';
import {deliverPush} from '../pushes/pushService';
import {deleteExpiredRows} from './deleteExpiredRows';
import {JOB_NAMES} from './jobQueue';
import type {JobData, JobName} from './jobQueue';

const POLL_INTERVAL_MS = 1000;
// A batch runs concurrently, so a larger one delays requests that need a database connection.
const BATCH_SIZE = 8;

const JOB_HANDLERS: {
  [Name in JobName]: (
    server: ServerContext,
    data: JobData[Name],
  ) => Promise<void>;
} = {
  advanceChallenges: advanceDueChallenges,
  deleteExpiredRows,
  deliverPush,
  revokeAppleAuthorization: (server, {refreshToken}) =>
    server.appleIdentity.revokeAuthorization(refreshToken),
};

export const JOB_PERIOD_SECONDS = new Map<JobName, number>([
  ['advanceChallenges', 60],
  ['deleteExpiredRows', 3600],
]);

async function runJob<Name extends JobName>(
  server: ServerContext,
  name: Name,
  job: PgBoss.Job<JobData[Name]>,
): Promise<void> {
  try {
    await JOB_HANDLERS[name](server, job.data);
  } catch (error) {
    server.logger.error({err: error, jobName: name}, 'job failed');
    await server.jobQueue.fail(name, job.id);
    return;
  }
  if (JOB_PERIOD_SECONDS.has(name)) {
    // The completed row prevents another run in the same period.
    await server.jobQueue.complete(name, job.id);
  } else {
    await server.jobQueue.deleteJob(name, job.id);
  }
}

/** Runs one batch of due jobs and returns its size. */
export async function runJobBatch<Name extends JobName>(
  server: ServerContext,
  name: Name,
): Promise<number> {
  const jobs = await server.jobQueue.fetch<JobData[Name]>(name, {
    batchSize: BATCH_SIZE,
  });
  await Promise.all(jobs.map(job => runJob(server, name, job)));
  return jobs.length;
}

async function pollQueue(
  server: ServerContext,
  name: JobName,
): Promise<number> {
  try {
    const periodSeconds = JOB_PERIOD_SECONDS.get(name);
    if (periodSeconds) {
      // All instances together create one job per period.
      await server.jobQueue.sendThrottled(name, {}, {}, periodSeconds);
    }
    return await runJobBatch(server, name);
  } catch (error) {
    server.logger.error({err: error, jobName: name}, 'job polling failed');
    return 0;
  }
}

interface JobWorker {
  /** Waits for the jobs in progress. */
  stop(): Promise<void>;
}

/**
 * Polls with pg-boss's `fetch`. Its `work` and `schedule` do not await the completion
 * query, so a dropped connection there is an unhandled rejection that ends the process.
 */
export function startJobWorker(server: ServerContext): JobWorker {
  let isStopping = false;
  const pollingLoops = JOB_NAMES.map(async name => {
    while (!isStopping) {
      const jobCount = await pollQueue(server, name);
      if (jobCount < BATCH_SIZE) {
        await sleep(POLL_INTERVAL_MS);
      }
    }
  });

  return {
    async stop() {
      isStopping = true;
      await Promise.all(pollingLoops);
    },
  };
}
