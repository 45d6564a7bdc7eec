import type { Condition } from '@wontak/contracts/conditions';
import { Judgment } from '@wontak/contracts/facts';
import { conditionInWords, overturns } from '@wontak/rules/conditions';
import { z } from 'zod';
import type { Prompt } from '../../../integrations/model/model';
import { latestQuestion, type Briefing, type Turn } from './briefing';
import { personaLines } from './personas';
import { quote, section } from './quote';
import { isConcentrated } from './reader-part';
import { promptMessages } from './shared';
import { transcriptPart } from './transcript';

/** A schema alone lets a weak model fill every field with one word, such as "positive". */
const Sentence = z.string().refine((text) => /\S\s+\S/.test(text), 'Write a whole sentence');

/** A model writes the fields in this order, so it has weighed the evidence before it names a judgment. */
export const ConclusionReply = z.object({
  stances: z.object({ risk: Judgment, technical: Judgment, fundamental: Judgment }),
  reasons: z
    .array(Sentence)
    .length(3)
    .refine((reasons) => new Set(reasons).size === reasons.length, 'Give three different reasons'),
  judgment: Judgment,
  summary: Sentence,
  conditionIds: z.array(z.string()),
  extraCondition: z.string().nullable(),
});
export type ConclusionReply = z.infer<typeof ConclusionReply>;

const { $schema: _dialect, ...replySchema } = z.toJSONSchema(ConclusionReply);

/** A server that enforces schemas then cannot pick a condition that is not on the menu. */
const schemaFor = (menu: Condition[], judgment?: Judgment) => ({
  ...replySchema,
  properties: {
    ...replySchema.properties,
    ...(judgment && { judgment: { type: 'string', enum: [judgment] } }),
    conditionIds: {
      type: 'array',
      items: { type: 'string', enum: menu.map(({ id }) => id) },
      minItems: 1,
      maxItems: 3,
    },
  },
});

export interface Repair {
  reply: string;
  problem: string;
  /** Set when only the conditions were wrong. It then stands, and only what would overturn it is offered. */
  judgment?: Judgment;
}

interface ConclusionRequest {
  turns: Turn[];
  menu: Condition[];
  repair?: Repair;
}

const fields = (briefing: Briefing) => [
  'Conclude the debate. Reply with one JSON object and nothing else. Its fields:',
  '- "stances": where "risk", "technical" and "fundamental" each came down in round 3, as "positive", ' +
    '"neutral" or "negative".',
  '- "reasons": exactly three short sentences that lead to your judgment, strongest first. Each rests on a ' +
    'different fact and gives its figure.',
  isConcentrated(briefing) && "  The last names this stock's weight in the account as a factor to consider.",
  '- "judgment": "positive", "neutral" or "negative", for the stock over the next three months. Disagreement ' +
    'alone is not neutral: side with the stronger evidence, and say neutral only when it is balanced or thin. ' +
    'What the reader hopes, holds or wrote is not evidence about the stock.',
  '- "summary": one short sentence without figures, saying what decided it.',
  latestQuestion(briefing) &&
    '  Add one short sentence that answers <question> directly. If it asks whether to trade, name the factor ' +
      'to consider instead.',
  briefing.sheet.previous && "  If your judgment differs from the last debate's, say what changed.",
  '- "conditionIds": one to three ids from <conditions> that would overturn your judgment. Prefer those that ' +
    'test your reasons.',
  '- "extraCondition": null, or one short "if" clause without figures, for an event that the debate raised, ' +
    'that would overturn your judgment, and that <conditions> cannot express.',
];

export function conclusionPrompt(briefing: Briefing, { turns, menu, repair }: ConclusionRequest): Prompt {
  const { language } = briefing;
  const standing = repair?.judgment;
  const offered = menu.filter((condition) => !standing || overturns(condition, standing));
  const conditions = offered.map((condition) => {
    const overturned = Judgment.options.filter((judgment) => overturns(condition, judgment));
    return `- ${condition.id}: ${conditionInWords(condition, language)} (overturns ${overturned.join(', ')})`;
  });
  const task = [
    ...personaLines('moderator', language),
    ...fields(briefing),
    repair && `Your last reply was ${quote(repair.reply, 1200)}`,
    repair &&
      `It was refused: ${quote(repair.problem, 600)}. Write the whole object again, with that put right.`,
  ];
  return {
    messages: promptMessages(
      briefing,
      transcriptPart(turns, language),
      section('conditions', conditions),
      section('task', task, { kind: 'conclusion' }),
    ),
    maxTokens: 1000,
    jsonSchema: { name: 'conclusion', schema: schemaFor(offered, standing) },
  };
}
