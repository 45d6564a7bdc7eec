import { followSplits } from '@wontak/api/features/splits/follow-splits';
import { runJobs } from '@wontak/api/jobs/scheduler';
import type { RunningApi } from '@wontak/api/start';
import { StockSymbol } from '@wontak/contracts/common';
import { z } from 'zod';
import type { JoinedSampleMarket } from '../join-sample-market';
import { HUNDRED_DOLLAR_SYMBOL } from '../kis/catalog';
import type { StandIns } from '../stand-ins';
import { defineLever } from './lever';
import { membershipLevers } from './membership-levers';

export function listLevers(standIns: StandIns, api: RunningApi, sampleMarket?: JoinedSampleMarket) {
  const { clock, inbox, kis, model } = standIns;
  const { market, log } = api.services;

  const outages: Record<string, (down: boolean) => void> = {
    model: (down) => (down ? model.intercept(() => ({ status: 503 })) : model.heal()),
    kis: (down) => (down ? kis.fail('*') : kis.heal()),
    toss: (down) => (down ? standIns.toss.fail('*') : standIns.toss.heal()),
    smtp: inbox.setDown,
    oidc: standIns.oidc.setDown,
  };

  return [
    defineLever({
      name: 'quote',
      title: 'Move a quote',
      hint: `${HUNDRED_DOLLAR_SYMBOL} starts at $100, and USD/KRW at 1,400.`,
      input: z.object({ symbol: StockSymbol, price: z.coerce.number().positive() }),
      examples: { symbol: '035720', price: '50100' },
      async pull({ symbol, price }) {
        await market.requireStock(symbol);
        kis.setQuote(symbol, price);
        await market.expire(symbol);
        return { symbol, price };
      },
    }),
    defineLever({
      name: 'split',
      title: 'Split a stock',
      hint: 'Each share becomes this many: 10 for a split, 1.2 for a bonus issue, 0.2 for a reverse split. Then run the jobs.',
      input: z.object({ symbol: StockSymbol, ratio: z.coerce.number().min(0.01).max(100) }),
      examples: { symbol: 'NVDA', ratio: '10' },
      async pull({ symbol, ratio }) {
        await market.requireStock(symbol);
        // The jobs would have seen the old price shortly before a real split.
        await followSplits(api.services, [...(await market.quotes([symbol])).values()]);
        kis.split(symbol, ratio);
        await market.expire(symbol);
        return { symbol, ratio };
      },
    }),
    defineLever({
      name: 'clock',
      title: 'Move the clock',
      hint: 'A moved quote becomes the close of each session that then ends.',
      input: z.object({ advanceDays: z.coerce.number() }),
      examples: { advanceDays: '1' },
      async pull({ advanceDays }) {
        clock.advanceDays(advanceDays);
        await sampleMarket?.importFilings();
        return { now: clock.now() };
      },
    }),
    ...membershipLevers(standIns, api.services),
    defineLever({
      name: 'jobs',
      title: 'Run the jobs now',
      input: z.object({}),
      examples: {},
      async pull() {
        await runJobs(api.jobs, log);
        return { ran: api.jobs.map((job) => job.name) };
      },
    }),
    defineLever({
      name: 'outage',
      title: 'Make a service fail',
      input: z.object({ service: z.enum(Object.keys(outages)), state: z.enum(['down', 'up']) }),
      examples: { service: Object.keys(outages), state: ['down', 'up'] },
      async pull({ service, state }) {
        outages[service]?.(state === 'down');
        return { service, state };
      },
    }),
  ];
}
