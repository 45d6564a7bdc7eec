import { z } from 'zod';
import { SymbolParams } from './common';
import { Fact } from './facts';
import { DailyClose, StockFlag } from './market';
import { defineRoute } from './route';

/** Adjusted closes of completed sessions, oldest first. They start a little before the span. */
export const getCloses = defineRoute({
  method: 'GET',
  path: '/stocks/:symbol/closes',
  params: SymbolParams,
  query: z.object({ span: z.enum(['1y', '3y']).default('1y') }),
  reply: z.array(DailyClose),
});

/** The same facts as a debate's sheet would hold now. One that is unknown or does not apply is left out. */
export const getKeyFigures = defineRoute({
  method: 'GET',
  path: '/stocks/:symbol/figures',
  params: SymbolParams,
  reply: z.object({
    facts: z.array(Fact),
    /** As of now. The listing's own are up to a day old. */
    flags: z.array(StockFlag),
  }),
});
