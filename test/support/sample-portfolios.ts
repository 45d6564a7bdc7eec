import { toSnapshot } from '@wontak/rules/weights';
import { sampleNow } from './sample-evidence';

const krx = { market: 'KRX', currency: 'KRW' } as const;
const samsung = {
  ...krx,
  symbol: '005930',
  name: '삼성전자',
  englishName: 'Samsung Electronics',
  sector: '전기·전자',
};
const others = [
  {
    ...krx,
    symbol: '000660',
    name: 'SK하이닉스',
    englishName: 'SK hynix',
    sector: '전기·전자',
    quantity: '12',
    avgCost: '214000',
  },
  {
    ...krx,
    symbol: '035720',
    name: '카카오',
    englishName: 'Kakao',
    sector: 'IT 서비스',
    quantity: '40',
    avgCost: '52300',
  },
  {
    market: 'US',
    currency: 'USD',
    symbol: 'AAPL',
    name: '애플',
    englishName: 'Apple',
    sector: '하드웨어',
    quantity: '8.5',
    avgCost: '211.4',
  } as const,
];
const prices = new Map(
  Object.entries({
    '005930': { price: 74_300 },
    '000660': { price: 286_000 },
    '035720': { price: 36_400 },
    AAPL: { price: 254.63 },
  }),
);

export const samplePortfolios = {
  empty: toSnapshot(
    { holdings: [], cash: { krw: '0', usd: '0' }, prices: new Map(), usdKrw: null },
    sampleNow,
  ),
  spread: toSnapshot(
    {
      holdings: [{ ...samsung, quantity: '35', avgCost: '68200' }, ...others],
      cash: { krw: '9500000', usd: '1200' },
      prices,
      usdKrw: 1400,
    },
    sampleNow,
  ),
  /** 삼성전자, in two rows, is 58.3% of assets. */
  concentrated: toSnapshot(
    {
      holdings: [
        { ...samsung, quantity: '150', avgCost: '68200', note: '내년 봄 전세 보증금으로 쓸 돈' },
        { ...samsung, quantity: '30', avgCost: '77500' },
        ...others,
      ],
      cash: { krw: '1650000', usd: '0' },
      prices,
      usdKrw: 1400,
    },
    sampleNow,
  ),
};
