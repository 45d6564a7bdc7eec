import type { DividendMonth } from '@wontak/contracts/dividends';
import { expectedIn } from '@wontak/rules/dividends';
import { useCommonText } from '@/lib/text/common-text';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { useDividendText } from './text';

/** What the month and its total lack. */
export function Omissions({
  month,
  data,
  onRetry,
}: {
  month: string;
  data: DividendMonth;
  onRetry(): unknown;
}) {
  const t = useDividendText();
  const common = useCommonText();
  const { pending, unavailable } = data.stocks;
  const { undeclared, undated } = expectedIn(month, data.events, null);
  const leftOut = [
    undeclared && t('leavesOutUndeclared', { n: undeclared }),
    undated && t('leavesOutUndated', { n: undated }),
  ].filter(Boolean);
  return (
    <>
      {pending > 0 && (
        <Banner tone="primary" icon="hourglass-outline" message={t('pending', { n: pending })} />
      )}
      {unavailable > 0 && (
        <Banner
          message={t('unavailable', { n: unavailable })}
          action={
            <Button compact kind="plain" tone="caution" label={common('retry')} onPress={() => onRetry()} />
          }
        />
      )}
      {leftOut.length > 0 && (
        <Banner tone="neutral" icon="information-circle-outline" message={leftOut.join('\n')} />
      )}
    </>
  );
}
