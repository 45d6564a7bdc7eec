import type { ReactNode } from 'react';
import { radius, type Tone } from '@/constants/theme';
import { themedStyles } from '@/lib/theme';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import type { IconName } from '../ui/Icon';
import { pageStyles } from '../ui/Screen';
import { Text } from '../ui/Text';

interface OfferCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  help: string;
  problem?: string;
  answers: ReactNode;
  /** What would change. */
  children: ReactNode;
}

export function OfferCard({ icon, tone, title, help, problem, answers, children }: OfferCardProps) {
  return (
    <Card>
      <Row gap={12}>
        <Badge icon={icon} tone={tone} />
        <Text role="heading" weight="semibold" color="heading" style={pageStyles.fill}>
          {title}
        </Text>
      </Row>
      <Text variant="small" color="muted">
        {help}
      </Text>
      <Column style={useStyles().changes}>{children}</Column>
      {!!problem && <Banner tone="danger" message={problem} />}
      <Row align="stretch">{answers}</Row>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  changes: { paddingHorizontal: 12, borderRadius: radius.field, backgroundColor: colors.page },
}));
