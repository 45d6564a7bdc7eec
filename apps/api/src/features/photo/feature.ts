import { readPhoto, savePhotoRows } from '@wontak/contracts/photo';
import { applyEdit } from '../../db/apply-edit';
import { endpoint } from '../../http/endpoint';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit';
import { OcrError, type Ocr } from '../../integrations/ocr/ocr';
import type { Feature } from '../feature';
import { writeHolding } from '../portfolio/holdings';
import type { PortfolioDeps } from '../portfolio/read-portfolio';
import { readRows } from './read-rows';
import { ocrRefusals } from './refusals';

const IMAGES_PER_USER: RateLimit = { name: 'photo', max: 60, windowMs: 60 * 60 * 1000 };

export function photoFeature(deps: PortfolioDeps & { ocr: Ocr }): Feature {
  const { db, clock, market, ocr } = deps;
  return {
    endpoints: [
      endpoint(readPhoto, async ({ userId, body }) => {
        await enforceRateLimit(deps, IMAGES_PER_USER, userId);
        const listed = await market.listed();
        const page = await ocr.read(body).catch((error: unknown) => {
          throw error instanceof OcrError ? ocrRefusals[error.problem]() : error;
        });
        return { rows: await readRows(page, listed) };
      }),
      endpoint(savePhotoRows, async ({ userId, editKey, body: { rows } }) => {
        const stocks = await market.stocks(rows.map(({ symbol }) => symbol));
        await applyEdit(db, { userId, editKey }, async (transaction) => {
          for (const { id, ...row } of rows) {
            const holding = { ...row, stock: stocks.get(row.symbol), source: 'photo' as const };
            await writeHolding(transaction, { userId, id }, holding, clock.now());
          }
        });
      }),
    ],
  };
}
