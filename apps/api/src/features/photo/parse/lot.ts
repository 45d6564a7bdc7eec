import type { Currency } from '@wontak/contracts/common';
import { claimsOf, currencyOf, quantityClaims, type Claim } from './claims';
import type { Figure } from './figures';
import { bestOf } from './lists';
import { agreementOf, positionFrom, type Position } from './position';

export interface ReadLot {
  quantity?: number;
  average?: number;
  isEstimate: boolean;
  /** Left out when no figure has a unit. */
  currency?: Currency;
  /** Whether its totals or its price have decimals, as dollars do. */
  hasCents: boolean;
}

/** Any three numbers make a position. It takes two more that agree to believe a quantity without label or unit. */
const PROOF = 5;
const MAX_FIGURES = 14;

/** The claims that hold for the position, with each figure and each role used once. */
function explain(position: Position, claims: Claim[], quantity: Claim) {
  const held = [quantity];
  let score = 1 - quantity.doubt;
  for (const claim of claims) {
    const agreement = agreementOf(claim, position);
    if (!agreement || held.some(({ figure, role }) => figure === claim.figure || role === claim.role))
      continue;
    held.push(claim);
    score += agreement - claim.doubt;
  }
  return { position, held, score };
}

function* explanations(figures: Figure[], claims: Claim[]) {
  for (const quantity of quantityClaims(figures, claims)) {
    const others = claims.filter(({ figure }) => figure !== quantity.figure);
    for (const [index, first] of others.entries())
      for (const second of others.slice(index + 1)) {
        const position = first.figure !== second.figure && positionFrom(quantity.amount, first, second);
        const found = position && explain(position, others, quantity);
        if (found && found.held.length >= (quantity.isGuess ? PROOF : 3)) yield found;
      }
  }
}

/** A US stock's screen may mix won and dollars. The average's currency counts, or else the first. */
function inOneCurrency(figures: Figure[]) {
  const average = figures.find(({ meaning }) => meaning === 'average');
  const currency = average ? currencyOf(average) : figures.map(currencyOf).find(Boolean);
  return figures.filter((figure) => !currency || (currencyOf(figure) ?? currency) === currency);
}

/** A second count of shares belongs to the next stock, whose name was not read. 1주 평균 is no count. */
function ofFirstStock(figures: Figure[]) {
  const [, second] = figures.filter(
    ({ unit, meaning }, index) =>
      unit === 'shares' && !meaning && (!index || figures[index + 1]?.meaning !== 'average'),
  );
  return second ? figures.slice(0, figures.indexOf(second)) : figures;
}

function toLot(held: Claim[], position?: Position): ReadLot {
  const shown = held.find(({ role }) => role === 'average');
  const money = held.filter(({ role }) => role !== 'quantity' && role !== 'rate');
  return {
    quantity: held.find(({ role }) => role === 'quantity')?.amount,
    average: shown?.amount ?? (position && position.cost / position.quantity),
    isEstimate: !!position && !shown,
    currency: money.map(({ figure }) => figure && currencyOf(figure)).find(Boolean),
    hasCents: (shown ? [shown] : money).some(({ decimals }) => decimals > 0),
  };
}

/** Reads a stock's figures in the way that makes the most of them add up. */
export function readLot(all: Figure[]): ReadLot | undefined {
  const figures = inOneCurrency(ofFirstStock(all)).slice(0, MAX_FIGURES);
  const claims = figures.flatMap(claimsOf).sort((a, b) => a.doubt - b.doubt);
  const best = bestOf(explanations(figures, claims), ({ score }) => score);
  if (best) return toLot(best.held, best.position);
  // Too few figures for any arithmetic.
  const stated = [...quantityClaims(figures, []), ...claims.filter(({ role }) => role === 'average')].filter(
    ({ isGuess }) => !isGuess,
  );
  return stated.length ? toLot(stated) : undefined;
}
