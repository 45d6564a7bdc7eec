import { getMarketOverview } from '@wontak/contracts/market-overview';
import { defineQuery } from '../store/api';

export const marketOverviewQuery = defineQuery(getMarketOverview, { saved: true });
