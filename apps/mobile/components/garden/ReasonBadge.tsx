import type { PointEntry } from '@wontak/contracts/garden';
import { Badge } from '../ui/Badge';

const looks = {
  checkin: { icon: 'sunny-outline', tone: 'positive' },
  debate: { icon: 'chatbubbles-outline', tone: 'primary' },
  note: { icon: 'create-outline', tone: 'technical' },
  trial: { icon: 'sparkles-outline', tone: 'caution' },
  bonus: { icon: 'gift-outline', tone: 'risk' },
} as const;

export function ReasonBadge({ reason }: Pick<PointEntry, 'reason'>) {
  return <Badge {...looks[reason]} />;
}
