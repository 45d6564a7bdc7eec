import type { Stock } from '@wontak/contracts/market';

/** It has no business of its own, and so no earnings. */
export const isFund = ({ kind }: Pick<Stock, 'kind'>) => ['etf', 'etn', 'fund'].includes(kind);

export const isCompany = (stock: Pick<Stock, 'kind'>) => !isFund(stock);
