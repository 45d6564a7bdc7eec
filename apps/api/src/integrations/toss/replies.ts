import type { LinkFault } from '@wontak/contracts/brokers';
import { Currency, type Market } from '@wontak/contracts/common';
import { z } from 'zod';
import type { BrokerAccount } from '../broker/broker';
import { Decimal, readReply, toPositions } from '../broker/replies';

const resultOf = <Shape>(result: z.ZodType<Shape>, reply: unknown) =>
  readReply(result, readReply(z.object({ result: z.unknown() }), reply).result);

const Accounts = z.array(
  z.object({ accountNo: z.string(), accountSeq: z.number(), accountType: z.string() }),
);

export const toAccounts = (reply: unknown): BrokerAccount[] =>
  resultOf(Accounts, reply)
    .filter(({ accountType }) => accountType === 'BROKERAGE')
    .map(({ accountNo, accountSeq }) => ({
      number: accountNo,
      ending: accountNo.slice(-4),
      handle: String(accountSeq),
    }));

const markets: Partial<Record<string, Market>> = { KR: 'KRX', US: 'US' };
const Holdings = z.object({ items: z.array(z.looseObject({ marketCountry: z.string() })) });
const Item = z.object({
  symbol: z.string(),
  name: z.string(),
  currency: Currency,
  quantity: Decimal,
  averagePurchasePrice: Decimal,
});

/** Toss may add countries, which a portfolio has no place for. */
export const toHoldings = (reply: unknown) =>
  toPositions(
    resultOf(Holdings, reply).items.flatMap((item) => {
      const market = markets[item.marketCountry];
      if (!market) return [];
      const { averagePurchasePrice, ...lot } = readReply(Item, item);
      return { ...lot, market, avgCost: averagePurchasePrice };
    }),
  );

export const toCash = (reply: unknown) =>
  resultOf(z.object({ cashBuyingPower: Decimal }), reply).cashBuyingPower;

// The token call answers in OAuth's shape, except when it is over the rate limit.
const Failure = z.object({
  error: z.union([z.string(), z.object({ code: z.string() }).transform(({ code }) => code)]),
});

const faultByCode: Partial<Record<string, LinkFault>> = {
  access_denied: 'blocked_address',
  'ip-not-allowed': 'blocked_address',
  'account-not-found': 'no_account',
  forbidden: 'wrong_key_or_secret',
};
const faultByStatus: Partial<Record<number, LinkFault>> = { 401: 'wrong_key_or_secret', 429: 'broker_busy' };

export function toFault(status: number, reply: unknown) {
  const code = Failure.safeParse(reply).data?.error ?? `HTTP ${status}`;
  return { code, fault: faultByCode[code] ?? faultByStatus[status] ?? 'broker_unavailable' };
}
