import { addDays } from '@wontak/rules/seoul';
import { AFTER_TAX, NEW_LISTING_SYMBOL, type Business, type SampleStock } from '../catalog';
import { chanceFor } from './chance';

const REPORTING_LAG_DAYS = 45;
const HIGHEST_MARGIN = 0.65;
const LENDERS = ['금융', '은행'];

/** Quarters are numbered as year × 4 + (0 to 3). */
function lastReportedQuarter(today: string) {
  const date = new Date(addDays(today, -REPORTING_LAG_DAYS));
  return date.getUTCFullYear() * 4 + Math.floor(date.getUTCMonth() / 3) - 1;
}

const lastReportedYear = (today: string) => Math.floor((lastReportedQuarter(today) + 1) / 4) - 1;

export const equityOf = ({ netIncome, operatingMargin }: Business) =>
  Math.abs(netIncome) / Math.min(0.45, 0.04 + Math.abs(operatingMargin) / 2);

/** Liabilities as a percentage of equity: thin margins, losses and lending all raise it. */
export function debtRatioOf({ symbol, sector }: SampleStock, { operatingMargin }: Business) {
  const spread = chanceFor(`debt ${symbol}`).between(0, 0.7, 1.3);
  if (operatingMargin < 0) return 190 * spread;
  return LENDERS.includes(sector ?? '') && operatingMargin <= 0.2
    ? 1100 * spread
    : (7 / (operatingMargin + 0.04)) * spread;
}

/** Growth narrows a loss, and widens a margin the less the wider it is. */
const leverageOf = ({ operatingMargin }: Business) =>
  operatingMargin < 0 ? -0.7 : 0.7 * Math.max(0, 1 - (operatingMargin / HIGHEST_MARGIN) ** 2);

/** A company's reports, newest first, each summing its year so far. The year before start-up is the catalog's. */
export function reportsOf({ symbol, business }: SampleStock, startDay: string, today: string) {
  if (!business) return [];
  const chance = chanceFor(`accounts ${symbol}`);
  const baseYear = lastReportedYear(startDay);
  const firstYear = symbol === NEW_LISTING_SYMBOL ? baseYear : baseYear - 3;
  const reports = [];
  let [revenue, operatingProfit] = [0, 0];
  for (let quarter = firstYear * 4; quarter <= lastReportedQuarter(today); quarter += 1) {
    const quartersCovered = (quarter % 4) + 1;
    if (quartersCovered === 1) [revenue, operatingProfit] = [0, 0];
    const sinceBase = quarter - baseYear * 4;
    const scale = (1 + business.growth) ** ((sinceBase - 1.5) / 4);
    const sales = (business.revenue / 4) * scale * chance.between(sinceBase * 2, 0.985, 1.015);
    const margin = business.operatingMargin * scale ** leverageOf(business);
    revenue += sales;
    operatingProfit += sales * margin * chance.between(sinceBase * 2 + 1, 0.96, 1.04);
    reports.push({
      year: Math.floor(quarter / 4),
      quartersCovered,
      revenue,
      operatingProfit,
      netIncome: operatingProfit * AFTER_TAX,
    });
  }
  return reports.reverse();
}
