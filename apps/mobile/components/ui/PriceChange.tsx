import { formatPercent } from '@wontak/rules/format-number';
import type { ColorName } from '@/constants/theme';
import { Text, type TextProps } from './Text';

/** In Korea red is up and blue is down. */
export const changeColor = (change: number): ColorName => (change > 0 ? 'up' : change < 0 ? 'down' : 'muted');

export function PriceChange({
  percent,
  decimals = 2,
  ...text
}: TextProps & { percent: number; decimals?: number }) {
  return (
    <Text variant="small" tabular color={changeColor(Number(percent.toFixed(decimals)))} {...text}>
      {formatPercent(percent, { decimals, signed: true })}
    </Text>
  );
}
