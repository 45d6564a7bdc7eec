import { getFollowUp, listRevisits, markRevisited } from '@wontak/contracts/follow-up';
import { listSplitOffers } from '@wontak/contracts/splits';
import { handle, notFound } from '../handle';
import { conversationOf } from './conversations';

export const followUpHandlers = [
  handle(getFollowUp, (records, { params }) => {
    const { sheet, conclusion } = conversationOf(records, params.id);
    if (!sheet.quote || !conclusion) throw notFound();
    const latest = records.sheets.get(sheet.quote.symbol)?.quote ?? null;
    return {
      priceThen: sheet.quote.price,
      latest,
      index: null,
      conditions: conclusion.conditions,
      splits: [],
    };
  }),
  handle(markRevisited, (records, { params }) => void conversationOf(records, params.id)),
  // No job runs here, so nothing is ever met or split.
  handle(listRevisits, () => []),
  handle(listSplitOffers, () => []),
];
