import type { Core } from '../../core';
import { createKisClient } from './client/kis-client';
import type { MarketSource, MarketSources } from './market-source';
import { loadListings } from './masters/load-listings';
import { createOperatorTokenStore } from './operator-token-store';
import { createPacer } from './pacer';
import { fetchDividends, fetchHeadlines, fetchInvestorFlows, fetchStatements } from './requests/company';
import { fetchExchangeRate, fetchIndex } from './requests/levels';
import { fetchKeyFigures, fetchPrices } from './requests/quotes';
import { fetchCandles, fetchKrxCalendar } from './requests/series';

/** Market data from KIS, on the operator's key. */
export function createKisMarketSources(core: Core): MarketSources {
  const { settings, secrets, db, clock } = core;
  const keyHash = secrets.keyedHash('kis-app-key', settings.KIS_APP_KEY);
  const tokenStore = createOperatorTokenStore(core, keyHash);
  const pacer = createPacer(db, keyHash, settings.KIS_PACE_MS);

  function sourcePacedBy(pace: () => Promise<void>): MarketSource {
    const credentials = { appKey: settings.KIS_APP_KEY, appSecret: settings.KIS_APP_SECRET };
    const kis = createKisClient({ baseUrl: settings.KIS_BASE_URL, credentials, tokenStore, clock, pace });
    return {
      listings: () => loadListings(settings.KIS_MASTER_URL),
      prices: (stocks) => fetchPrices(kis, stocks),
      keyFigures: (stock) => fetchKeyFigures(kis, stock),
      candles: (stock, range, options) => fetchCandles(kis, stock, range, options?.raw ?? false),
      index: (code, range) => fetchIndex(kis, code, range),
      exchangeRate: (currency, range) => fetchExchangeRate(kis, currency, range),
      statements: (stock) => fetchStatements(kis, stock),
      investorFlows: (stock) => fetchInvestorFlows(kis, stock),
      headlines: (stock) => fetchHeadlines(kis, stock),
      dividends: (stock, range) => fetchDividends(kis, stock, range),
      krxCalendar: (range) => fetchKrxCalendar(kis, range),
    };
  }

  return { interactive: sourcePacedBy(pacer.interactive), background: sourcePacedBy(pacer.background) };
}
