import type { FailureCode } from '@wontak/contracts/conversations';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/lib/theme';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { useConversationText, useFailureReason } from './text';

function Statement({ mark, title, message }: { mark: ReactNode; title: string; message: string }) {
  return (
    <Row gap={12}>
      {mark}
      <Column fill>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </Column>
    </Row>
  );
}

/** `children` is the way to try again. */
export function FailureCard({
  title,
  failure,
  children,
}: {
  title: string;
  failure: FailureCode;
  children: ReactNode;
}) {
  const t = useConversationText();
  const reason = useFailureReason();
  return (
    <Card testID="failure-card">
      <Statement
        mark={<Badge icon="alert" tone="caution" size={44} />}
        title={title}
        message={reason(failure)}
      />
      <Banner tone="positive" icon="checkmark-circle-outline" message={t('noQuotaUsed')} />
      {children}
    </Card>
  );
}

export function CheckingCard() {
  const t = useConversationText();
  const spinner = <ActivityIndicator aria-hidden size="large" color={useTheme().colors.primary} />;
  return (
    <Card>
      <Statement mark={spinner} title={t('checkingTitle')} message={t('checkingMessage')} />
    </Card>
  );
}
