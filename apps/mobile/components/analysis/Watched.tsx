import type { PortfolioOutline } from '@wontak/contracts/reports';
import { judgmentWords } from '@wontak/rules/cast';
import { conditionInWords, standingOf } from '@wontak/rules/conditions';
import { formatPercent } from '@wontak/rules/format-number';
import { stockName } from '@wontak/rules/stock-name';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { radius } from '@/constants/theme';
import { useLanguage } from '@/lib/text/i18n';
import { unbroken } from '@/lib/text/phrases';
import { themedStyles } from '@/lib/theme';
import { useDebateText } from '../debate/text';
import { RowGroup } from '../ui/Card';
import { Column } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useAnalysisText } from './text';

function Group({ title, rows }: { title: string; rows: ReactNode[] }) {
  const styles = useStyles();
  if (!rows.length) return null;
  return (
    <Column gap={6}>
      <Text role="heading" variant="small" weight="semibold" color="muted">
        {title}
      </Text>
      <RowGroup style={styles.group}>{rows}</RowGroup>
    </Column>
  );
}

/** The conditions and notes that the factors draw on, as they stood on the day. */
export function Watched({ outline: { judgments, notes } }: { outline: PortfolioOutline }) {
  const t = useAnalysisText();
  const debateText = useDebateText();
  const language = useLanguage();
  return (
    <>
      <Group
        title={t('conditions')}
        rows={judgments.map(({ stock, judgment, conditions, conversationId }) => {
          const lines = conditions.map(({ state, assetImpact, ...condition }) => {
            const impact =
              assetImpact !== null &&
              t('assetImpact', { percent: formatPercent(assetImpact, { signed: true }) });
            const aside = state === 'met' ? debateText('met') : impact;
            return `• ${conditionInWords(condition, language)}` + (aside ? ` (${unbroken(aside)})` : '');
          });
          return (
            <ListRow
              key={stock.symbol}
              titleColor={standingOf(conditions) === 'met' ? 'caution' : 'heading'}
              title={`${stockName(stock, language)} · ${judgmentWords[judgment][language]}`}
              subtitle={lines.join('\n')}
              onPress={() => router.navigate(`/debate/${conversationId}`)}
            />
          );
        })}
      />
      <Group
        title={t('notes')}
        rows={notes.map(({ stock, text }) => (
          <ListRow
            key={stock.symbol}
            title={stockName(stock, language)}
            subtitle={text}
            onPress={() => router.navigate(`/prechat/${stock.symbol}`)}
          />
        ))}
      />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: { paddingHorizontal: 12, borderWidth: 0, borderRadius: radius.field, backgroundColor: colors.page },
}));
