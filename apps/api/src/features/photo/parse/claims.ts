import { currencyOf, type Figure, type Reading } from './figures';
import { isRemark, type Role } from './labels';

/** That a figure has this role and this amount. */
export interface Claim extends Reading {
  /** Left out for a quantity that was worked out. */
  figure?: Figure;
  role: Role;
  /** Neither a label nor a unit says so. */
  isGuess: boolean;
}

/** How unusual each role is for a number that has no label. In a list, the large sum is nearly always the value. */
const GUESSES: [Role, number][] = [
  ['value', 0.1],
  ['profit', 0.25],
  ['average', 0.3],
  ['price', 0.3],
  ['cost', 0.35],
];
/** When nothing else decides, the average that the screen states is the one to keep. */
const STATED_AVERAGE = -0.3;
/** It takes an exact sum, and not one that fits but for fees, to move a quantity's point. */
const QUANTITY_DOUBT = 3;

function rolesOf({ meaning, unit, sign }: Figure): [Role, number][] {
  if (unit === 'shares' || meaning === 'other' || meaning === 'heading' || isRemark(meaning)) return [];
  if (unit === 'percent') return [['rate', 0]];
  if (meaning === 'quantity') return [];
  // 매입 alone may be either.
  if (meaning === 'cost')
    return [
      ['cost', 0],
      ['average', 0.3],
    ];
  if (meaning) return [[meaning, meaning === 'average' ? STATED_AVERAGE : 0]];
  if (!sign) return GUESSES;
  return unit
    ? [['profit', 0]]
    : [
        ['profit', 0],
        ['rate', 0.2],
      ];
}

/** All that a figure could say of the cost and the value. */
export const claimsOf = (figure: Figure): Claim[] =>
  rolesOf(figure).flatMap(([role, roleDoubt]) =>
    figure.readings.flatMap((reading) => {
      const claim = { ...reading, figure, role, isGuess: !figure.meaning, doubt: reading.doubt + roleDoubt };
      if (role !== 'profit' && role !== 'rate') return claim.amount ? claim : [];
      // Some screens tell a loss only by its colour, and a minus is easily missed.
      const amount = claim.amount * (figure.sign ?? 1);
      return [
        { ...claim, amount },
        { ...claim, amount: -amount, doubt: claim.doubt + (figure.sign ? 0.45 : 0.02) },
      ];
    }),
  );

/** A lone digit is the likeliest thing to be misread, and a total over its price tells the same. */
function workedOutQuantities(claims: Claim[]): Claim[] {
  const stated = (role: Role) => claims.find((claim) => claim.role === role && !claim.isGuess)?.amount ?? NaN;
  return [
    stated('value') / stated('price'),
    stated('cost') / stated('average'),
    stated('profit') / (stated('price') - stated('average')),
  ]
    .map(Math.abs)
    .filter((shares) => shares > 0.5 && Math.abs(shares - Math.round(shares)) < 0.02)
    .map((shares) => ({
      role: 'quantity',
      amount: Math.round(shares),
      decimals: 0,
      doubt: 0.7,
      isGuess: false,
    }));
}

export const quantityClaims = (figures: Figure[], claims: Claim[]): Claim[] => [
  ...figures.flatMap((figure) => {
    const { meaning, unit, sign } = figure;
    const isStated = meaning === 'quantity' || (unit === 'shares' && meaning !== 'other');
    if (currencyOf(figure) || (!isStated && (meaning || unit || sign))) return [];
    return figure.readings
      .filter(({ amount }) => amount > 0)
      .map((reading): Claim => ({
        ...reading,
        doubt: QUANTITY_DOUBT * reading.doubt,
        figure,
        role: 'quantity',
        isGuess: !isStated,
      }));
  }),
  ...workedOutQuantities(claims),
];
