import { readPhoto, savePhotoRows } from '@wontak/contracts/photo';
import { HOUR_MS } from '@wontak/rules/seoul';
import { applyEdit } from '../../db/apply-edit';
import { endpoint } from '../../http/endpoint';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit';
import { OcrError, type Ocr } from '../../integrations/ocr/ocr';
import type { Feature } from '../feature';
import type { MarketDeps } from '../market/market-data';
import { writeHolding } from '../portfolio/holdings';
import { readRows } from './read-rows';
import { ocrRefusals } from './refusals';

const IMAGES_PER_USER: RateLimit = { name: 'photo', max: 60, windowMs: HOUR_MS };
/** So that one user cannot fill the queue. */
const UNDER_WAY_PER_USER = 2;

export function photoFeature(deps: MarketDeps & { ocr: Ocr }): Feature {
  const { db, clock, market, ocr } = deps;
  const underWay: string[] = [];

  async function readImage(userId: string, image: Uint8Array) {
    if (underWay.filter((sender) => sender === userId).length >= UNDER_WAY_PER_USER) throw ocrRefusals.busy();
    underWay.push(userId);
    try {
      return await ocr.read(image);
    } catch (error) {
      throw error instanceof OcrError ? ocrRefusals[error.problem]() : error;
    } finally {
      underWay.splice(underWay.indexOf(userId), 1);
    }
  }

  return {
    endpoints: [
      endpoint(readPhoto, async ({ userId, body }) => {
        await enforceRateLimit(deps, IMAGES_PER_USER, userId);
        const listed = await market.listed();
        const page = await readImage(userId, body);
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
