import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type Span = [from: number, to: number];

export const extent = (values: number[]): Span => [Math.min(...values), Math.max(...values)];

/** Maps values onto pixels. A flat series, such as a halted stock's, lies in the middle. */
export const linearScale =
  ([low, high]: Span, [from, to]: Span) =>
  (value: number) =>
    from + (to - from) * (high === low ? 0.5 : (value - low) / (high - low));

/** Up to five round values within a span, for an axis. */
export function roundTicks([low, high]: Span) {
  if (high === low) return [low];
  const rough = (high - low) / 4.5;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = ([1, 2, 5].find((multiple) => multiple * magnitude >= rough) ?? 10) * magnitude;
  const first = Math.ceil(low / step);
  return Array.from({ length: Math.floor(high / step) - first + 1 }, (_, index) => (first + index) * step);
}

export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent }: LayoutChangeEvent) => setWidth(nativeEvent.layout.width)] as const;
}
