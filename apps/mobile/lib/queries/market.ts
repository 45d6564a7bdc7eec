import { getQuotes, getStock, searchStocks } from '@wontak/contracts/market';
import { defineQuery } from '../store/api';

export const stockSearchQuery = defineQuery(searchStocks);
export const stockQuery = defineQuery(getStock, { saved: true });
export const quotesQuery = defineQuery(getQuotes, { saved: true });
