import { Hono } from 'hono';
import { z } from 'zod';
import type { StandIns } from '../stand-ins';
import type { Lever } from './lever';
import { controlPage } from './page';

export function controlRoutes(standIns: StandIns, levers: Lever[]) {
  const app = new Hono();

  app.get('/', (context) => context.html(controlPage(standIns, levers)));

  app.get('/control/mail', (context) => {
    // An unescaped + in a query string arrives as a space.
    const mail = standIns.inbox.newestFor((context.req.query('to') ?? '').trim().replaceAll(' ', '+'));
    return mail ? context.json(mail) : context.json({ error: 'No mail for that address' }, 404);
  });

  app.get('/control/broker-keys', (context) =>
    context.json({ kis: standIns.kis.customers.issueKey(), toss: standIns.toss.customers.issueKey() }),
  );

  for (const lever of levers) {
    app.post(`/control/${lever.name}`, async (context) => {
      const given: unknown = JSON.parse((await context.req.text()) || '{}');
      return context.json(await lever.pull(lever.input.parse(given)));
    });
  }

  app.onError((error, context) =>
    context.json({ error: error instanceof z.ZodError ? z.prettifyError(error) : error.message }, 400),
  );
  return app;
}
