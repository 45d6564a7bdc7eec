import { z } from 'zod';

export const Language = z.enum(['ko', 'en']);
export type Language = z.infer<typeof Language>;
/** One phrase in each language. */
export type Words = Record<Language, string>;

export const Market = z.enum(['KRX', 'US']);
export type Market = z.infer<typeof Market>;

export const Currency = z.enum(['KRW', 'USD']);
export type Currency = z.infer<typeof Currency>;

/** In lower case, as the database gives it back. */
export const Id = z.uuid().toLowerCase();
export const IdParams = z.object({ id: Id });
export const Instant = z.iso.datetime();
/** YYYY-MM-DD, the same day in every time zone. */
export const PlainDate = z.iso.date();

/** Text that a person typed. PostgreSQL can store neither NUL nor half of a surrogate pair. */
export const typedText = (maxLength: number) =>
  z
    .string()
    .overwrite((text) => text.replace(/[\0\p{Cs}]/gu, '').replace(/\r\n?/g, '\n'))
    .normalize('NFC')
    .trim()
    .max(maxLength);

/** A decimal string, or an amount as a person typed it. `@wontak/rules/amounts` reads it. */
export const TypedAmount = z.union([z.string().max(40), z.number().transform(String)]);

/** One spelling for each stock: `brk-b`, `BRK/B` and `BRK.B` are all `BRK.B`. */
export const canonicalSymbol = (typed: string) =>
  typed.normalize('NFKC').trim().toUpperCase().replace(/[-/]/g, '.');

export const StockSymbol = z
  .string()
  .overwrite(canonicalSymbol)
  .regex(/^[0-9A-Z][0-9A-Z.]{0,15}$/);
export const SymbolParams = z.object({ symbol: StockSymbol });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export const ErrorReply = z.object({
  error: z.object({
    code: z.string(),
    /** In the request's language, fit to show to the user. */
    message: z.string(),
    values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
});
export type ErrorReply = z.infer<typeof ErrorReply>;
