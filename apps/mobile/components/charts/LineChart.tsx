import type { DailyClose } from '@wontak/contracts/market';
import { formatDay, formatMonth } from '@wontak/rules/format-date';
import { formatNumber } from '@wontak/rules/format-number';
import { percentChange } from '@wontak/rules/percent';
import { daysBetween } from '@wontak/rules/seoul';
import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { typeScale } from '@/constants/theme';
import { useLanguage } from '@/lib/text/i18n';
import { useTheme } from '@/lib/theme';
import { Column, Row } from '../ui/Flex';
import { changeColor, PriceChange } from '../ui/PriceChange';
import { Text } from '../ui/Text';
import { AxisLabel, LevelLabels, shortMonth, type Level } from './Labels';
import { extent, linearScale, roundTicks, useMeasuredWidth } from './scale';
import { ShadedLine } from './Sparkline';
import { useChartText } from './text';

const HEIGHT = 190;
const INSET = { top: 20, bottom: 10, side: 5 };
const DIGIT_WIDTH = 7;
const ROOM_FOR_FOUR_DATES = 250;

interface LineChartProps {
  /** What is drawn, for screen readers. */
  label: string;
  /** Oldest first. */
  points: DailyClose[];
  formatValue(value: number): string;
  /** Dashed lines with a label, such as "wrong if" thresholds. The axis stretches to hold them. */
  levels?: Level[];
  /** Shown in place of the last value, where the screen has that already. */
  restingTitle?: string;
}

/** A finger or a pointer moved along it reads each day's value. */
export function LineChart({ label, points, formatValue, levels = [], restingTitle }: LineChartProps) {
  const t = useChartText();
  const language = useLanguage();
  const { colors } = useTheme();
  const [width, onLayout] = useMeasuredWidth();
  const [scrubbed, setScrubbed] = useState<number>();
  const lastIndex = points.length - 1;
  const index = Math.min(scrubbed ?? lastIndex, lastIndex);
  const [first, last, read] = [points[0], points[lastIndex], points[index]];
  if (!first || !last || !read) return null;

  const closes = points.map(({ close }) => close);
  const [low, high] = extent(closes);
  const span = extent([low, high, ...levels.map(({ value }) => value)]);
  const x = linearScale([0, lastIndex], [INSET.side, width - INSET.side]);
  const y = linearScale(span, [HEIGHT - INSET.bottom, INSET.top]);
  const drawn = closes.map((close, at): [number, number] => [x(at), y(close)]);
  const color = colors[changeColor(last.close - first.close)];
  const ticks = roundTicks(span);
  const decimals = ticks.every(Number.isInteger) ? 0 : high < 1 ? 4 : 2;
  const tickLabel = (tick: number) => formatNumber(tick, { decimals });
  const day = ({ date }: DailyClose) => formatDay(date, language, { withYear: true });

  const isResting = !!restingTitle && scrubbed === undefined;
  const scrubTo = (offset: number) => setScrubbed(Math.max(0, Math.round((offset / width) * lastIndex)));
  const onTouch = ({ nativeEvent }: GestureResponderEvent) => scrubTo(nativeEvent.locationX);
  const release = () => setScrubbed(undefined);

  return (
    <Column gap={4}>
      <Row wrap gap={6} style={styles.reading}>
        {isResting ? (
          <Text variant="small" color="muted">
            {restingTitle}
          </Text>
        ) : (
          <Text variant="headline" tabular>
            {formatValue(read.close)}
          </Text>
        )}
        <PriceChange weight="semibold" decimals={1} percent={percentChange(first.close, read.close)} />
        {!isResting && (
          <Text variant="caption" color="muted" align="right" style={styles.day}>
            {day(read)}
          </Text>
        )}
      </Row>
      <Row gap={4} align="flex-start">
        <Column fill gap={6}>
          <View
            accessible
            role="img"
            aria-label={[
              t('lineSummary', {
                label,
                from: day(first),
                to: day(last),
                first: formatValue(first.close),
                last: formatValue(last.close),
                low: formatValue(low),
                high: formatValue(high),
              }),
              ...levels.map((level) => level.label),
            ].join(' ')}
            onLayout={onLayout}
            onStartShouldSetResponder={() => true}
            onResponderGrant={onTouch}
            onResponderMove={onTouch}
            onResponderRelease={release}
            onResponderTerminate={release}
            onPointerMove={({ nativeEvent }) => scrubTo(nativeEvent.offsetX)}
            onPointerLeave={release}
          >
            <View aria-hidden style={styles.plot}>
              {width > 0 && (
                <Svg width={width} height={HEIGHT}>
                  {ticks.map((tick) => (
                    <Line key={tick} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.well} />
                  ))}
                  <ShadedLine points={drawn} floor={HEIGHT} color={color} />
                  {levels.map(({ label, value, tone = 'caution' }) => (
                    <Line
                      key={label}
                      x2={width}
                      y1={y(value)}
                      y2={y(value)}
                      stroke={colors[tone]}
                      strokeDasharray="4 3"
                    />
                  ))}
                  {scrubbed !== undefined && (
                    <Line x1={x(index)} x2={x(index)} y2={HEIGHT} stroke={colors.muted} />
                  )}
                  <Circle
                    cx={x(index)}
                    cy={y(read.close)}
                    r={4}
                    fill={color}
                    stroke={colors.card}
                    strokeWidth={1.5}
                  />
                </Svg>
              )}
              <LevelLabels levels={levels} y={y} values={closes} />
            </View>
          </View>
          <DateAxis
            dates={points.map(({ date }) => date)}
            days={daysBetween(first.date, last.date)}
            width={width}
          />
        </Column>
        <View aria-hidden style={{ width: tickLabel(span[1]).length * DIGIT_WIDTH + 4 }}>
          {ticks.map((tick) => (
            <AxisLabel key={tick} style={[styles.tick, { top: y(tick) - typeScale.caption.lineHeight / 2 }]}>
              {tickLabel(tick)}
            </AxisLabel>
          ))}
        </View>
      </Row>
    </Column>
  );
}

function DateAxis({ dates, days, width }: { dates: string[]; days: number; width: number }) {
  const language = useLanguage();
  const shares = width < ROOM_FOR_FOUR_DATES ? [0, 1 / 2, 1] : [0, 1 / 3, 2 / 3, 1];
  const marks = new Set(shares.flatMap((share) => dates[Math.round(share * (dates.length - 1))] ?? []));
  function name(date: string) {
    if (days > 400) return shortMonth(date);
    return days > 120 ? formatMonth(date, language) : formatDay(date, language);
  }
  return (
    <Row aria-hidden gap={0} justify="space-between">
      {[...marks].map((date) => (
        <AxisLabel key={date}>{name(date)}</AxisLabel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  reading: { minHeight: typeScale.headline.lineHeight },
  day: { flexGrow: 1 },
  // Touches are then measured from the frame around it, not from whichever shape was hit.
  plot: { height: HEIGHT, pointerEvents: 'none' },
  tick: { position: 'absolute', right: 0 },
});
