import { addDays } from '@wontak/rules/seoul';
import type { KisClient } from '../client/kis-client';
import type { DateRange, Listing, StockKey } from '../market-source';
import { readKrxDividends, readUsDividends } from '../replies/dividends';
import { readKrxHeadlines, readUsHeadlines } from '../replies/headlines';
import { readInvestorFlows } from '../replies/series';
import { readStatements } from '../replies/statements';
import { isWithin, toKisDate } from '../values';
import { blank, krxStockQuery, toKisSymbol } from './stock-query';

const YEARLY = '0';
const QUARTERLY = '1';
// US dividend dates are looked up by announcement, which can come four months before the record date.
const ANNOUNCEMENT_LEAD_DAYS = 150;

export async function fetchStatements(kis: KisClient, stock: StockKey & Pick<Listing, 'fiscalYearEndMonth'>) {
  // Funds and REITs list no year end, and without one a running total cannot be cut into quarters.
  if (stock.market === 'US' || stock.fiscalYearEndMonth === null) return null;
  const query = (period: string) => ({
    fid_cond_mrkt_div_code: 'J',
    fid_input_iscd: stock.symbol,
    FID_DIV_CLS_CODE: period,
  });
  const [quarterly, yearly, ratios] = await Promise.all([
    kis.get('krxIncome', query(QUARTERLY)),
    kis.get('krxIncome', query(YEARLY)),
    kis.get('krxRatios', query(QUARTERLY)),
  ]);
  return readStatements({ quarterly, yearly, ratios }, stock.fiscalYearEndMonth);
}

export const fetchInvestorFlows = async (kis: KisClient, stock: StockKey) =>
  stock.market === 'KRX' ? readInvestorFlows(await kis.get('krxFlows', krxStockQuery(stock))) : [];

export async function fetchHeadlines(kis: KisClient, { market, symbol }: StockKey) {
  if (market === 'US') {
    const unused = blank('INFO_GB', 'CLASS_CD', 'EXCHANGE_CD', 'DATA_DT', 'DATA_TM', 'CTS');
    return readUsHeadlines(
      await kis.get('usHeadlines', { NATION_CD: 'US', SYMB: toKisSymbol(symbol), ...unused }),
    );
  }
  const unused = blank(
    'FID_NEWS_OFER_ENTP_CODE',
    'FID_COND_MRKT_CLS_CODE',
    'FID_TITL_CNTT',
    'FID_INPUT_DATE_1',
    'FID_INPUT_HOUR_1',
    'FID_RANK_SORT_CLS_CODE',
    'FID_INPUT_SRNO',
  );
  return readKrxHeadlines(await kis.get('krxHeadlines', { FID_INPUT_ISCD: symbol, ...unused }));
}

export async function fetchDividends(kis: KisClient, { market, symbol }: StockKey, range: DateRange) {
  const dividends = await (market === 'KRX' ? fetchKrxDividends : fetchUsDividends)(kis, symbol, range);
  return dividends
    .filter(({ recordDate }) => isWithin(range, recordDate))
    .toSorted((a, b) => a.recordDate.localeCompare(b.recordDate));
}

async function fetchKrxDividends(kis: KisClient, symbol: string, { from, to }: DateRange) {
  const query = {
    SHT_CD: symbol,
    GB1: '0',
    F_DT: toKisDate(from),
    T_DT: toKisDate(to),
    ...blank('CTS', 'HIGH_GB'),
  };
  return readKrxDividends(await kis.get('krxDividends', query));
}

async function fetchUsDividends(kis: KisClient, symbol: string, { from, to }: DateRange) {
  const [actions, amountPages] = await Promise.all([
    kis.get('usDividendDates', {
      NCOD: 'US',
      SYMB: toKisSymbol(symbol),
      ST_YMD: toKisDate(addDays(from, -ANNOUNCEMENT_LEAD_DAYS)),
      ED_YMD: toKisDate(to),
    }),
    kis.getPages('usDividendAmounts', {
      RGHT_TYPE_CD: '03',
      INQR_DVSN_CD: '02',
      INQR_STRT_DT: toKisDate(from),
      INQR_END_DT: toKisDate(to),
      PDNO: toKisSymbol(symbol),
      ...blank('PRDT_TYPE_CD', 'CTX_AREA_NK50', 'CTX_AREA_FK50'),
    }),
  ]);
  return readUsDividends(symbol, actions, amountPages);
}
