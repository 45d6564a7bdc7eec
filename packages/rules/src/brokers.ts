import type { BrokerCash, BrokerId } from '@wontak/contracts/brokers';
import type { Words } from '@wontak/contracts/common';
import type { Holding } from '@wontak/contracts/portfolio';
import Big from 'big.js';
import { amountRules } from './amounts';
import { sumDecimals } from './money';

export const brokerNames: Record<BrokerId, Words> = {
  kis: { ko: '한국투자증권', en: 'Korea Investment & Securities' },
  toss: { ko: '토스증권', en: 'Toss Securities' },
};

/** Each manual or photo row whose stock the link holds too, with the link's row. */
export function repeatsOf<Row extends Pick<Holding, 'symbol' | 'source' | 'brokerLinkId'>>(
  rows: Row[],
  linkId: string,
) {
  const linked = new Map(rows.filter((row) => row.brokerLinkId === linkId).map((row) => [row.symbol, row]));
  return rows.flatMap((own) => {
    const synced = linked.get(own.symbol);
    return synced && own.source !== 'broker' ? { own, synced } : [];
  });
}

/** A user has one cash balance, which cannot be negative, for all their accounts. */
export function combinedCash(links: { cash: BrokerCash }[]): BrokerCash {
  function total(currency: keyof BrokerCash) {
    const sum = Big(sumDecimals(links.map(({ cash }) => cash[currency])));
    return sum.gt(0) ? sum.round(amountRules[currency].decimals).toFixed() : '0';
  }
  return { krw: total('krw'), usd: total('usd') };
}
