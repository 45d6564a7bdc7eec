import { z } from 'zod';
import { CitedText } from './citations';
import { Id } from './common';
import { WatchedCondition } from './conditions';
import { Judgment } from './facts';

export const SectionName = z.enum([
  // A stock
  'earnings',
  'valuation',
  'performance',
  'peers',
  'risks',
  // The portfolio
  'concentration',
  'sectors',
  'currency',
  'cash',
  'factors',
]);
export type SectionName = z.infer<typeof SectionName>;

/** What code makes of a section's figures. Its words are in `@wontak/rules/reports`. */
export const Finding = z.enum([
  ...(['profitUp', 'profitFlat', 'profitDown', 'backInProfit', 'lossMaking'] as const),
  ...(['abovePeers', 'nearPeers', 'belowPeers'] as const),
  ...(['nearHigh', 'midRange', 'nearLow'] as const),
  ...(['marginLeads', 'marginMiddling', 'marginTrails'] as const),
  ...(['flagged', 'wideSwings', 'usualSwings', 'smallSwings'] as const),
  ...(['oneStockHeavy', 'fewStocksHeavy', 'fundLed', 'spreadOut'] as const),
  ...(['oneSectorHeavy', 'twoSectorsHeavy', 'sectorsMixed'] as const),
  ...(['mostlyDollars', 'bothCurrencies', 'mostlyWon'] as const),
  ...(['ampleCash', 'someCash', 'thinCash', 'noCash'] as const),
  ...(['overturned', 'watching'] as const),
]);
export type Finding = z.infer<typeof Finding>;

const NamedStock = z.object({ symbol: z.string(), name: z.string(), englishName: z.string().nullish() });
export type NamedStock = z.infer<typeof NamedStock>;

/** In reading order. A section with no data behind it is left out. */
const sections = z.array(z.object({ name: SectionName, finding: Finding.nullable() }));

const StockOutline = z.object({ kind: z.literal('stock'), sections, peers: z.array(NamedStock) });
export type StockOutline = z.infer<typeof StockOutline>;

const PortfolioOutline = z.object({
  kind: z.literal('portfolio'),
  sections,
  /** Amounts are for the screen alone. No prompt holds them. */
  totalKrw: z.number(),
  dollarsKrw: z.number(),
  cash: z.object({ krw: z.string(), usd: z.string() }),
  /** Of those with a price. */
  stockCount: z.number(),
  largest: z.array(NamedStock),
  /** `leader` is the largest of the `stockCount` holdings behind the fact. */
  sectors: z.array(z.object({ factId: z.string(), leader: NamedStock, stockCount: z.number() })),
  /** The weights of the stocks that are not among `largest`, and not in `sectors`. */
  rest: z.object({ holdings: z.number(), sectors: z.number() }),
  unpriced: z.object({ first: NamedStock, stockCount: z.number() }).nullable(),
  notes: z.array(z.object({ stock: NamedStock, text: z.string() })),
  /** Each holding's latest debate, with the condition that overturned it or else those still open. */
  judgments: z.array(
    z.object({
      stock: NamedStock,
      conversationId: Id,
      judgment: Judgment,
      conditions: z.array(WatchedCondition),
    }),
  ),
});
export type PortfolioOutline = z.infer<typeof PortfolioOutline>;

/** What a report shows besides its sheet's facts. A listed stock's facts have ids such as `per.000660`. */
export const Outline = z.discriminatedUnion('kind', [StockOutline, PortfolioOutline]);
export type Outline = z.infer<typeof Outline>;
export type ReportSection = Outline['sections'][number];

export const SUMMARY_LINES = 3;
export const Summary = z.array(CitedText).length(SUMMARY_LINES);
