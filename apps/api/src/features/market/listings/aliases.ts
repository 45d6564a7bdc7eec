import type { Listing } from '../../../integrations/kis/market-source';
import { wellKnown } from './well-known';

/** How the groups and fund brands that are listed in Latin letters are said, and so typed, in Korean. */
// prettier-ignore
const BRAND_READINGS: Partial<Record<string, string>> = {
  CJ: '씨제이', DB: '디비', GS: '지에스', HD: '에이치디', HLB: '에이치엘비', KB: '케이비', KT: '케이티', LG: '엘지',
  LS: '엘에스', NH: '엔에이치', SK: '에스케이', ACE: '에이스', HANARO: '하나로', KIWOOM: '키움', KODEX: '코덱스',
  PLUS: '플러스', RISE: '라이즈', SOL: '쏠', TIGER: '타이거',
};

/** The other names under which people look for a stock. */
export function aliasesOf({ symbol, market, kind, name }: Listing) {
  const nicknames = wellKnown.get(symbol)?.aliases ?? [];
  if (market === 'US') return nicknames;
  const spoken = name.replace(/^[A-Z]+/, (brand) => BRAND_READINGS[brand] ?? brand);
  const unabridged = kind === 'preferred' ? name.replace(/\d?우B?$/, '우선주') : name;
  return [...nicknames, spoken, unabridged].filter((alias) => alias !== name);
}
