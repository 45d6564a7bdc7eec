import { seoulDay, seoulTime } from '@wontak/rules/seoul';
import type { Bar } from '../market/ticker';

/** One call as KIS serves it. Paths and names are written out again here, so that a slip in the adapter shows. */
export interface Call<Parameter extends string = string> {
  trId: string;
  path: string;
  /** Each must be sent and must match, even where it is empty. */
  parameters: Record<Parameter, RegExp>;
  /** The reply's outputs. A filled `ctx_area_nk…` among them means that more pages follow. */
  answer(query: Record<Parameter, string> & Partial<Record<string, string>>, appKey: string): object;
}

export const defineCall = <Parameter extends string>(call: Call<Parameter>): Call => call;

export const ANY = /^/;
export const DATE = /^\d{8}$/;
export const DATE_OR_EMPTY = /^(\d{8})?$/;

export const compactDate = (date: string) => date.replaceAll('-', '');
export const dashedDate = (date: string) => date.replace(/^(\d{4})(\d\d)/, '$1-$2-');

export const publicationFields = (instant: Date) => ({
  data_dt: compactDate(seoulDay(instant)),
  data_tm: `${seoulTime(instant).replace(':', '')}00`,
});

export function changeOf({ close, previousClose }: Bar) {
  const amount = close - previousClose;
  const sign = amount === 0 ? '3' : amount > 0 ? '2' : '5';
  return { amount, sign, percent: ((amount / previousClose) * 100).toFixed(2) };
}

export const dailyParameters = {
  FID_INPUT_ISCD: ANY,
  FID_INPUT_DATE_1: DATE,
  FID_INPUT_DATE_2: DATE,
  FID_PERIOD_DIV_CODE: /^D$/,
};

export const dailyRange = (query: Record<keyof typeof dailyParameters, string>) => ({
  from: dashedDate(query.FID_INPUT_DATE_1),
  to: dashedDate(query.FID_INPUT_DATE_2),
});
