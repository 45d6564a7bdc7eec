import type { ReactNode } from 'react';
import { radius, type Tone } from '@/constants/theme';
import { themedStyles } from '@/lib/theme';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface OfferCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  help: string;
  problem?: string;
  answers: ReactNode;
  testID?: string;
  /** What would change. */
  children: ReactNode;
}

/** Proposes a change to the portfolio. */
export function OfferCard({
  icon,
  tone,
  title,
  subtitle,
  help,
  problem,
  answers,
  testID,
  children,
}: OfferCardProps) {
  return (
    <Card testID={testID}>
      <Row gap={12}>
        <Badge icon={icon} tone={tone} />
        <Column fill>
          <Text role="heading" weight="semibold" color="heading">
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          )}
        </Column>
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
