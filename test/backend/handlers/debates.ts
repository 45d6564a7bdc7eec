import { askModerator, startDebate } from '@wontak/contracts/debates';
import { scriptedAnswer, scriptedConclusion, scriptedMessages } from '../debate-script';
import { handleStream } from '../handle';
import type { Records } from '../records';
import { requireAllowance } from './account';
import { addConversation, conversationOf, say } from './conversations';
import { sheetOf } from './market';

function outcomeOf(records: Records, symbol: string) {
  const conclusion = scriptedConclusion(sheetOf(records, symbol));
  return { status: 'done', judgment: conclusion.judgment, conclusion } as const;
}

export function addSavedDebate(records: Records, symbol: string) {
  const sheet = sheetOf(records, symbol);
  const debate = addConversation(records, { kind: 'debate', sheet, ...outcomeOf(records, symbol) });
  for (const message of scriptedMessages(sheet)) say(debate, message);
  return debate;
}

export const debateHandlers = [
  handleStream(askModerator, async function* (records, { body: { symbol, prechatId, text } }) {
    requireAllowance(records, 'prechat');
    const sheet = sheetOf(records, symbol);
    const chat = prechatId
      ? conversationOf(records, prechatId)
      : addConversation(records, { kind: 'prechat', status: 'done', sheet });
    const last = chat.messages.at(-1);
    const answer = scriptedAnswer(sheet);
    yield { type: 'started', conversationId: chat.id, ...sheet };
    yield last?.text === text ? { type: 'message', ...last } : say(chat, { speaker: 'user', text });
    yield { type: 'delta', ...answer };
    records.user.prechatToday++;
    yield say(chat, answer);
    yield { type: 'done' };
  }),

  handleStream(startDebate, async function* (records, { body: { symbol, prechatId = null } }) {
    requireAllowance(records, 'debates');
    const sheet = sheetOf(records, symbol);
    const asked = prechatId ? conversationOf(records, prechatId).messages : [];
    const debate = addConversation(records, { kind: 'debate', sheet, prechatId });
    const outcome = outcomeOf(records, symbol);
    try {
      yield { type: 'started', conversationId: debate.id, ...sheet };
      for (const message of scriptedMessages(
        sheet,
        asked.findLast(({ speaker }) => speaker === 'user')?.text,
      )) {
        if (message.round > 0) yield { type: 'delta', ...message };
        yield say(debate, message);
      }
      const receipt = new Promise<void>((resolve) =>
        records.closing.set(debate.id, () => {
          Object.assign(debate, outcome);
          records.user.usage.debates++;
          resolve();
        }),
      );
      yield { type: 'closing' };
      await receipt;
      yield { type: 'conclusion', ...outcome.conclusion };
      yield { type: 'done' };
    } finally {
      if (debate.status === 'running') Object.assign(debate, { status: 'failed', failure: 'disconnected' });
    }
  }),
];
