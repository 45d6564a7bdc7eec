import type { BrokerId } from '@wontak/contracts/brokers';
import { kosdaqBySector, kospiBySector } from '../kis/listed/krx';

/** A symbol is spelt as its broker spells it. */
export type SampleLot = [
  symbol: string,
  name: string,
  quantity: number,
  avgCost: number,
  state?: 'unsettled',
];

export interface SampleAccount {
  number: string;
  krx: SampleLot[];
  /** Left out, the account is not enrolled for overseas trading. */
  us?: SampleLot[];
  krw?: number;
  usd?: number;
  /** Its owner has not allowed our server's address. */
  blocked?: boolean;
}

const everyKrxStock = [kospiBySector, kosdaqBySector]
  .flatMap((bySector) => Object.values(bySector).flat())
  .map(([symbol, name, price], index): SampleLot => [symbol, name, 1 + (index % 9), price * 0.95]);

/** Each broker's `mixed` account is the one that scripts get. */
export const sampleAccounts: Record<BrokerId, Record<string, SampleAccount>> = {
  kis: {
    mixed: {
      number: '5012345601',
      krx: [
        ['005930', '삼성전자', 100, 67_000],
        ['005930', '삼성전자', 20, 74_200],
        ['000660', 'SK하이닉스', 12, 231_500],
        ['069500', 'KODEX 200', 45, 43_180],
        ['035720', '카카오', 0, 0],
      ],
      us: [
        ['NVDA', '엔비디아', 28, 161.2],
        ['NVDA', '엔비디아', 0.4125, 161.2],
        ['BRK/B', '버크셔 해서웨이 B', 2, 498.5, 'unsettled'],
      ],
      krw: 2_102_000,
      usd: 500,
    },
    'domestic-only': {
      number: '6398765401',
      krx: [
        ['005380', '현대차', 15, 198_400],
        ['035720', '카카오', 40, 56_300],
      ],
      krw: 480_000,
    },
    'several-pages': { number: '7055512301', krx: everyKrxStock, us: [], krw: 12_500_000 },
    'unlisted-symbol': { number: '4420987601', krx: [], us: [['HNBTY', '한빛 테크 ADR', 30, 4.12]] },
  },
  toss: {
    mixed: {
      number: '13801047291',
      krx: [
        ['005930', '삼성전자', 35, 71_900],
        ['000270', '기아', 18, 94_700],
      ],
      us: [
        ['AAPL', '애플', 3.250418, 221.37],
        ['SCHD', 'SCHD', 64, 26.48],
      ],
      krw: 735_400,
      usd: 128.42,
    },
    'unlisted-symbol': { number: '13801055830', krx: [['2109801G', '한빛테크 1WR', 120, 310]] },
    'blocked-address': { number: '13801069104', krx: [['035720', '카카오', 10, 51_200]], blocked: true },
  },
};
