import type { FactSheet } from '@wontak/contracts/facts';
import type { Stock } from '@wontak/contracts/market';
import type { Outline } from '@wontak/contracts/reports';
import { plannedSections, sectionWords } from '@wontak/rules/reports';
import { useLanguage } from '@/lib/text/i18n';
import { GapList } from '../conversation/GapList';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useAnalysisText } from './text';
import { useGroupName } from './use-group-name';

/** The phrase for a kind of listing that never gets a whole report. */
export function whyShorter(stock: Stock | null) {
  if (stock?.kind === 'preferred') return 'shorterPreferred';
  return plannedSections(stock).includes('performance') ? 'shorterFund' : undefined;
}

export function LeftOut({ sheet: { stock, gaps }, outline }: { sheet: FactSheet; outline: Outline }) {
  const t = useAnalysisText();
  const language = useLanguage();
  const groupName = useGroupName();
  const shorter = whyShorter(stock);
  const lacking = plannedSections(stock)
    .filter((planned) => !outline.sections.some(({ name }) => name === planned))
    .map((name) => sectionWords[name][language]);
  const unpriced = outline.kind === 'portfolio' && outline.unpriced;
  const lines = [
    shorter && t(shorter),
    lacking.length > 0 && t('sectionsLacking', { sections: lacking.join(', ') }),
    unpriced && t('unpriced', { stocks: groupName(unpriced.first, unpriced.stockCount) }),
  ].filter(Boolean);
  if (!lines.length && !gaps.length) return null;
  return (
    <Card gap={8} testID="left-out">
      <Text role="heading" variant="small" weight="semibold" color="muted">
        {t('leftOut')}
      </Text>
      {lines.length > 0 && <Text variant="small">{lines.join('\n')}</Text>}
      {gaps.length > 0 && <GapList gaps={gaps} />}
    </Card>
  );
}
