import { listFeatures } from './feature-list';
import { createApp } from './http/app';
import { listen } from './http/listen';
import { runJobs, scheduleJobs } from './jobs/scheduler';
import { openServices, type HandedIn } from './services';
import type { Settings } from './settings';

const LAST_REPLIES_MS = 4000;

export async function startApi(settings: Settings, handedIn: HandedIn) {
  const services = await openServices(settings, handedIn);
  const features = listFeatures(services);
  const endpoints = features.flatMap((feature) => feature.endpoints ?? []);
  const jobs = features.flatMap((feature) => feature.jobs ?? []);

  await runJobs(
    jobs.filter((job) => job.atStart),
    services.log,
  );
  const stopping = new AbortController();
  const server = await listen(createApp(services, endpoints, stopping.signal), { port: settings.PORT });
  const scheduler = settings.RUN_JOBS ? await scheduleJobs(services, jobs) : undefined;
  services.log.info({ port: server.port }, 'listening');

  return {
    port: server.port,
    services,
    endpoints,
    jobs,
    async stop(graceMs = 0) {
      stopping.abort();
      await Promise.all([
        // The port stays open while runs finish, since their receipts have yet to come in.
        services.runs.drain(graceMs).then(() => server.close(Math.min(graceMs, LAST_REPLIES_MS))),
        scheduler?.stop(),
      ]);
      await services.close();
    },
  };
}

export type RunningApi = Awaited<ReturnType<typeof startApi>>;
