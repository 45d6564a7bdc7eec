import { existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { StockSymbol } from '@wontak/contracts/common';
import { z } from 'zod';
import { CompanyFacts } from './company-facts';
import { toStatements } from './statements';

const TICKERS_FILE = 'company_tickers.json';

const CompanyTickers = z.record(z.string(), z.object({ cik_str: z.coerce.number(), ticker: z.string() }));

async function readJson<Shape>(file: string, schema: z.ZodType<Shape>) {
  const parsed = schema.safeParse(JSON.parse(new TextDecoder().decode(await readFile(file))));
  if (!parsed.success) throw new Error("not in the SEC's format");
  return parsed.data;
}

async function readTickers(file: string) {
  if (!existsSync(file)) return undefined;
  const companies = await readJson(file, CompanyTickers).catch((error: Error) => {
    throw new Error(`${TICKERS_FILE}: ${error.message}`);
  });
  const byCik = new Map<number, string[]>();
  for (const { cik_str: cik, ticker } of Object.values(companies))
    byCik.set(cik, [...(byCik.get(cik) ?? []), ticker]);
  return byCik;
}

const cikInName = (name: string) => name.match(/^CIK(\d+)/i)?.[1];
/** AAPL.companyfacts.json, or BRK-B.json. */
const tickerInName = (name: string) => name.match(/^[A-Z]{1,5}([.-][A-Z])?(?=[._ ])/i)?.[0];

/** One company-facts file, or a folder of them, with the SEC's ticker list if it lies in the same folder. */
export async function openFactFiles(path: string) {
  const isFolder = (await stat(path)).isDirectory();
  const folder = isFolder ? path : dirname(path);
  const tickers = await readTickers(join(folder, TICKERS_FILE));

  return {
    names: isFolder
      ? (await readdir(folder)).filter((name) => /\.json$/i.test(name) && name !== TICKERS_FILE).sort()
      : [basename(path)],

    /** Undefined for a filer that is not listed or has no statements. It throws for a file that is faulty. */
    async read(name: string) {
      // Most filers in the SEC's full archive are not listed, and their files need not be opened.
      const cik = cikInName(name);
      if (cik && tickers && !tickers.has(Number(cik))) return undefined;

      const facts = await readJson(join(folder, name), CompanyFacts);
      const symbols = (tickers?.get(facts.cik) ?? [tickerInName(name)]).flatMap(
        (ticker) => StockSymbol.safeParse(ticker).data ?? [],
      );
      if (!symbols.length)
        throw new Error(`no ticker. Put ${TICKERS_FILE} beside it, or name it like AAPL.json`);
      const statements = toStatements(facts);
      return statements ? { symbols, statements } : undefined;
    },
  };
}
