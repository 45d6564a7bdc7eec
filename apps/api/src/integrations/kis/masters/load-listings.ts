import { unzipSync } from 'fflate';
import pRetry from 'p-retry';
import type { Listing } from '../market-source';
import { parseKrxMaster, parseSectorNames } from './krx-master';
import { parseIndexMemberships, parseUsMaster } from './us-master';

const TIMEOUT_MS = 30_000;

async function download(url: string) {
  const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return Buffer.concat(Object.values(unzipSync(new Uint8Array(await response.arrayBuffer()))));
}

/** Every exchange or an error: a list with one exchange missing would read as a mass delisting. */
export async function loadListings(masterUrl: string): Promise<Listing[]> {
  const file = (name: string) =>
    pRetry(() => download(`${masterUrl}/${name}.zip`), { retries: 2, minTimeout: 200 });
  const [sectors, memberships, kospi, kosdaq, nasdaq, nyse, amex] = await Promise.all([
    file('idxcode.mst').then(parseSectorNames),
    file('frgn_code.mst').then(parseIndexMemberships),
    file('kospi_code.mst'),
    file('kosdaq_code.mst'),
    file('nasmst.cod'),
    file('nysmst.cod'),
    file('amsmst.cod'),
  ]);
  const listings = [
    ...parseKrxMaster(kospi, 'KOSPI', sectors),
    ...parseKrxMaster(kosdaq, 'KOSDAQ', sectors),
    ...parseUsMaster(nasdaq, 'NASDAQ', memberships),
    ...parseUsMaster(nyse, 'NYSE', memberships),
    ...parseUsMaster(amex, 'AMEX', memberships),
  ];
  // A stock that is moving between exchanges can stand in two files.
  return [...new Map(listings.map((listing) => [listing.symbol, listing])).values()];
}
