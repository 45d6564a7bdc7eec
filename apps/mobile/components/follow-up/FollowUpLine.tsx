import type { ConversationSummary } from '@wontak/contracts/conversations';
import { standingOf } from '@wontak/rules/conditions';
import { Icon } from '../ui/Icon';
import { PriceChange } from '../ui/PriceChange';
import { Text } from '../ui/Text';
import { stateLooks } from './looks';
import { useFollowUpText } from './text';

/** Anything less prints as 0.0%. */
const SMALLEST_MOVE_PERCENT = 0.05;

/** Follows a debate's date in a row's subtitle. */
export function FollowUpLine({
  conditions,
  changeSince,
}: Pick<ConversationSummary, 'conditions' | 'changeSince'>) {
  const t = useFollowUpText();
  const standing = standingOf(conditions);
  const open = conditions.filter(({ state }) => state === 'watching').length;
  const hasMoved = changeSince !== null && Math.abs(changeSince) >= SMALLEST_MOVE_PERCENT;
  const { tone, icon } = stateLooks[standing];
  return (
    <>
      {hasMoved && (
        <>
          {` · ${t('since')}\u00a0`}
          <PriceChange decimals={1} percent={changeSince} />
        </>
      )}
      {hasMoved || standing !== 'watching' ? '\n' : ' · '}
      {standing === 'watching' ? (
        t('watching', { open })
      ) : (
        <Text variant="small" weight="semibold" color={tone}>
          <Icon name={icon} size={12} color={tone} /> {t(standing)}
        </Text>
      )}
    </>
  );
}
