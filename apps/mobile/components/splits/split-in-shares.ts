import type { Language } from '@wontak/contracts/common';
import { formatAmount } from '@wontak/rules/format-amount';

/** 1주 → 10주, or 5주 → 1주 for a reverse split. */
export const splitInShares = (ratio: number, language: Language) =>
  [1 / ratio, ratio]
    .map((shares) => formatAmount(String(Number(Math.max(1, shares).toFixed(3))), 'shares', language))
    .join(' → ');
