import { spendAllowance } from '@wontak/api/features/membership/usage';
import { beforeEach } from 'vitest';
import { latch } from './waiting';

export const SAMSUNG = '005930';

export const debate = (user, body = {}, options = {}) =>
  user.stream('/debates', { symbol: SAMSUNG, ...body }, options);
export const ask = (user, text, body = {}, options = {}) =>
  user.stream('/prechat', { symbol: SAMSUNG, text, ...body }, options);

export const ofType = ({ events }, type) => events.filter((event) => event.type === type);
export const idOf = ({ events }) => events[0].conversationId;
export const ending = ({ events }) => events.at(-1).code ?? events.at(-1).type;
export const turnsOf = (stream) => ofType(stream, 'message').filter(({ round }) => round > 0);
export const isTurn = (speaker, round) => (turn) => turn.speaker === speaker && turn.round === round;
export const deltaText = (stream, { speaker, round }) =>
  ofType(stream, 'delta')
    .filter(isTurn(speaker, round))
    .map(({ text }) => text)
    .join('');

export const saved = async (user, stream) => (await user.get(`/conversations/${idOf(stream)}`)).body;
export const receipt = (user, stream) => user.post(`/conversations/${idOf(stream)}/receipt`);
export const debatesUsed = async (user) => (await user.get('/me')).body.usage.debates;

export async function useUp(stack, user, allowance, count) {
  for (let used = 0; used < count; used++)
    await spendAllowance(stack.db, user.id, allowance, stack.clock.now());
}

/** The stack's model stand-in, well-behaved and with no calls on record at the start of each test. */
export function freshModel({ standIns: { model } }) {
  beforeEach(() => {
    model.heal();
    model.calls.length = 0;
  });
  return model;
}

/** Starts a debate that sends no receipt of its own, and returns once an event matches. The stream goes on. */
export async function debateUntil(user, matches, body = {}) {
  const events = [];
  const reached = latch();
  const connection = new AbortController();
  const finished = debate(user, body, {
    receipt: false,
    signal: connection.signal,
    onEvent(event) {
      events.push(event);
      if (matches(event)) reached.open();
    },
  }).catch(() => ({ events }));
  await Promise.race([reached.opened, finished]);
  return { events, finished, hangUp: () => connection.abort() };
}

export const closing = (event) => event.type === 'closing';
export const endOfRoundOne = (event) => event.type === 'message' && isTurn('fundamental', 1)(event);
export const stallRoundTwo = ({ task }) => (task.round === 2 ? { stall: true } : undefined);
