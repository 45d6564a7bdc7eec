import { randomUUID } from 'node:crypto';
import type { Clock } from '@wontak/api/clock';
import { Hono } from 'hono';
import { createCustomers } from '../brokers/customers';
import { balanceCalls } from './calls/balances';
import { krxPriceCalls } from './calls/krx-prices';
import { krxReferenceCalls } from './calls/krx-reference';
import { levelCalls } from './calls/levels';
import { usPriceCalls } from './calls/us-prices';
import { usReferenceCalls } from './calls/us-reference';
import { createFaults } from '../brokers/faults';
import { createSampleMarket } from './market/sample-market';
import { masterZip } from './master-files';
import { refusal } from './refusals';
import { createTokenDesk } from './tokens';

const callGroups = [krxPriceCalls, krxReferenceCalls, usPriceCalls, usReferenceCalls, levelCalls];

const holdsNextPageKey = (fields: object) =>
  Object.entries(fields).some(([name, value]) => /^ctx_area_nk/i.test(name) && String(value).trim());

/** KIS's Open API and master files, over an invented market. */
export function createKisStandIn(clock: Clock) {
  const market = createSampleMarket(clock);
  const customers = createCustomers('kis');
  const tokens = createTokenDesk(clock, customers.secretOf);
  const faults = createFaults(refusal, 'EGW00001');
  const served = [...callGroups.flatMap((group) => group(market)), ...balanceCalls(customers)];
  const calls: { trId: string; query: Record<string, string> }[] = [];
  const app = new Hono();

  app.post('/oauth2/tokenP', async (context) => {
    await faults.strike('token');
    return context.json(tokens.issue(await context.req.json()));
  });

  app.get('/master/:file', async (context) => {
    await faults.strike('master');
    const zip = masterZip(context.req.param('file').replace(/\.zip$/, ''), market);
    return zip ? new Response(zip, { headers: { 'content-type': 'application/zip' } }) : context.notFound();
  });

  app.get('/uapi/*', async (context) => {
    const trId = context.req.header('tr_id') ?? '';
    const query = context.req.query();
    calls.push({ trId, query });
    const appKey = tokens.admit(context.req.header());
    await faults.strike(trId, '*');

    const call = served.find((each) => each.trId === trId && context.req.path.endsWith(each.path));
    if (!call) throw refusal('OPSQ0002');
    for (const [name, pattern] of Object.entries(call.parameters)) {
      if (query[name] === undefined || !pattern.test(query[name])) throw refusal('OPSQ2001', `[${name}]`);
    }
    if (context.req.header('custtype') !== 'P') throw refusal('OPSQ2001', '[custtype]');
    if (holdsNextPageKey(query) && context.req.header('tr_cont') !== 'N')
      throw refusal('OPSQ2001', '[tr_cont]');

    const outputs = call.answer(query, appKey);
    return context.json({ ...outputs, rt_cd: '0', msg_cd: 'MCA00000', msg1: '정상처리 되었습니다.' }, 200, {
      tr_id: trId,
      tr_cont: holdsNextPageKey(outputs) ? 'M' : 'D',
      gt_uid: randomUUID(),
    });
  });

  return {
    app,
    customers,
    /** Every data call so far, the refused ones too. */
    calls,
    tokenIssues: tokens.issues,
    ...faults.levers,
    /** Holds a stock, an index (KOSPI) or a rate (USD/KRW) at this price from now on. Past closes stay. */
    setQuote: (symbol: string, price: number) => market.tickerOf(symbol).setPrice(price),
    /** Turns each share into `ratio` shares from now on. */
    split: (symbol: string, ratio: number) => market.tickerOf(symbol).split(ratio),
  };
}
