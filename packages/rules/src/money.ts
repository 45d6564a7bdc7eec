import type { Currency } from '@wontak/contracts/common';
import Big from 'big.js';

/** Quantities and costs are decimal strings, so that no digit is lost to binary fractions. */
export interface Lot {
  quantity: string;
  avgCost: string;
}

const LOT_DECIMALS = 6;
const currencyDecimals: Record<Currency, number> = { KRW: 0, USD: 2 };

const sum = (amounts: Big.BigSource[]) => amounts.reduce<Big>((total, amount) => total.plus(amount), Big(0));

// toFixed, because toString would write 1e-7.
export const sumDecimals = (amounts: string[]) => sum(amounts).toFixed();

/** To whole won or cents, a half away from zero. Adding zero turns -0 into 0. */
export const roundMoney = (amount: Big, currency: Currency) =>
  Number(amount.toFixed(currencyDecimals[currency])) + 0;

export const costOf = ({ quantity, avgCost }: Lot) => Big(quantity).times(avgCost);

const lotOf = (quantity: Big, cost: Big): Lot => ({
  quantity: quantity.round(LOT_DECIMALS).toFixed(),
  avgCost: cost.div(quantity).round(LOT_DECIMALS).toFixed(),
});

/** Purchases in one currency as one lot, at their weighted average cost. */
export const mergeLots = (...lots: [Lot, ...Lot[]]) =>
  lotOf(sum(lots.map(({ quantity }) => quantity)), sum(lots.map(costOf)));

/** `ratio` is the new shares for each old one: 10 for a 10-for-1 split, 0.2 for a 1-for-5. */
export const lotAfterSplit = (lot: Lot, ratio: number) => lotOf(Big(lot.quantity).times(ratio), costOf(lot));
