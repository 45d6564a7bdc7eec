import type { KnownStock } from '@wontak/rules/known-stocks';
import { useStockText } from './text';

/** 005935 · 코스피 · 우선주 */
export function useListingLine({ symbol, market, exchange, kind = 'common' }: KnownStock) {
  const t = useStockText();
  return [symbol, t(exchange ?? market), ...(kind === 'common' ? [] : [t(kind)])].join(' · ');
}
