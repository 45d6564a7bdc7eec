import { formatLargeMoney, formatMoney } from '@wontak/rules/format-number';
import { useIsCramped, useIsTight } from '@/components/ui/use-is-cramped';
import { useLanguage } from '@/lib/text/i18n';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { changeColor } from '../ui/PriceChange';
import { Skeleton, SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { AllocationBar } from './AllocationBar';
import { PriceGaps } from './PriceGaps';
import { SummaryActions } from './SummaryActions';
import { usePortfolioText } from './text';
import { useFigures } from './use-figures';
import type { ValuedPortfolio } from './use-valued-portfolio';

export function SummaryCard({ portfolio }: { portfolio: ValuedPortfolio }) {
  const t = usePortfolioText();
  const figures = useFigures();
  const { rows, totalKrw, profitKrw, profitPercent } = portfolio;
  if (!rows.length && totalKrw === 0) return null;
  return (
    <Card testID="portfolio-summary">
      <Column gap={2}>
        <Text variant="small" weight="semibold" color="muted">
          {t('totalAssets')}
        </Text>
        {totalKrw === null ? (
          <Text variant="title" color="muted">
            {t('unavailable')}
          </Text>
        ) : (
          <Total won={totalKrw} />
        )}
        {profitKrw !== null && profitPercent !== null && (
          <Text weight="semibold" tabular color={changeColor(profitKrw)}>
            {figures.profit(profitKrw, profitPercent, 'KRW')}
          </Text>
        )}
      </Column>
      {!!totalKrw && rows.length > 0 && <AllocationBar portfolio={portfolio} />}
      <PriceGaps portfolio={portfolio} />
      {rows.length > 0 && <SummaryActions />}
    </Card>
  );
}

function Total({ won }: { won: number }) {
  const language = useLanguage();
  const tight = useIsTight();
  const fitsLarge = won < (useIsCramped() ? 1e8 : 1e10) && !tight;
  return (
    <Text variant={fitsLarge ? 'hero' : 'title'} tabular>
      {(won < 1e12 ? formatMoney : formatLargeMoney)(won, 'KRW', language)}
    </Text>
  );
}

export function PortfolioSkeleton() {
  return (
    <>
      <Card gap={14}>
        <Skeleton width="20%" />
        <Skeleton width="65%" height={34} />
        <Skeleton width="45%" />
        <Skeleton height={12} />
        <Skeleton height={50} />
      </Card>
      <SkeletonRows rows={4} />
    </>
  );
}
