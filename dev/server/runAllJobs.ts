import type {ServerContext} from '../../server/src/context';
import {JOB_NAMES} from '../../server/src/jobs/jobQueue';
import {JOB_PERIOD_SECONDS, runJobBatch} from '../../server/src/jobs/jobWorker';

/** Runs the periodic jobs without waiting for their period, and empties each queue. */
export async function runAllJobs(server: ServerContext): Promise<void> {
  for (const name of JOB_NAMES) {
    if (JOB_PERIOD_SECONDS.has(name)) {
      await server.jobQueue.send(name, {});
    }
    let jobCount: number;
    do {
      jobCount = await runJobBatch(server, name);
    } while (jobCount > 0);
  }
}
