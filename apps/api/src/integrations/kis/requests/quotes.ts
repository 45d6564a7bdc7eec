import { inGroupsOf } from '../../../lib/in-groups';
import type { KisClient } from '../client/kis-client';
import type { StockKey } from '../market-source';
import { readKrxKeyFigures, readKrxPrices, readUsKeyFigures, readUsPrices } from '../replies/quotes';
import { krxStockQuery, usStockQuery } from './stock-query';

const stocksPerCall = { KRX: 30, US: 10 };

const batchesOf = (stocks: StockKey[], market: StockKey['market']) =>
  inGroupsOf(
    stocksPerCall[market],
    stocks.filter((stock) => stock.market === market),
  );

/** Joins one query a stock into NAME_1, NAME_2 and so on. */
const numbered = (queries: Record<string, string>[], digits: number) =>
  Object.fromEntries(
    queries.flatMap((query, index) =>
      Object.entries(query).map(([name, value]) => [
        `${name}_${String(index + 1).padStart(digits, '0')}`,
        value,
      ]),
    ),
  );

export async function fetchPrices(kis: KisClient, stocks: StockKey[]) {
  const krx = batchesOf(stocks, 'KRX').map((batch) =>
    kis.get('krxQuotes', numbered(batch.map(krxStockQuery), 1)).then(readKrxPrices),
  );
  const us = batchesOf(stocks, 'US').map((batch) =>
    kis
      .get('usQuotes', { AUTH: '', NREC: String(batch.length), ...numbered(batch.map(usStockQuery), 2) })
      .then(readUsPrices),
  );
  return (await Promise.all([...krx, ...us])).flat();
}

export const fetchKeyFigures = async (kis: KisClient, stock: StockKey) =>
  stock.market === 'KRX'
    ? readKrxKeyFigures(stock.symbol, await kis.get('krxQuote', krxStockQuery(stock)))
    : readUsKeyFigures(stock.symbol, await kis.get('usQuote', { AUTH: '', ...usStockQuery(stock) }));
