import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importSecCommand } from '@wontak/api/features/market/import-sec';
import type { MarketData } from '@wontak/api/features/market/market-data';
import { seoulDay } from '@wontak/rules/seoul';
import { sampleStocks } from '../kis/catalog';
import { reportsOf } from '../kis/market/accounts';
import { sampleCompanyFacts } from './sample-facts';

/** Feeds the operator's import an invented file for each US company of the sample market. */
export async function importSampleFilings(market: MarketData, startedAt: Date, now: Date) {
  const folder = await mkdtemp(join(tmpdir(), 'wontak-sec-'));
  try {
    await Promise.all(
      sampleStocks.map(async (stock, cik) => {
        if (stock.market !== 'US' || !stock.business) return;
        const reports = reportsOf(stock, seoulDay(startedAt), seoulDay(now));
        const facts = sampleCompanyFacts(cik, stock, stock.business, reports);
        await writeFile(join(folder, `${stock.symbol}.json`), JSON.stringify(facts));
      }),
    );
    await importSecCommand(market).run([folder], () => {});
  } finally {
    await rm(folder, { recursive: true });
  }
}
