import { randomUUID } from 'node:crypto';

export const me = async (user) => (await user.get('/me')).body;
export const holdingsOf = async (user) => (await user.get('/portfolio')).body.holdings;

/** Adds a manual row, with its cost in the currency of its market. */
export function hold(user, symbol, fields = {}) {
  const [market, currency] = /^\d/.test(symbol) ? ['KRX', 'KRW'] : ['US', 'USD'];
  const lot = { quantity: '7', avgCost: market === 'KRX' ? '60000' : '100' };
  return user.put(`/holdings/${randomUUID()}`, { symbol, market, currency, ...lot, ...fields });
}
