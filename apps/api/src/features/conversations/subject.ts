import type { Language } from '@wontak/contracts/common';
import type { FactSheet } from '@wontak/contracts/facts';
import type { PortfolioSnapshot } from '@wontak/contracts/portfolio-snapshot';

/** What a conversation is about, and in which language. */
export interface Subject {
  sheet: FactSheet;
  portfolio: PortfolioSnapshot;
  language: Language;
}

export const subjectColumns = ({ sheet, portfolio, language }: Subject) => ({
  symbol: sheet.stock?.symbol,
  // A prepared insert would store null as JSON's null.
  stock: sheet.stock ?? undefined,
  price: sheet.quote?.price,
  quarterEnd: sheet.quarters.at(-1)?.end,
  sheet,
  contextSnapshot: portfolio,
  language,
});
