import type { CitedText } from '@wontak/contracts/citations';
import type { PrechatEvent } from '@wontak/contracts/debates';
import { DAY_MS } from '@wontak/rules/seoul';
import type { EventSink } from '../../http/event-stream';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit';
import { createBubble } from '../conversations/bubble';
import { gateFor } from '../conversations/gate-for';
import type { GatedText } from '../conversations/gate/gate';
import { newMessage, storeMessages } from '../conversations/messages';
import type { Briefing } from '../conversations/prompts/briefing';
import { noOrdersReply, prechatPrompt } from '../conversations/prompts/prechat';
import { emptyTally, failureCodeOf, speak, type Voice } from '../conversations/speech';
import { sendStarted } from '../conversations/started';
import { refundAllowance } from '../membership/usage';
import { asksForOrders } from './asks-for-orders';
import { mergeSheets } from './prechat-sheet';
import { addTally, storeQuestion } from './prechat-store';
import { prepareBriefing, type DebateDeps, type StockRequest } from './prepare';

/** A dropped connection should cost no question, but each one has cost a model call. */
const freeHangUps: RateLimit = { name: 'pre-chat hang-ups', max: 10, windowMs: DAY_MS };

const isFreeHangUp = (deps: DebateDeps, userId: string) =>
  enforceRateLimit(deps, freeHangUps, userId).then(
    () => true,
    () => false,
  );

/** What passes the gate, then the fixed words when an order was asked for or withheld. */
async function answer(
  voice: Voice,
  briefing: Briefing,
  question: string,
  sendDelta: (delta: CitedText) => void,
) {
  const touchesOrders = ({ withheld }: GatedText) =>
    asksForOrders(question) || withheld.some(({ reason }) => reason === 'advice');
  const bubble = createBubble(sendDelta);
  bubble.open();
  const reply = await speak(
    voice,
    (retry) => prechatPrompt(briefing, { retry }),
    bubble,
    (gated) => gated.text !== '' || touchesOrders(gated),
  );
  if (touchesOrders(reply))
    bubble.onSentence({ text: ` ${noOrdersReply[briefing.language]}`, citations: [] });
  return bubble.close();
}

/** Counts and stores a question to the moderator, and returns what streams the answer. */
export async function beginAnswer(deps: DebateDeps, request: StockRequest & { text: string }) {
  const { db, clock, log, model } = deps;
  const { userId, text } = request;
  const { briefing, prechat } = await prepareBriefing(deps, 'prechat', request);
  const { sheet, recite } = mergeSheets(briefing.sheet, prechat);
  const askedAt = clock.now();
  const { id, question, thread } = await storeQuestion(
    db,
    { userId, prechat, subject: { ...briefing, sheet }, text },
    askedAt,
  );
  const report = (error: unknown) => log.error({ error, conversationId: id }, 'pre-chat failed');

  return async (sink: EventSink<PrechatEvent>) => {
    const { send, signal } = sink;
    const moderator = { speaker: 'moderator', round: 0 } as const;
    const tally = emptyTally();
    let answerBegan = false;
    let last: PrechatEvent = { type: 'done' };

    sendStarted(sink, id, sheet);
    send({ type: 'message', ...question });
    try {
      const asked = { ...briefing, prechat: thread };
      const said = await answer({ model, gate: gateFor(asked), tally, signal }, asked, text, (delta) => {
        answerBegan = true;
        send({ type: 'delta', ...moderator, ...recite(delta) });
      });
      const message = newMessage({ ...moderator, answers: null, ...recite(said) }, clock.now());
      await storeMessages(db, [{ ...message, conversationId: id, position: thread.length }]);
      send({ type: 'message', ...message });
    } catch (error) {
      if (!signal.aborted) report(error);
      // Hanging up on an answer must not make it free.
      const isFree = !signal.aborted || (!answerBegan && (await isFreeHangUp(deps, userId)));
      if (isFree) await refundAllowance(db, userId, 'prechat', askedAt).catch(report);
      last = { type: 'failed', code: failureCodeOf(error) };
    }
    await addTally(db, id, tally).catch(report);
    send(last);
  };
}
