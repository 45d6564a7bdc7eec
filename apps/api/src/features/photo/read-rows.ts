import type { PhotoRow } from '@wontak/contracts/photo';
import Big from 'big.js';
import { setImmediate } from 'node:timers/promises';
import { currencyDecimals } from '@wontak/rules/money';
import type { Listing } from '../../integrations/kis/market-source';
import type { Page } from '../../integrations/ocr/ocr';
import { toStock } from '../market/to-stock';
import { matchStock } from './names/match-stock';
import { nameIndexOf, type NameIndex } from './names/name-index';
import type { Phrase } from './parse/lines';
import type { ReadLot } from './parse/lot';
import { parsePage } from './parse/parse-page';

function decimal(amount = 0, decimals = 6) {
  const rounded = Big(amount).round(decimals);
  return rounded.gt(0) ? rounded.toFixed() : null;
}

function toRow(phrases: Phrase[], lot: ReadLot, index: NameIndex): PhotoRow {
  const fits = ({ market }: Listing) => market === 'US' || lot.currency !== 'USD';
  const { name, certain, suggestions } = matchStock(phrases, index, fits);
  const market = suggestions[0]?.market ?? (lot.currency === 'USD' || lot.hasCents ? 'US' : 'KRX');
  const currency = lot.currency ?? (market === 'US' && lot.hasCents ? 'USD' : 'KRW');
  return {
    name: certain?.name ?? name,
    symbol: certain?.symbol ?? null,
    suggestions: suggestions.map(toStock),
    market,
    quantity: decimal(lot.quantity),
    avgCost: decimal(lot.average, lot.isEstimate ? currencyDecimals[currency] : undefined),
    costEstimated: lot.isEstimate,
    currency,
  };
}

/** Half a lot beside words that name no stock is a banner or a total. */
const isHolding = ({ symbol, quantity, avgCost }: PhotoRow) => Boolean(symbol ?? (quantity && avgCost));

export async function readRows(page: Page, listed: Listing[]) {
  const index = nameIndexOf(listed);
  const rows: PhotoRow[] = [];
  for (const { phrases, lot } of parsePage(page)) {
    // Each name is held against every listing, so other requests get a turn in between.
    await setImmediate();
    rows.push(toRow(phrases, lot, index));
  }
  return rows.filter(isHolding);
}
