import type { Trend } from '../market/price-path';

/**
 * Invented figures. `size` is the market value in trillions of won or billions of dollars, and the margin,
 * growth and yield are percentages. A loss-maker has a negative PER and margin, and a fund has zeros.
 */
export type Figures = [
  price: number,
  trend: Trend,
  size: number,
  per: number,
  operatingMargin: number,
  growth: number,
  dividendYield: number,
];

export type KrxRow = [symbol: string, name: string, ...Figures];
export type UsRow = [symbol: string, name: string, englishName: string, ...Figures];
