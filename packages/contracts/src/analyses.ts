import { z } from 'zod';
import { StockSymbol } from './common';
import { RunEvent } from './conversations';
import { Summary } from './reports';
import { defineStream } from './route';

const SummaryEvent = z.object({ type: z.literal('summary'), summary: Summary });

export const AnalysisEvent = z.discriminatedUnion('type', [...RunEvent.options, SummaryEvent]);
export type AnalysisEvent = z.infer<typeof AnalysisEvent>;

/** With no symbol, of the whole portfolio. Sections stream side by side, each under its number as `round`. */
export const startAnalysis = defineStream({
  method: 'POST',
  path: '/analyses',
  body: z.object({ symbol: StockSymbol.nullish() }),
  events: AnalysisEvent,
});
