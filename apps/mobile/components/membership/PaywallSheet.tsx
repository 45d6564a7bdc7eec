import type { User } from '@wontak/contracts/account';
import type { Allowance } from '@wontak/contracts/membership';
import { allowanceOf } from '@wontak/rules/allowance';
import { formatDayOf } from '@wontak/rules/format-date';
import { nextSeoulDayStart } from '@wontak/rules/seoul';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { TrialQuestion } from '@/components/garden/TrialQuestion';
import { meQuery } from '@/lib/queries/account';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { paywallClosed, type PaywallCause } from '@/lib/store/paywall';
import { useCommonText } from '@/lib/text/common-text';
import { useLanguage } from '@/lib/text/i18n';
import { TrialOffer } from '../garden/TrialOffer';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Pill } from '../ui/Pill';
import { pageStyles } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Plans } from './Plans';
import { useMembershipText } from './text';

export function PaywallSheet() {
  const cause = useAppSelector((state) => state.paywall);
  return cause && <OpenPaywall {...cause} />;
}

/** Once a new tier has refilled what ran out, the paywall steps aside and the user carries on. */
function useCarryOn({ allowance, symbol }: PaywallCause, left?: number) {
  const dispatch = useAppDispatch();
  const wasSpent = useRef(false);
  useEffect(() => {
    if (left === 0) wasSpent.current = true;
    if (!left || !wasSpent.current) return;
    dispatch(paywallClosed());
    if (allowance === 'debates' && !symbol) router.navigate('/pick');
  }, [allowance, symbol, left, dispatch]);
}

function OpenPaywall({ allowance, symbol }: PaywallCause) {
  const t = useMembershipText();
  const common = useCommonText();
  const dispatch = useAppDispatch();
  // The server may have refused on a count that this device has not seen yet.
  const { data: user } = meQuery.useQuery({}, { refetchOnMountOrArgChange: true });
  const standing = user && allowanceOf(user, allowance);
  const canStillAsk = user && allowance === 'debates' && allowanceOf(user, 'prechat').left > 0;
  const inPrechat = usePathname().startsWith('/prechat/');
  const [askingTrial, setAskingTrial] = useState(false);
  const close = () => dispatch(paywallClosed());
  useCarryOn({ allowance, symbol }, standing?.left);

  function askModerator() {
    close();
    if (!inPrechat) router.navigate(symbol ? `/prechat/${symbol}` : '/pick');
  }

  if (askingTrial && user)
    return <TrialQuestion points={user.points} onClose={() => setAskingTrial(false)} />;

  return (
    <Sheet
      open
      title={t(standing?.limit === 0 ? 'needsPaidTier' : `${allowance}Spent`)}
      accessory={!!standing?.limit && <Pill tone="caution" label={`${standing.used}/${standing.limit}`} />}
      onClose={close}
    >
      {user && <Renewal user={user} allowance={allowance} />}
      {user?.tier !== 'premium' && (
        <>
          <Benefits />
          <Plans suggested={user?.tier === 'pro' ? 'premium' : 'pro'} />
        </>
      )}
      {user?.tier === 'free' && (
        <TrialOffer points={user.points} onTry={() => setAskingTrial(true)} onLeave={close} />
      )}
      <Row justify="space-evenly" gap={0} wrap>
        {canStillAsk && (
          <Button kind="plain" icon="mic-outline" label={t('askModerator')} onPress={askModerator} />
        )}
        <Button kind="plain" tone="neutral" label={common('close')} onPress={close} />
      </Row>
    </Sheet>
  );
}

function Renewal({ user, allowance }: { user: User; allowance: Allowance }) {
  const t = useMembershipText();
  const language = useLanguage();
  const { limit } = allowanceOf(user, allowance);
  if (limit === 0 || limit === Infinity) return null;
  const renewsAt = allowance === 'prechat' ? nextSeoulDayStart(new Date()) : user.usageRenewsAt;
  const day = formatDayOf(renewsAt, language);
  return <Banner tone="primary" icon="calendar-outline" message={t('refills', { day, n: limit })} />;
}

const benefits = [
  { phrase: 'debatesBenefit', icon: 'chatbubbles-outline', tone: 'technical' },
  { phrase: 'analysesBenefit', icon: 'analytics-outline', tone: 'fundamental' },
  { phrase: 'prechatBenefit', icon: 'infinite-outline', tone: 'moderator' },
] as const;

function Benefits() {
  const t = useMembershipText();
  return (
    <Column role="list" gap={8}>
      {benefits.map(({ phrase, icon, tone }) => (
        <Row key={phrase} role="listitem" gap={10}>
          <Badge icon={icon} tone={tone} size={30} />
          <Text style={pageStyles.fill}>{t(phrase)}</Text>
        </Row>
      ))}
    </Column>
  );
}
