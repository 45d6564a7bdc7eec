import type { User } from '@wontak/contracts/account';
import type { Allowance } from '@wontak/contracts/membership';
import { allowanceOf } from '@wontak/rules/allowance';
import { formatDay } from '@wontak/rules/format-date';
import { nextSeoulDayStart, seoulDay } from '@wontak/rules/seoul';
import { router, usePathname } from 'expo-router';
import { meQuery } from '@/lib/queries/account';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { paywallClosed, type PaywallCause } from '@/lib/store/paywall';
import { useCommonText } from '@/lib/text/common-text';
import { useLanguage } from '@/lib/text/i18n';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Pill } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useMembershipText } from './text';
import { TierTable } from './TierTable';

export function PaywallSheet() {
  const cause = useAppSelector((state) => state.paywall);
  return cause && <OpenPaywall {...cause} />;
}

function OpenPaywall({ allowance, symbol }: PaywallCause) {
  const t = useMembershipText();
  const common = useCommonText();
  const dispatch = useAppDispatch();
  // The server may have refused on a count that this device has not seen yet.
  const { data: user } = meQuery.useQuery({}, { refetchOnMountOrArgChange: true });
  const standing = user && allowanceOf(user, allowance);
  const questionsLeft = user && allowance === 'debates' ? allowanceOf(user, 'prechat').left : 0;
  const inPrechat = usePathname().startsWith('/prechat/');
  const close = () => dispatch(paywallClosed());

  function askModerator() {
    close();
    if (!inPrechat) router.navigate(symbol ? `/prechat/${symbol}` : '/pick');
  }

  return (
    <Sheet
      open
      title={t(standing?.limit === 0 ? 'needsPaidTier' : `${allowance}Spent`)}
      accessory={!!standing?.limit && <Pill tone="caution" label={`${standing.used}/${standing.limit}`} />}
      onClose={close}
    >
      {user && <Renewal user={user} allowance={allowance} />}
      <TierTable current={user?.tier} />
      {questionsLeft > 0 && questionsLeft < Infinity && (
        <Text variant="small" color="muted" align="center">
          {t('questionsLeft', { n: questionsLeft })}
        </Text>
      )}
      {questionsLeft > 0 && <Button icon="mic-outline" label={t('askModerator')} onPress={askModerator} />}
      <Button kind="outline" label={common('close')} onPress={close} />
    </Sheet>
  );
}

function Renewal({ user, allowance }: { user: User; allowance: Allowance }) {
  const t = useMembershipText();
  const language = useLanguage();
  const { limit } = allowanceOf(user, allowance);
  if (limit === 0 || limit === Infinity) return null;
  const renewsAt = allowance === 'prechat' ? nextSeoulDayStart(new Date()) : new Date(user.usageRenewsAt);
  const day = formatDay(seoulDay(renewsAt), language);
  return <Banner tone="primary" icon="calendar-outline" message={t('refills', { day, n: limit })} />;
}
