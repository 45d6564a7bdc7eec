import type { Clock } from '@wontak/api/clock';
import { Hono, type HonoRequest } from 'hono';
import { createCustomers } from '../brokers/customers';
import type { SampleLot } from '../brokers/sample-accounts';
import { createFaults } from '../brokers/faults';
import { refusal } from './refusals';
import { createTokenDesk } from './tokens';

const ACCOUNT_SEQ = 1;
const callsPerSecond = { accounts: 1, holdings: 5, 'buying-power': 6 };

const itemsOf = (lots: SampleLot[], marketCountry: string, currency: string) =>
  lots.map(([symbol, name, quantity, avgCost]) => ({
    symbol,
    name,
    marketCountry,
    currency,
    quantity: String(quantity),
    averagePurchasePrice: String(avgCost),
  }));

/** The account calls of Toss Securities' Open API. A fault's target is a path's last word, '*' or 'token'. */
export function createTossStandIn(clock: Clock) {
  const customers = createCustomers('toss');
  const tokens = createTokenDesk(clock, customers);
  const faults = createFaults(refusal, 'internal-error');
  const recentCalls = new Map<string, number[]>();
  const calls: string[] = [];
  const app = new Hono();

  async function admit(request: HonoRequest, call: keyof typeof callsPerSecond) {
    const { appKey, account } = tokens.admit(request.header('Authorization'));
    await faults.strike(call, '*');
    const now = clock.now().getTime();
    const recent = (recentCalls.get(call + appKey) ?? []).filter((time) => Math.abs(now - time) < 1000);
    if (recent.length >= callsPerSecond[call]) throw refusal('rate-limit-exceeded');
    recentCalls.set(call + appKey, [...recent, now]);
    if (call === 'accounts') return account;

    const named = request.header('X-Tossinvest-Account');
    if (named !== String(ACCOUNT_SEQ)) throw refusal(named ? 'account-not-found' : 'account-header-required');
    return account;
  }

  app.use(({ req }, next) => {
    calls.push(`${req.method} ${req.path}`);
    return next();
  });

  app.post('/oauth2/token', async (context) => {
    await faults.strike('token');
    return context.json(tokens.issue(await context.req.parseBody()));
  });

  app.get('/api/v1/accounts', async (context) => {
    const { number } = await admit(context.req, 'accounts');
    return context.json({
      result: [{ accountNo: number, accountSeq: ACCOUNT_SEQ, accountType: 'BROKERAGE' }],
    });
  });

  app.get('/api/v1/holdings', async (context) => {
    const { krx, us = [] } = await admit(context.req, 'holdings');
    return context.json({ result: { items: [...itemsOf(krx, 'KR', 'KRW'), ...itemsOf(us, 'US', 'USD')] } });
  });

  app.get('/api/v1/buying-power', async (context) => {
    const { krw = 0, usd = 0 } = await admit(context.req, 'buying-power');
    const currency = context.req.query('currency');
    if (currency !== 'KRW' && currency !== 'USD') throw refusal('invalid-request');
    return context.json({
      result: { currency, cashBuyingPower: currency === 'KRW' ? String(krw) : usd.toFixed(2) },
    });
  });

  return { app, customers, calls, tokenIssues: tokens.issues, ...faults.levers };
}
