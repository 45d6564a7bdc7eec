import type { Exchange } from '@wontak/contracts/market';
import { sampleStockBySymbol } from '../catalog';
import type { SampleMarket } from '../market/sample-market';
import type { Bar } from '../market/ticker';
import { ANY, changeOf, compactDate, dashedDate, DATE_OR_EMPTY, defineCall } from './call';

export const OVERSEAS = '/uapi/overseas-price/v1/quotations';
const EXCHANGE = /^(NAS|NYS|AMS)$/;
const stockParameters = { AUTH: ANY, EXCD: EXCHANGE, SYMB: ANY };

export const usExchangeCodes: Partial<Record<Exchange, string>> = { NASDAQ: 'NAS', NYSE: 'NYS', AMEX: 'AMS' };

const dollars = (amount: number) => amount.toFixed(4);

/** KIS knows a share class only with a slash, and a stock only on its own exchange. */
export function usStock(market: SampleMarket, ticker: string, exchangeCode?: string) {
  const stock = market.stock(ticker);
  if (stock?.market !== 'US' || /[.-]/.test(ticker)) return undefined;
  const isElsewhere =
    sampleStockBySymbol.has(stock.symbol) && usExchangeCodes[stock.exchange] !== exchangeCode;
  return exchangeCode !== undefined && isElsewhere ? undefined : stock;
}

function tradingFields(bar: Bar) {
  const { amount, sign, percent } = changeOf(bar);
  return {
    open: dollars(bar.open),
    high: dollars(bar.high),
    low: dollars(bar.low),
    sign,
    diff: dollars(Math.abs(amount)),
    rate: amount > 0 ? `+${percent}` : percent,
    tvol: String(bar.volume),
  };
}

const quoteFields = (bar: Bar) => ({
  last: dollars(bar.close),
  base: dollars(bar.previousClose),
  ...tradingFields(bar),
});

export const usPriceCalls = (market: SampleMarket) => [
  defineCall({
    trId: 'HHDFS76200200',
    path: `${OVERSEAS}/price-detail`,
    parameters: stockParameters,
    answer(query) {
      const stock = usStock(market, query.SYMB, query.EXCD);
      if (!stock) return { output: { last: '', base: '' } };
      const value = market.valuation(stock);
      const output = {
        ...quoteFields(stock.ticker.quote()),
        tomv: value.marketCap.toFixed(0),
        shar: String(value.shares),
        perx: value.per.toFixed(2),
        pbrx: value.pbr.toFixed(2),
        epsx: value.eps.toFixed(2),
        bpsx: value.bps.toFixed(2),
        h52p: dollars(value.high52w),
        l52p: dollars(value.low52w),
        e_icod: stock.sector ?? '',
        e_ordyn: '매매 가능',
      };
      return { output };
    },
  }),

  defineCall({
    trId: 'HHDFS76220000',
    path: `${OVERSEAS}/multprice`,
    parameters: { AUTH: ANY, NREC: /^([1-9]|10)$/, EXCD_01: EXCHANGE, SYMB_01: ANY },
    answer: (query) => ({
      output: { nrec: query.NREC },
      output2: Array.from({ length: Number(query.NREC) }, (_, index) => {
        const place = String(index + 1).padStart(2, '0');
        const [symb = '', excd = ''] = [query[`SYMB_${place}`], query[`EXCD_${place}`]];
        const stock = usStock(market, symb, excd);
        return {
          symb,
          excd,
          knam: stock?.name ?? '',
          ...(stock ? quoteFields(stock.ticker.quote()) : { last: '' }),
        };
      }),
    }),
  }),

  defineCall({
    trId: 'HHDFS76240000',
    path: `${OVERSEAS}/dailyprice`,
    parameters: { ...stockParameters, GUBN: /^0$/, BYMD: DATE_OR_EMPTY, MODP: /^[01]$/ },
    answer(query) {
      const stock = usStock(market, query.SYMB, query.EXCD);
      if (!stock) return { output1: { nrec: '' }, output2: [] };
      const bars = stock.ticker.bars({
        to: dashedDate(query.BYMD) || undefined,
        limit: 100,
        raw: query.MODP === '0',
      });
      return {
        output1: { zdiv: '4', nrec: String(bars.length) },
        output2: bars.map((bar) => ({
          xymd: compactDate(bar.date),
          clos: dollars(bar.close),
          ...tradingFields(bar),
        })),
      };
    },
  }),
];
