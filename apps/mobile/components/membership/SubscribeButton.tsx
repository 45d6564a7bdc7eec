import type { User } from '@wontak/contracts/account';
import type { ProductId } from '@wontak/contracts/billing';
import { products } from '@wontak/rules/products';
import { useState } from 'react';
import { purchase, type StoreOutcome } from '@/lib/billing/purchases';
import { useAppDispatch } from '@/lib/store/hooks';
import { useFailureMessage } from '@/lib/text/common-text';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Flex';
import { OnlineButton } from '../ui/OnlineButton';
import { Text } from '../ui/Text';
import { showToast } from '../ui/Toasts';
import { tierNames, usePlansText } from './text';

interface Attempt {
  productId: ProductId;
  outcome: StoreOutcome | 'busy';
  refusal?: string;
}

export function SubscribeButton({ productId, user }: { productId: ProductId; user: User }) {
  const t = usePlansText();
  const dispatch = useAppDispatch();
  const failureMessage = useFailureMessage();
  const [attempt, setAttempt] = useState<Attempt>();
  if (attempt?.productId === user.productId) setAttempt(undefined);

  const { tier, period } = products[productId];
  const plan = t(`${period}Plan`, { tier: tierNames[tier] });
  const isCurrent = productId === user.productId;
  const hasProDays = user.tier !== 'free' && !user.productId;
  const outcome = attempt?.outcome;

  async function buy() {
    setAttempt({ productId, outcome: 'busy' });
    try {
      const outcome = await dispatch(purchase(productId));
      setAttempt({ productId, outcome });
      if (outcome === 'delivered') showToast(t(outcome, { plan }));
    } catch (error) {
      setAttempt({ productId, outcome: 'failed', refusal: failureMessage(error) });
    }
  }

  return (
    <Column gap={8} aria-live="polite">
      {outcome === 'failed' && <Banner tone="danger" message={attempt?.refusal ?? t(outcome)} />}
      {outcome === 'nothing' && <Banner tone="neutral" icon="close-circle-outline" message={t(outcome)} />}
      {outcome === 'undelivered' && <Banner tone="primary" icon="time-outline" message={t(outcome)} />}
      <OnlineButton
        label={t(isCurrent ? 'current' : user.productId ? 'change' : 'subscribe', { plan })}
        busy={outcome === 'busy'}
        disabled={isCurrent || outcome === 'undelivered'}
        onPress={buy}
      />
      <Text variant="caption" color="muted" align="center">
        {t(`${period}Terms`)}
        {hasProDays && `\n${t('daysKept')}`}
      </Text>
    </Column>
  );
}
