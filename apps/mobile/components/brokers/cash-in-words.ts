import type { BrokerCash } from '@wontak/contracts/brokers';
import type { Language } from '@wontak/contracts/common';
import { formatMoney } from '@wontak/rules/format-number';

/** A line for each currency that is held. */
export function cashInWords(cash: BrokerCash, language: Language) {
  const won = formatMoney(Number(cash.krw), 'KRW', language);
  return Number(cash.usd) ? `${won}\n${formatMoney(Number(cash.usd), 'USD', language)}` : won;
}
