import type { Currency } from '@wontak/contracts/common';
import Big from 'big.js';

/** Quantities and costs are decimal strings, so that no digit is lost to binary fractions. */
export interface Lot {
  quantity: string;
  avgCost: string;
}

const LOT_DECIMALS = 6;
export const currencyDecimals: Record<Currency, number> = { KRW: 0, USD: 2 };

const sum = (amounts: Big.BigSource[]) => amounts.reduce<Big>((total, amount) => total.plus(amount), Big(0));

// toFixed, because toString would write 1e-7.
export const sumDecimals = (amounts: string[]) => sum(amounts).toFixed();

/** To whole won or cents, a half away from zero. Adding zero turns -0 into 0. */
export const roundMoney = (amount: Big, currency: Currency) =>
  Number(amount.toFixed(currencyDecimals[currency])) + 0;

export const costOf = ({ quantity, avgCost }: Lot) => Big(quantity).times(avgCost);

/** Purchases in one currency as one lot, at their weighted average cost. */
export function mergeLots(...lots: [Lot, ...Lot[]]): Lot {
  const shares = sum(lots.map(({ quantity }) => quantity));
  return {
    quantity: shares.round(LOT_DECIMALS).toFixed(),
    avgCost: sum(lots.map(costOf)).div(shares).round(LOT_DECIMALS).toFixed(),
  };
}
