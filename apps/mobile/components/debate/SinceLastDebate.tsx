import type { FactSheet, Judgment } from '@wontak/contracts/facts';
import { judgmentWords } from '@wontak/rules/cast';
import { findFact, formatFact } from '@wontak/rules/facts';
import { formatDayOf } from '@wontak/rules/format-date';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { radius } from '@/constants/theme';
import { useLanguage } from '@/lib/text/i18n';
import { themedStyles } from '@/lib/theme';
import { Column } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { PriceChange } from '../ui/PriceChange';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useDebateText } from './text';

interface SinceLastDebateProps {
  previous: NonNullable<FactSheet['previous']>;
  judgment: Judgment;
  sheet: FactSheet;
}

function Cell({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column fill gap={2}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      {children}
    </Column>
  );
}

/** Then against now. A tap opens the earlier debate. */
export function SinceLastDebate({ previous, judgment, sheet }: SinceLastDebateProps) {
  const t = useDebateText();
  const language = useLanguage();
  const styles = useStyles();
  const [then, now, change] = ['previousPrice', 'price', 'changeSincePrevious'].map((id) =>
    findFact(sheet, id),
  );
  const word = (said: Judgment) => (
    <Text weight="bold" color={said}>
      {judgmentWords[said][language]}
    </Text>
  );
  return (
    <>
      <Touchable
        accessibilityHint={t('openLast')}
        onPress={() => router.push(`/debate/${previous.conversationId}`)}
        style={styles.cells}
      >
        <Cell label={formatDayOf(previous.at, language)}>{word(previous.judgment)}</Cell>
        <Cell label={t('thisTime')}>{word(judgment)}</Cell>
        {change && (
          <Cell label={t('priceMove')}>
            <PriceChange variant="body" weight="bold" decimals={1} percent={change.value} />
          </Cell>
        )}
        <Icon name="chevron-forward" size={16} color="muted" />
      </Touchable>
      <Text variant="caption" color="muted">
        {t(previous.judgment === judgment ? 'judgmentKept' : 'judgmentChanged')}
        {then && now && ` · ${formatFact(then, language)} → ${formatFact(now, language)}`}
      </Text>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cells: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
}));
