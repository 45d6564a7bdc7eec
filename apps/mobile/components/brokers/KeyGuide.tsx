import type { BrokerId } from '@wontak/contracts/brokers';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { pageStyles } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ServerAddresses } from './ServerAddresses';
import { useKeyText } from './text';

export function KeyGuide({ broker }: { broker: BrokerId }) {
  const t = useKeyText();
  return (
    <Card>
      {(['1', '2'] as const).map((step) => (
        <Row key={step} align="flex-start" gap={12}>
          <Badge initialOf={step} tone="primary" size={26} />
          <Text style={pageStyles.fill}>{t(`${broker}${step}`)}</Text>
        </Row>
      ))}
      {broker === 'toss' ? (
        <ServerAddresses />
      ) : (
        <Banner tone="neutral" icon="chatbubble-outline" message={t('kakaoNotice')} />
      )}
    </Card>
  );
}
