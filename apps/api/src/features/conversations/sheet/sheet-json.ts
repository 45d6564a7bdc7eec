import type { FactSheet } from '@wontak/contracts/facts';
import { oncePer } from '../../../lib/memoize';

const jsonOf = oncePer((part: object) => JSON.stringify(part));

/** Writing a sheet out is the dearest step in starting a debate, and debates on one stock share most of it. */
export const sheetJson = oncePer(
  ({ facts, closes, ...rest }: FactSheet) =>
    `{"facts":[${facts.map(jsonOf).join()}],"closes":${jsonOf(closes)},${JSON.stringify(rest).slice(1)}`,
);
