import type { User } from '@wontak/contracts/account';
import { allowanceOf } from '@wontak/rules/allowance';
import { useWindowDimensions } from 'react-native';
import { meQuery } from '@/lib/queries/account';
import { AnalystTrio } from '../cast/PersonaAvatar';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { ProgressBar } from '../ui/ProgressBar';
import { pageStyles } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { NewDebateButton } from './NewDebateButton';
import { useHomeText } from './text';

export function NewDebateCard() {
  const t = useHomeText();
  const { data: user, isFetching } = meQuery.useQuery({});
  const narrow = useWindowDimensions().width < 370;
  return (
    <Card gap={14}>
      <Row gap={4}>
        <Text variant="title" style={pageStyles.fill}>
          {t('prompt')}
        </Text>
        <AnalystTrio size={narrow ? 28 : 44} />
      </Row>
      {user ? <DebateQuota user={user} /> : isFetching && <QuotaSkeleton />}
      <NewDebateButton />
    </Card>
  );
}

function DebateQuota({ user }: { user: User }) {
  const t = useHomeText();
  const { used, limit, left } = allowanceOf(user, 'debates');
  return (
    <Column gap={6}>
      <Row justify="space-between" wrap>
        <Text variant="small" color="muted">
          {t('thisMonth')}{' '}
          <Text variant="small" weight="bold" color="heading" tabular>
            {`${used}/${limit}`}
          </Text>
        </Text>
        <Text variant="small" color={left ? 'muted' : 'caution'}>
          {t('left', { n: left })}
        </Text>
      </Row>
      <ProgressBar label={t('thisMonth')} share={used / limit} tone={left ? 'primary' : 'caution'} />
    </Column>
  );
}

function QuotaSkeleton() {
  return (
    <Column gap={10}>
      <Skeleton width="40%" />
      <Skeleton height={6} />
    </Column>
  );
}
