import type { Role } from './labels';

/** Three numbers from which every figure that a broker shows of a holding follows. */
export interface Position {
  quantity: number;
  cost: number;
  value: number;
}

interface Stated {
  role: Role;
  amount: number;
  decimals: number;
}

/** Brokers may take fees and tax, up to about this share of the holding, off its P/L. */
const FEES = 0.004;
const ROUNDING = 0.00005;

/** A figure as an equation: `cost` × the cost + `value` × the value = `total`. */
function equationOf({ role, amount }: Stated, quantity: number) {
  if (role === 'rate') return { cost: 1 + amount / 100, value: -1, total: 0 };
  if (role === 'profit') return { cost: -1, value: 1, total: amount };
  const total = role === 'average' || role === 'price' ? amount * quantity : amount;
  return role === 'average' || role === 'cost' ? { cost: 1, value: 0, total } : { cost: 0, value: 1, total };
}

/** The position that two figures describe, unless they say the same thing or something impossible. */
export function positionFrom(quantity: number, first: Stated, second: Stated): Position | undefined {
  const [a, b] = [equationOf(first, quantity), equationOf(second, quantity)];
  const determinant = a.cost * b.value - b.cost * a.value;
  const cost = (a.total * b.value - b.total * a.value) / determinant;
  const value = (a.cost * b.total - b.cost * a.total) / determinant;
  return determinant && cost > 0 && value > 0 ? { quantity, cost, value } : undefined;
}

function expectedOf(role: Role, { quantity, cost, value }: Position) {
  if (role === 'rate') return (value / cost - 1) * 100;
  if (role === 'profit') return value - cost;
  const total = role === 'average' || role === 'cost' ? cost : value;
  return role === 'average' || role === 'price' ? total / quantity : total;
}

/** About 1 when the figure follows from the position, a half when it does but for fees, and otherwise 0. */
export function agreementOf({ role, amount, decimals }: Stated, position: Position) {
  const scale = role === 'rate' ? 100 + Math.abs(amount) : role === 'profit' ? position.value : amount;
  const miss = Math.abs(expectedOf(role, position) - amount);
  const rounding = 10 ** -decimals + ROUNDING * scale;
  if (miss <= rounding) return 1 - (0.04 * miss) / rounding;
  return miss <= rounding + FEES * scale ? 0.5 : 0;
}
