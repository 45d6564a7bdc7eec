import type { Currency } from '@wontak/contracts/common';
import type { EarningsPeriod } from '@wontak/contracts/market';
import { closingMonth, operatingMargin } from '@wontak/rules/earnings';
import { factPeriod } from '@wontak/rules/facts';
import { formatLargeMoney, formatPercent } from '@wontak/rules/format-number';
import { line } from 'd3-shape';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { radius } from '@/constants/theme';
import { useLanguage } from '@/lib/text/i18n';
import { useTheme } from '@/lib/theme';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AxisLabel, shortMonth } from './Labels';
import { extent, linearScale, useMeasuredWidth } from './scale';
import { useChartText } from './text';

const HEIGHT = 204;
/** From the top: the margin's line, then the bars, then the periods' names. */
const BANDS = { marginTop: 28, marginBottom: 54, barsTop: 68, barsBottom: 176 };
const NARROWEST_COLUMN = 54;
/** Enough to hold the newest quarter beside the same one a year before. */
const FEWEST_COLUMNS = 5;
const BAR_WIDTH = 15;

const series = ['revenue', 'operatingProfit', 'margin'] as const;

interface EarningsChartProps {
  /** Oldest first. As many of the newest as fit are drawn. */
  periods: EarningsPeriod[];
  kind: 'quarter' | 'year';
  currency: Currency;
}

/** Revenue and operating profit as bars, under the margin as a line. A tap reads a period. */
export function EarningsChart({ periods, kind, currency }: EarningsChartProps) {
  const t = useChartText();
  const language = useLanguage();
  const { colors, tint } = useTheme();
  const [width, onLayout] = useMeasuredWidth();
  const [chosenEnd, setChosenEnd] = useState<string>();
  const shown = periods
    .slice(-Math.max(FEWEST_COLUMNS, Math.floor(width / NARROWEST_COLUMN)))
    .map((period) => ({ ...period, margin: operatingMargin(period) }));
  const chosen = shown.find(({ end }) => end === chosenEnd) ?? shown.at(-1);
  if (!chosen) return null;

  const inks = {
    revenue: tint('fundamental', 0.35),
    operatingProfit: colors.fundamental,
    margin: colors.technical,
  };
  const column = width / shown.length;
  const centre = (index: number) => (index + 0.5) * column;
  const amounts = shown.flatMap(({ revenue, operatingProfit }) => [revenue ?? 0, operatingProfit ?? 0]);
  const barY = linearScale(extent([0, ...amounts]), [BANDS.barsBottom, BANDS.barsTop]);
  const marginY = linearScale(extent(shown.flatMap(({ margin }) => margin ?? [])), [
    BANDS.marginBottom,
    BANDS.marginTop,
  ]);
  const marginLine = line<typeof chosen>(
    (_, index) => centre(index),
    ({ margin }) => marginY(margin ?? 0),
  ).defined(({ margin }) => margin !== null);

  const nameOf = ({ end }: EarningsPeriod) => factPeriod({ period: { kind, end } }, language);
  const reading = (period: typeof chosen, name: (typeof series)[number]) => {
    const value = period[name];
    if (value === null) return t('unknown');
    return name === 'margin' ? formatPercent(value) : formatLargeMoney(value, currency, language);
  };
  const bar = (value: number | null, x: number, fill: string) =>
    value !== null && (
      <Rect
        x={x}
        y={Math.min(barY(0), barY(value))}
        width={BAR_WIDTH}
        height={Math.max(1, Math.abs(barY(value) - barY(0)))}
        rx={3}
        fill={fill}
      />
    );

  return (
    <Column gap={8}>
      <Text variant="small" weight="semibold">
        {nameOf(chosen)}
      </Text>
      <Row wrap justify="space-between">
        {series.map((name) => (
          <View key={name}>
            <Row gap={5}>
              <View style={[styles.key, { backgroundColor: inks[name] }]} />
              <Text variant="caption" color="muted">
                {t(name)}
              </Text>
            </Row>
            <Text weight="bold" color="heading" tabular>
              {reading(chosen, name)}
            </Text>
          </View>
        ))}
      </Row>
      <View onLayout={onLayout} style={styles.plot}>
        {width > 0 && (
          <Svg aria-hidden width={width} height={HEIGHT}>
            <Rect
              x={shown.indexOf(chosen) * column}
              width={column}
              height={HEIGHT}
              rx={12}
              fill={colors.page}
            />
            <Line x2={width} y1={barY(0)} y2={barY(0)} stroke={colors.hairline} />
            <Path d={marginLine(shown) ?? ''} fill="none" stroke={inks.margin} strokeWidth={1.5} />
            {shown.map(({ end, revenue, operatingProfit, margin }, index) => (
              <G key={end}>
                {bar(revenue, centre(index) - BAR_WIDTH - 1, inks.revenue)}
                {bar(operatingProfit, centre(index) + 1, inks.operatingProfit)}
                {margin !== null && (
                  <Circle cx={centre(index)} cy={marginY(margin)} r={3} fill={inks.margin} />
                )}
              </G>
            ))}
          </Svg>
        )}
        <Row gap={0} align="stretch" style={StyleSheet.absoluteFill}>
          {shown.map((period) => (
            <Touchable
              key={period.end}
              aria-label={[
                nameOf(period),
                ...series.map((name) => `${t(name)} ${reading(period, name)}`),
              ].join(', ')}
              onPress={() => setChosenEnd(period.end)}
              style={styles.column}
            >
              {period.margin !== null && (
                <AxisLabel color="technical" style={[styles.margin, { top: marginY(period.margin) - 22 }]}>
                  {formatPercent(period.margin, { decimals: Math.abs(period.margin) < 100 ? 1 : 0 })}
                </AxisLabel>
              )}
              <AxisLabel weight={period === chosen ? 'semibold' : 'regular'}>
                {kind === 'year'
                  ? closingMonth(period.end).slice(0, 4)
                  : shortMonth(closingMonth(period.end))}
              </AxisLabel>
            </Touchable>
          ))}
        </Row>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  key: { width: 8, height: 8, borderRadius: radius.pill },
  plot: { height: HEIGHT },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 6 },
  margin: { position: 'absolute' },
});
