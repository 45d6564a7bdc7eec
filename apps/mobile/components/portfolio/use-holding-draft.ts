import type { Currency, Market } from '@wontak/contracts/common';
import type { Holding } from '@wontak/contracts/portfolio';
import { costRule, quantityRule, readAmount } from '@wontak/rules/amounts';
import { typedUnit } from '@wontak/rules/typed-number';
import { useState } from 'react';

const fields = ['quantity', 'avgCost', 'currency', 'note'] as const;

export type DraftStart = Pick<Holding, (typeof fields)[number] | 'source'>;
export type HoldingDraft = ReturnType<typeof useHoldingDraft>;

/** What was typed over `start`, and the lot that it reads as once both numbers are right. */
export function useHoldingDraft(market: Market, start: DraftStart) {
  const [changes, setChanges] = useState<Partial<DraftStart>>({});
  const typed = { ...start, ...changes };
  const currency: Currency = market === 'KRX' ? 'KRW' : typed.currency;
  const rules = { quantity: quantityRule(market, start.source), avgCost: costRule(currency) };
  const quantity = readAmount(typed.quantity, rules.quantity);
  const avgCost = readAmount(typed.avgCost, rules.avgCost);

  function change(more: Partial<DraftStart>) {
    // A US stock's cost typed as 250,000원 names its own currency.
    const unit = market === 'US' ? typedUnit(more.avgCost ?? '') : undefined;
    setChanges((earlier) => ({ ...earlier, ...more, ...(unit && unit !== 'shares' && { currency: unit }) }));
  }

  return {
    ...typed,
    market,
    currency,
    rules,
    change,
    isChanged: fields.some((field) => typed[field] !== start[field]),
    hasQuantity: 'value' in quantity,
    lot:
      'value' in quantity && 'value' in avgCost
        ? { quantity: quantity.value, avgCost: avgCost.value }
        : undefined,
  };
}
