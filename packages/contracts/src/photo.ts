import { z } from 'zod';
import { Currency, Id, Market } from './common';
import { limits } from './limits';
import { Stock } from './market';
import { HoldingInput } from './portfolio';
import { defineRoute } from './route';

export const PhotoRow = z.object({
  /** The listing's name when `symbol` is set, and otherwise the name as it was read. */
  name: z.string(),
  /** Set only for a code or an exact name. */
  symbol: z.string().nullable(),
  /** Best first. When `symbol` is set, that stock alone. */
  suggestions: z.array(Stock),
  market: Market,
  /** Null where the screenshot does not tell. */
  quantity: z.string().nullable(),
  avgCost: z.string().nullable(),
  /** The screenshot shows no average cost, so it was worked out from other figures. */
  costEstimated: z.boolean(),
  currency: Currency,
});
export type PhotoRow = z.infer<typeof PhotoRow>;

/** Saves nothing, neither the image nor the rows. */
export const readPhoto = defineRoute({
  method: 'POST',
  path: '/holdings/photo',
  upload: { maxBytes: limits.imageBytes },
  body: z.instanceof(Uint8Array),
  reply: z.object({ rows: z.array(PhotoRow) }),
});

/** Saves every row or none. A row with the id of an earlier photo's holding replaces its figures. */
export const savePhotoRows = defineRoute({
  method: 'POST',
  path: '/holdings/photo/confirm',
  body: z.object({
    rows: z
      .array(HoldingInput.omit({ note: true }).extend({ id: Id }))
      .min(1)
      .max(limits.holdings),
  }),
});
