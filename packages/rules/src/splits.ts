import type { Holding } from '@wontak/contracts/portfolio';
import Big from 'big.js';
import { costRule, quantityRule } from './amounts';
import type { Lot } from './money';

/** A third is not exact, and three times it must still make one whole share. */
const EXACT_DECIMALS = 9;

/** `ratio` is the new shares for each old one. A fraction that cannot be held is paid in cash, and dropped here. */
export const lotAfterSplit = (
  { quantity, avgCost, market, source, currency }: Lot & Pick<Holding, 'market' | 'source' | 'currency'>,
  ratio: number,
): Lot => ({
  quantity: Big(quantity)
    .times(ratio)
    .round(EXACT_DECIMALS)
    .round(quantityRule(market, source).decimals, Big.roundDown)
    .toFixed(),
  avgCost: Big(avgCost).div(ratio).round(costRule(currency).decimals).toFixed(),
});
