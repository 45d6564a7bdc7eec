import type { FactSheet } from '@wontak/contracts/facts';
import type { Stock } from '@wontak/contracts/market';
import type { SectionName, StockOutline } from '@wontak/contracts/reports';
import { formatMoney } from '@wontak/rules/format-number';
import { memo, type ComponentType } from 'react';
import { Flags } from '@/components/stocks/Flags';
import { useLanguage } from '@/lib/text/i18n';
import { LineChart } from '../charts/LineChart';
import { EarningsByPeriod } from '../evidence/EvidenceCharts';
import { useEvidenceText } from '../evidence/text';
import { KeyFigures } from './KeyFigures';
import { PeersTable } from './PeersTable';
import { useAnalysisText } from './text';
import { AgainstPeers, YearRange } from './ValuationCharts';

interface ExhibitProps {
  sheet: FactSheet;
  stock: Stock;
  outline: StockOutline;
}

function Earnings({ sheet, stock }: ExhibitProps) {
  const t = useAnalysisText();
  const growth = (['revenueGrowth', 'operatingProfitGrowth'] as const).map((id) => ({ id, label: t(id) }));
  return (
    <>
      <KeyFigures sheet={sheet} figures={[...growth, { id: 'roe' }]} />
      <EarningsByPeriod sheet={sheet} currency={stock.currency} />
    </>
  );
}

function Valuation({ sheet }: ExhibitProps) {
  return (
    <>
      <AgainstPeers sheet={sheet} />
      <YearRange sheet={sheet} />
    </>
  );
}

function Performance({ sheet, stock }: ExhibitProps) {
  const t = useAnalysisText();
  const label = useEvidenceText()('priceChart');
  const language = useLanguage();
  return (
    <>
      <KeyFigures
        sheet={sheet}
        figures={(['return1m', 'return3m', 'return1y'] as const).map((id) => ({ id, label: t(id) }))}
      />
      {sheet.closes.length > 1 && (
        <LineChart
          label={label}
          points={sheet.closes}
          formatValue={(value) => formatMoney(value, stock.currency, language)}
        />
      )}
      <YearRange sheet={sheet} />
    </>
  );
}

function Risks({ sheet, stock }: ExhibitProps) {
  const t = useAnalysisText();
  const short = (id: 'volatility' | 'maxDrawdown' | 'weight' | 'drawdownImpact') => ({ id, label: t(id) });
  return (
    <>
      <Flags flags={stock.flags} />
      <KeyFigures
        sheet={sheet}
        figures={[
          short('volatility'),
          short('maxDrawdown'),
          { id: 'beta' },
          { id: 'debtRatio' },
          short('weight'),
          short('drawdownImpact'),
        ]}
      />
    </>
  );
}

const exhibits: Partial<Record<SectionName, ComponentType<ExhibitProps>>> = {
  earnings: Earnings,
  valuation: Valuation,
  performance: Performance,
  peers: PeersTable,
  risks: Risks,
};

/** A section's figures and chart. They stand still while its reading streams in. */
export const StockExhibit = memo(function StockExhibit({
  name,
  sheet,
  outline,
}: Omit<ExhibitProps, 'stock'> & { name: SectionName }) {
  const Exhibit = exhibits[name];
  return Exhibit && sheet.stock && <Exhibit sheet={sheet} stock={sheet.stock} outline={outline} />;
});
