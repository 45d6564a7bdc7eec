import { deleteHolding, getPortfolio, saveCash, saveHolding, saveNote } from '@wontak/contracts/portfolio';
import { applyEdit } from '../../db/apply-edit';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../feature';
import type { MarketDeps } from '../market/market-data';
import { readCash, writeCash } from './cash';
import { removeHolding, writeHolding, writeNote } from './holdings';
import { readHoldings, readPortfolio } from './read-portfolio';

export function portfolioFeature(deps: MarketDeps): Feature {
  const { db, clock, market } = deps;
  return {
    endpoints: [
      endpoint(getPortfolio, ({ userId }) => readPortfolio(deps, userId)),
      endpoint(saveHolding, async ({ userId, editKey, params: { id }, body }) => {
        const stock = await market.stock(body.symbol);
        await applyEdit(db, { userId, editKey }, (transaction) =>
          writeHolding(transaction, { userId, id }, { ...body, stock, source: 'manual' }, clock.now()),
        );
        const [saved = null] = await readHoldings(deps, userId, id);
        return saved;
      }),
      endpoint(saveNote, ({ userId, editKey, params: { id }, body }) =>
        applyEdit(db, { userId, editKey }, (transaction) =>
          writeNote(transaction, { userId, id }, body.note, clock.now()),
        ),
      ),
      endpoint(deleteHolding, ({ userId, editKey, params: { id } }) =>
        applyEdit(db, { userId, editKey }, (transaction) => removeHolding(transaction, { userId, id })),
      ),
      endpoint(saveCash, async ({ userId, editKey, body }) => {
        await applyEdit(db, { userId, editKey }, (transaction) =>
          writeCash(transaction, userId, body, clock.now()),
        );
        return readCash(db, userId);
      }),
    ],
  };
}
