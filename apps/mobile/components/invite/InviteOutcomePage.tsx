import type { InviteOutcome } from '@wontak/contracts/invites';
import { CentredPage } from '../shell/CentredPage';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { useInviteText } from './text';

export function InviteOutcomePage({ outcome, onContinue }: { outcome: InviteOutcome; onContinue(): void }) {
  const t = useInviteText();
  const look =
    outcome === 'rewarded'
      ? ({ icon: 'gift-outline', tone: 'positive', title: t('rewarded') } as const)
      : ({ icon: 'information-circle-outline', tone: 'neutral', title: t('notRewarded') } as const);
  return (
    <CentredPage>
      <EmptyState {...look} message={t(`${outcome}Why`)}>
        <Button label={t('continue')} onPress={onContinue} />
      </EmptyState>
    </CentredPage>
  );
}
