import type { User } from '@wontak/contracts/account';
import type { Allowance } from '@wontak/contracts/membership';
import { allowanceOf } from '@wontak/rules/allowance';
import { formatDay } from '@wontak/rules/format-date';
import { seoulDay } from '@wontak/rules/seoul';
import { StyleSheet } from 'react-native';
import { useLanguage } from '@/lib/text/i18n';
import { useToday } from '@/lib/use-today';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Pill } from '../ui/Pill';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { tierNames, useMembershipText } from './text';

/** The user's tier, where it comes from, and how much of it is used. */
export function TierCard({ user }: { user: User }) {
  const t = useMembershipText();
  const language = useLanguage();
  const thisYear = useToday().slice(0, 4);
  const end = seoulDay(new Date(user.tierExpiresAt ?? user.usageRenewsAt));
  const day = formatDay(end, language, { withYear: !end.startsWith(thisYear) });
  return (
    <Card testID="tier-card">
      <Row justify="space-between" wrap>
        <Row>
          <Text variant="title">{tierNames[user.tier]}</Text>
          {user.tierSource !== 'none' && <Pill tone="technical" label={t(user.tierSource)} />}
        </Row>
        <Text variant="small" color="muted">
          {t(user.tierExpiresAt ? 'until' : 'renews', { day })}
        </Text>
      </Row>
      <Row gap={14} wrap>
        <UsageMeter user={user} allowance="debates" label={t('debates')} />
        {user.tier === 'free' ? (
          <UsageMeter user={user} allowance="prechat" label={t('questionsToday')} />
        ) : (
          <UsageMeter user={user} allowance="analyses" label={t('analyses')} />
        )}
      </Row>
    </Card>
  );
}

function UsageMeter({ user, allowance, label }: { user: User; allowance: Allowance; label: string }) {
  const { used, limit, left } = allowanceOf(user, allowance);
  return (
    <Column gap={6} style={styles.meter}>
      <Row justify="space-between" wrap>
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Text variant="small" weight="semibold" tabular>
          {`${used}/${limit}`}
        </Text>
      </Row>
      <ProgressBar label={label} share={used / limit} tone={left ? 'primary' : 'caution'} />
    </Column>
  );
}

const styles = StyleSheet.create({ meter: { flexGrow: 1, flexBasis: 134 } });
