import type { Stock } from '@wontak/contracts/market';
import { plannedSections, sectionWords } from '@wontak/rules/reports';
import { stockName } from '@wontak/rules/stock-name';
import { useLanguage } from '@/lib/text/i18n';
import { useTheme } from '@/lib/theme';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Card, RowGroup } from '../ui/Card';
import { SectionHeader } from '../ui/Headers';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { whyShorter } from './LeftOut';
import { sectionLooks } from './looks';
import { useAnalysisText, useSectionHelp } from './text';

export function ReportPreview({ stock }: { stock: Stock | null }) {
  const t = useAnalysisText();
  const help = useSectionHelp();
  const language = useLanguage();
  const shorter = whyShorter(stock);
  return (
    <>
      <Card gap={4} style={{ backgroundColor: useTheme().tint('primary') }}>
        <Text variant="title">{stock ? stockName(stock, language) : t('yourPortfolio')}</Text>
        <Text>{t(stock ? 'stockPitch' : 'portfolioPitch')}</Text>
      </Card>
      {shorter && <Banner tone="neutral" icon="information-circle-outline" message={t(shorter)} />}
      <SectionHeader title={t('contents')} />
      <RowGroup>
        <ListRow leading={<Badge icon="reader-outline" />} title={t('summary')} subtitle={t('summaryHelp')} />
        {plannedSections(stock).map((name) => (
          <ListRow
            key={name}
            leading={<Badge {...sectionLooks[name]} />}
            title={sectionWords[name][language]}
            subtitle={help(name)}
          />
        ))}
      </RowGroup>
    </>
  );
}
