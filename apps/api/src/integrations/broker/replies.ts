import { canonicalSymbol } from '@wontak/contracts/common';
import { mergeLots } from '@wontak/rules/money';
import { z } from 'zod';
import { BrokerError, type BrokerPosition } from './broker';

export const Decimal = z
  .string()
  .overwrite((text) => text.trim().replace(/^\+/, ''))
  .regex(/^-?\d+(\.\d+)?$/);

/** A reply that lacks a figure fails the sync. Read as zero, it would delete a holding. */
export function readReply<Shape>(schema: z.ZodType<Shape>, reply: unknown) {
  const parsed = schema.safeParse(reply);
  if (parsed.success) return parsed.data;
  throw new BrokerError('broker_unavailable', `UNREADABLE ${parsed.error.issues[0]?.path.join('.')}`);
}

/** Joins the lots of each stock, and leaves out what is sold. */
export function toPositions(lots: BrokerPosition[]): BrokerPosition[] {
  const positions = new Map<string, BrokerPosition>();
  for (const lot of lots.filter(({ quantity }) => Number(quantity) > 0)) {
    const symbol = canonicalSymbol(lot.symbol);
    const earlier = positions.get(symbol);
    const merged = earlier ? mergeLots(earlier, lot) : mergeLots(lot);
    positions.set(symbol, { ...lot, ...merged, symbol, name: lot.name.trim() || symbol });
  }
  return [...positions.values()].filter(({ quantity }) => quantity !== '0');
}
