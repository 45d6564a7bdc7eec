import { Logger, parseCronItems, run } from 'graphile-worker';
import type { Core } from '../core';
import type { Log } from '../log';
import type { Job } from './job';

/** Runs jobs in order. One that fails is logged and left to its next turn, and the rest still run. */
export async function runJobs(jobs: Job[], log: Log) {
  for (const job of jobs) {
    await job.run().catch((error: unknown) => log.error({ error, job: job.name }, 'job failed'));
  }
}

/** Each tick of a job goes to one of the instances that share the database. */
export const scheduleJobs = ({ db, log }: Core, jobs: Job[]) =>
  run({
    pgPool: db.$client,
    concurrency: 3,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => log[level === 'error' ? 'error' : 'debug'](message)),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, () => runJobs([job], log)])),
    parsedCronItems: parseCronItems(
      jobs.map(({ name, cron }) => ({
        task: name,
        match: cron,
        options: { backfillPeriod: 0, maxAttempts: 1, jobKey: name },
      })),
    ),
  });
