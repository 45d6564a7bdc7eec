import type { Market } from '@wontak/contracts/common';
import type { Quote } from '@wontak/contracts/market';
import { HOUR_MS } from './seoul';

// Nothing trades within an hour of midnight in New York, so its summer time never changes the date.
const utcOffsetHours: Record<Market, number> = { KRX: 9, US: -5 };

/** The date of a quote at its own exchange. */
export const quoteDay = ({ market, asOf }: Pick<Quote, 'market' | 'asOf'>) =>
  new Date(Date.parse(asOf) + utcOffsetHours[market] * HOUR_MS).toISOString().slice(0, 10);
