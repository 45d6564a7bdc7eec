import type { Mission } from '@wontak/contracts/garden';
import { useState } from 'react';
import { lightHaptic } from '@/lib/platform/haptics';
import { claimPoints } from '@/lib/queries/garden';
import { useAppDispatch, useOnline } from '@/lib/store/hooks';
import { useFailureMessage } from '@/lib/text/common-text';
import { Button, type ButtonProps } from '../ui/Button';
import { Pill } from '../ui/Pill';
import { showToast } from '../ui/Toasts';
import { formatPoints, useGardenText } from './text';

/** Claims a mission's points or checks in, and says so once the mission is done for the day. */
export function ClaimButton({ mission, kind }: { mission: Mission } & Pick<ButtonProps, 'kind'>) {
  const t = useGardenText();
  const dispatch = useAppDispatch();
  const failureMessage = useFailureMessage();
  const online = useOnline();
  const [busy, setBusy] = useState(false);
  const { id, count, dailyTarget, claimable, reward } = mission;
  const points = formatPoints(claimable || reward);

  async function claim() {
    setBusy(true);
    lightHaptic();
    showToast(await dispatch(claimPoints(id)).then(() => t('claimed', { points }), failureMessage));
    setBusy(false);
  }

  if (count === dailyTarget && !claimable) return <Pill tone="positive" icon="checkmark" label={t('done')} />;
  const label = id === 'checkin' ? t('checkIn') : t('claim', { points });
  return <Button compact kind={kind} label={label} busy={busy} disabled={!online} onPress={claim} />;
}
