import { Analyst } from '@wontak/contracts/conversations';
import { SectionName } from '@wontak/contracts/reports';
import { z } from 'zod';
import type { ChatRequest } from './protocol';

const Task = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('turn'),
    speaker: Analyst,
    round: z.coerce.number(),
    answers: Analyst.optional(),
  }),
  z.object({ kind: z.literal('section'), section: SectionName, finding: z.string().optional() }),
  z.object({ kind: z.enum(['conclusion', 'prechat', 'summary']) }),
]);
export type Task = z.infer<typeof Task>;
export type TurnTask = Extract<Task, { kind: 'turn' }>;
export type SectionTask = Extract<Task, { kind: 'section' }>;

/** The lines between a tag and its closing tag. */
export function readSection(prompt: string, tag: string) {
  const [, body] = prompt.match(new RegExp(`^<${tag}(?: .*)?>\\n([^]*?)\\n</${tag}>$`, 'm')) ?? [];
  return body?.split('\n') ?? [];
}

export const quotedIn = (line = '') => line.split('"')[1] ?? '';

export function readTask(messages: ChatRequest['messages']) {
  const [tag = ''] = messages.at(-1)?.content.match(/^<task .*>$/m) ?? [];
  const attributes = [...tag.matchAll(/(\w+)="(.*?)"/g)].map(([, name, value]) => [name, value]);
  return Task.safeParse(Object.fromEntries(attributes)).data;
}

export const readSpeech = (prompt: string, analyst: Analyst, round: number) =>
  quotedIn(
    readSection(prompt, 'debate').find(
      (line) => line.startsWith(`Round ${round},`) && line.includes(`(${analyst}): "`),
    ),
  );
