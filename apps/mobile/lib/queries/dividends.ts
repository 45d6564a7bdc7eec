import { getDividends } from '@wontak/contracts/dividends';
import { defineQuery } from '../store/api';

export const dividendsQuery = defineQuery(getDividends, { saved: ({ stocks }) => stocks.pending === 0 });
