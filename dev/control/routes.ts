import { runJobs } from '@wontak/api/jobs/scheduler';
import type { RunningApi } from '@wontak/api/start';
import { StockSymbol } from '@wontak/contracts/common';
import { Hono } from 'hono';
import { z } from 'zod';
import type { JoinedSampleMarket } from '../join-sample-market';
import type { StandIns } from '../stand-ins';

/** The levers behind the dev page. Each takes effect before it answers. */
export function controlRoutes(standIns: StandIns, api: RunningApi, sampleMarket?: JoinedSampleMarket) {
  const { clock, inbox, kis } = standIns;
  const app = new Hono();

  app.get('/control/mail', (context) => {
    // An unescaped + in a query string arrives as a space.
    const mail = inbox.newestFor((context.req.query('to') ?? '').trim().replaceAll(' ', '+'));
    return mail ? context.json(mail) : context.json({ error: 'No mail for that address' }, 404);
  });

  app.post('/control/clock', async (context) => {
    const { advanceDays } = z.object({ advanceDays: z.coerce.number() }).parse(await context.req.json());
    clock.advanceDays(advanceDays);
    await sampleMarket?.importFilings();
    return context.json({ now: clock.now() });
  });

  app.post('/control/quote', async (context) => {
    const { symbol, price } = z
      .object({ symbol: StockSymbol, price: z.coerce.number().positive() })
      .parse(await context.req.json());
    const { market } = api.services;
    if (!(await market.stock(symbol))) return context.json({ error: `${symbol} is not listed` }, 404);
    kis.setQuote(symbol, price);
    await market.expire(symbol);
    return context.json({ symbol, price });
  });

  app.post('/control/jobs', async (context) => {
    await runJobs(api.jobs, api.services.log);
    return context.json({ ran: api.jobs.map((job) => job.name) });
  });

  app.onError((error, context) =>
    context.json({ error: error instanceof z.ZodError ? z.prettifyError(error) : error.message }, 400),
  );
  return app;
}
