import { z } from 'zod';

/** A checked figure. `start` and `end` index the text that it belongs to. */
const span = { start: z.number(), end: z.number() };

export const Citation = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('fact'), factId: z.string(), ...span }),
  z.object({ kind: z.literal('headline'), headlineIndex: z.number(), ...span }),
  z.object({ kind: z.literal('user'), ...span }),
]);
export type Citation = z.infer<typeof Citation>;

export const CitedText = z.object({ text: z.string(), citations: z.array(Citation) });
export type CitedText = z.infer<typeof CitedText>;
