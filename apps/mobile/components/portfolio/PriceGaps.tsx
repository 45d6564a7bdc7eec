import { formatMoment } from '@wontak/rules/format-date';
import { useLanguage } from '@/lib/text/i18n';
import { Banner } from '../ui/Banner';
import { usePortfolioText } from './text';
import type { ValuedPortfolio } from './use-valued-portfolio';

/** Says what the total lacks, or takes from an old value. */
export function PriceGaps({ portfolio }: { portfolio: ValuedPortfolio }) {
  const t = usePortfolioText();
  const language = useLanguage();
  const { holdings, cash, quotes, usdKrw, totalKrw, unpricedRows } = portfolio;
  const needsRate = Number(cash.usd) > 0 || holdings.some(({ market }) => market === 'US');
  const [oldest] = [...quotes, ...(needsRate && usdKrw ? [usdKrw] : [])]
    .flatMap(({ stale, asOf }) => (stale ? asOf : []))
    .sort();
  const gaps = [
    needsRate && !usdKrw && totalKrw === null
      ? t('noRate')
      : unpricedRows > 0 && t('unpriced', { n: unpricedRows }),
    oldest && t('stale', { time: formatMoment(oldest, language) }),
  ].filter(Boolean);
  return gaps.length ? <Banner message={gaps.join(' ')} /> : null;
}
