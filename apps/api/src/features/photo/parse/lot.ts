import type { Currency } from '@wontak/contracts/common';
import { claimsOf, quantityClaims, type Claim } from './claims';
import { currencyOf, type Figure } from './figures';
import type { Role } from './labels';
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
  /** Whether it says what the shares are worth now, or have gained, which an order never does. */
  isValued: boolean;
  /** Those that it was read from. */
  figures: Figure[];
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

const isLabelled = ({ role, isGuess }: Claim, ...roles: Role[]) => !isGuess && roles.includes(role);
const tellsGain = (claim: Claim) =>
  claim.role === 'rate' || isLabelled(claim, 'profit') || !!claim.figure?.sign;
/** Without a label or a gain to tell them apart, a price would pass for the average and the value for the cost. */
const tellsCost = (claim: Claim) => tellsGain(claim) || isLabelled(claim, 'average', 'cost');
const tellsWorth = (claim: Claim) => tellsGain(claim) || isLabelled(claim, 'price', 'value');

const isBelievable = (held: Claim[], quantity: Claim) =>
  held.length >= PROOF || (held.length >= 3 && !quantity.isGuess && held.some(tellsCost));

function* explanations(figures: Figure[], claims: Claim[]) {
  for (const quantity of quantityClaims(figures, claims)) {
    const others = claims.filter(({ figure }) => figure !== quantity.figure);
    for (const [index, first] of others.entries())
      for (const second of others.slice(index + 1)) {
        const position = first.figure !== second.figure && positionFrom(quantity.amount, first, second);
        const found = position && explain(position, others, quantity);
        if (found && isBelievable(found.held, quantity)) yield found;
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
    isValued: held.some(tellsWorth),
    figures: held.flatMap(({ figure }) => figure ?? []),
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
