import type { FactSheet } from '@wontak/contracts/facts';
import type { PortfolioOutline, SectionName } from '@wontak/contracts/reports';
import { findFact, formatFact } from '@wontak/rules/facts';
import { DOLLAR_MOVE } from '@wontak/rules/metrics/portfolio';
import { factOfStock } from '@wontak/rules/reports';
import { sectorName } from '@wontak/rules/sector-name';
import { stockName } from '@wontak/rules/stock-name';
import { router } from 'expo-router';
import { memo, type ComponentType } from 'react';
import { useLanguage } from '@/lib/text/i18n';
import { joinPhrases } from '@/lib/text/phrases';
import { useExplainFigure } from '../conversation/FigureSheet';
import { useFigures } from '../portfolio/use-figures';
import { Column } from '../ui/Flex';
import { PriceChange } from '../ui/PriceChange';
import { Text } from '../ui/Text';
import { Footnote, SplitBar, WeightRow } from './Bars';
import { KeyFigures } from './KeyFigures';
import { useAnalysisText } from './text';
import { useGroupName } from './use-group-name';

interface ExhibitProps {
  sheet: FactSheet;
  outline: PortfolioOutline;
}

/** A small weight must not look large for being the largest. */
const scaleFor = (weights: number[]) => Math.max(30, ...weights);

function Concentration({ sheet, outline: { largest, stockCount, rest } }: ExhibitProps) {
  const t = useAnalysisText();
  const language = useLanguage();
  const rows = largest.map((stock) => ({
    stock,
    weight: factOfStock(sheet, 'holdingWeight', stock)?.value ?? 0,
    profit: factOfStock(sheet, 'profitPercent', stock),
  }));
  const scale = scaleFor([rest.holdings, ...rows.map(({ weight }) => weight)]);
  const others = stockCount - largest.length;
  return (
    <>
      <KeyFigures
        sheet={sheet}
        figures={(['topThreeWeight', 'effectiveHoldings'] as const).map((id) => ({ id, label: t(id) }))}
      />
      <Column>
        {rows.map(({ stock, weight, profit }) => (
          <WeightRow
            key={stock.symbol}
            leadsOn
            name={stockName(stock, language)}
            detail={profit && <PriceChange decimals={1} percent={profit.value} />}
            weight={weight}
            scale={scale}
            tone="primary"
            onPress={() => router.navigate(`/prechat/${stock.symbol}`)}
          />
        ))}
        {others > 0 && (
          <WeightRow
            name={t('otherStocks', { n: others })}
            weight={rest.holdings}
            scale={scale}
            tone="neutral"
          />
        )}
      </Column>
      <Footnote>{t('tapToDebate')}</Footnote>
    </>
  );
}

function Sectors({ sheet, outline: { sectors, rest } }: ExhibitProps) {
  const t = useAnalysisText();
  const language = useLanguage();
  const explain = useExplainFigure();
  const groupName = useGroupName();
  const rows = sectors.map((sector) => ({ ...sector, value: 0, ...findFact(sheet, sector.factId) }));
  const scale = scaleFor([rest.sectors, ...rows.map(({ value }) => value)]);
  return (
    <>
      <Column>
        {rows.map(({ factId, subject, value, leader, stockCount }) => (
          <WeightRow
            key={factId}
            name={subject ? sectorName(subject, language) : t('funds')}
            detail={groupName(leader, stockCount)}
            weight={value}
            scale={scale}
            tone="technical"
            onPress={() => explain({ kind: 'fact', factId })}
          />
        ))}
        {rest.sectors > 0 && (
          <WeightRow name={t('otherSectors')} weight={rest.sectors} scale={scale} tone="neutral" />
        )}
      </Column>
      <Footnote>{t('sectorsHelp')}</Footnote>
    </>
  );
}

function Currency({ sheet, outline: { dollarsKrw } }: ExhibitProps) {
  const t = useAnalysisText();
  const language = useLanguage();
  const { money } = useFigures();
  const rate = findFact(sheet, 'usdKrw');
  const whatIf = (id: 'dollarRiseImpact' | 'dollarFallImpact', move: number) => ({
    id,
    label: t(id, { move: DOLLAR_MOVE }),
    detail: money((dollarsKrw * move) / 100, 'KRW', true),
  });
  return (
    <>
      <SplitBar
        part={t('dollars')}
        rest={t('won')}
        weight={findFact(sheet, 'dollarWeight')?.value ?? 0}
        tone="fundamental"
      />
      <KeyFigures
        sheet={sheet}
        figures={[whatIf('dollarRiseImpact', DOLLAR_MOVE), whatIf('dollarFallImpact', -DOLLAR_MOVE)]}
      />
      {rate && dollarsKrw > 0 && <Footnote>{t('whatIfHelp', { rate: formatFact(rate, language) })}</Footnote>}
    </>
  );
}

function Cash({ sheet, outline: { cash } }: ExhibitProps) {
  const t = useAnalysisText();
  const { money } = useFigures();
  const [krw, usd] = [Number(cash.krw), Number(cash.usd)];
  const balances = joinPhrases(krw > 0 && money(krw, 'KRW'), usd > 0 && money(usd, 'USD'));
  return (
    <Column gap={8}>
      <SplitBar
        part={t('cash')}
        rest={t('stocks')}
        weight={findFact(sheet, 'cashWeight')?.value ?? 0}
        tone="positive"
      />
      {!!balances && (
        <Text variant="small" color="muted" tabular>
          {balances}
        </Text>
      )}
    </Column>
  );
}

const exhibits: Partial<Record<SectionName, ComponentType<ExhibitProps>>> = {
  concentration: Concentration,
  sectors: Sectors,
  currency: Currency,
  cash: Cash,
};

/** A section's figures and chart. They stand still while its reading streams in. */
export const PortfolioExhibit = memo(function PortfolioExhibit({
  name,
  ...data
}: ExhibitProps & { name: SectionName }) {
  const Exhibit = exhibits[name];
  return Exhibit && <Exhibit {...data} />;
});
