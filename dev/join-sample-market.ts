import { marketCache } from '@wontak/api/db/schema/market';
import type { Services } from '@wontak/api/services';
import { notBetween } from 'drizzle-orm';
import { importSampleFilings } from './sec/import-samples';

/** Brings the API's stored market data into line with the sample market, which is invented anew at each start. */
export async function joinSampleMarket({ db, market, clock }: Services, startedAt: Date) {
  await db.delete(marketCache).where(notBetween(marketCache.fetchedAt, startedAt, clock.now()));
  /** Imports every US report that is out by the clock's date. */
  const importFilings = () => importSampleFilings(market, startedAt, clock.now());
  await importFilings();
  return { importFilings };
}

export type JoinedSampleMarket = Awaited<ReturnType<typeof joinSampleMarket>>;
