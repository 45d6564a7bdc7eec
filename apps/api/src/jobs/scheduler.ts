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

/** A tick that finds its job still running is skipped, so that a slow feed cannot pile up sweeps. */
function taskFor(job: Job, log: Log) {
  let running = false;
  return async () => {
    if (running) return;
    running = true;
    await runJobs([job], log);
    running = false;
  };
}

/** Each tick of a job goes to one of the instances that share the database. */
export const scheduleJobs = ({ db, log }: Core, jobs: Job[]) =>
  run({
    pgPool: db.$client,
    // No job waits for another.
    concurrency: jobs.length + 1,
    // Every slot polls, and only for a tick whose notification was lost.
    pollInterval: 10_000,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => log[level === 'error' ? 'error' : 'debug'](message)),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, taskFor(job, log)])),
    parsedCronItems: parseCronItems(
      jobs.map(({ name, cron }) => ({
        task: name,
        match: cron,
        options: { backfillPeriod: 0, maxAttempts: 1, jobKey: name },
      })),
    ),
  });
