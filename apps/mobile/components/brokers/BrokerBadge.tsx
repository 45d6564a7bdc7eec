import type { BrokerId } from '@wontak/contracts/brokers';
import { brokerNames } from '@wontak/rules/brokers';
import { useLanguage } from '@/lib/text/i18n';
import { Badge } from '../ui/Badge';

const tones = { kis: 'fundamental', toss: 'primary' } as const;

export function BrokerBadge({ broker, size }: { broker: BrokerId; size?: number }) {
  return <Badge initialOf={brokerNames[broker][useLanguage()]} tone={tones[broker]} size={size} />;
}
