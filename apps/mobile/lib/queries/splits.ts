import { getPortfolio } from '@wontak/contracts/portfolio';
import { answerSplitOffer, listSplitOffers } from '@wontak/contracts/splits';
import { defineMutation, defineQuery } from '../store/api';

export const splitOffersQuery = defineQuery(listSplitOffers, { saved: true });
export const answerSplitMutation = defineMutation(answerSplitOffer, {
  refetches: [listSplitOffers, getPortfolio],
});
