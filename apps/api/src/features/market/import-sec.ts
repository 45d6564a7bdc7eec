import type { Command } from '../../commands/command';
import type { Statements } from '../../integrations/kis/market-source';
import { openFactFiles } from '../../integrations/sec/fact-files';
import { inGroupsOf } from '../../lib/in-groups';
import type { MarketData } from './market-data';

const FILES_PER_SAVE = 100;

export const importSecCommand = (market: Pick<MarketData, 'saveUsStatements'>): Command => ({
  name: 'import-sec',
  usage: "<file or folder>: imports US companies' statements from the SEC's company-facts JSON",

  async run(paths, print) {
    if (!paths.length) throw new Error('Name a company-facts file, or a folder of them.');
    const count = { imported: 0, skipped: 0, failed: 0 };

    for (const path of paths) {
      const files = await openFactFiles(path);
      let done = 0;
      for (const names of inGroupsOf(FILES_PER_SAVE, files.names)) {
        const bySymbol = new Map<string, Statements>();
        for (const name of names) {
          try {
            const company = await files.read(name);
            company?.symbols.forEach((symbol) => bySymbol.set(symbol, company.statements));
            count[company ? 'imported' : 'skipped']++;
          } catch (error) {
            count.failed++;
            print(`${name}: ${(error as Error).message}`);
          }
        }
        await market.saveUsStatements(bySymbol);
        done += names.length;
        print(`Read ${done} of ${files.names.length} files`);
      }
    }

    const summary = `Imported ${count.imported}, skipped ${count.skipped} (not listed, or no US GAAP statements), failed ${count.failed}.`;
    if (!count.imported) throw new Error(summary);
    print(summary);
  },
});
