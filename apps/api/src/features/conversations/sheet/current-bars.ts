import { percentChange } from '@wontak/rules/percent';
import { daysBetween } from '@wontak/rules/seoul';
import { isHalted, type Evidence } from './evidence';
import { priceOutdated } from './refusals';

/** How far the newest bar may lie behind the market's last session. */
const LAG_DAYS = { usable: 7, believable: 30 };
const WIDEST_MISMATCH_PERCENT = 30;

/** The bars, if they lead up to the quote. After a feed fault they come from the cache, and may not. */
export function currentBars({ stock, quote, candles }: Evidence, lastSession: string) {
  const date = candles?.at(-1)?.date;
  if (!date || isHalted(stock)) return candles;
  const lag = daysBetween(date, lastSession);
  // With no halt to explain the silence, the quote too only repeats an old trade.
  if (lag > LAG_DAYS.believable) throw priceOutdated({ date });

  // Beside bars from before a split, the new price would read as a crash.
  const { previousClose } = quote;
  const onOneScale =
    !previousClose ||
    candles.length < 2 ||
    candles
      .slice(-2)
      .some(({ close }) => Math.abs(percentChange(close, previousClose)) <= WIDEST_MISMATCH_PERCENT);
  return lag <= LAG_DAYS.usable && onOneScale ? candles : undefined;
}
