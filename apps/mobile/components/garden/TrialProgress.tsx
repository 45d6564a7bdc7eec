import { formatMoment } from '@wontak/rules/format-date';
import { trial } from '@wontak/rules/garden';
import { useState } from 'react';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { meQuery } from '@/lib/queries/account';
import { useLanguage } from '@/lib/text/i18n';
import { Banner } from '../ui/Banner';
import { Row } from '../ui/Flex';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { formatPoints, trialProgress, useGardenText } from './text';
import { TrialQuestion } from './TrialQuestion';

export function TrialProgress({ points }: { points: number }) {
  const t = useGardenText();
  const language = useLanguage();
  const { data: user } = meQuery.useQuery({});
  const [asking, setAsking] = useState(false);
  const subscribed = user?.tierSource === 'subscription';
  const proUntil = !subscribed && user?.tierExpiresAt;
  const missing = trial.cost - points;
  const obstacle = subscribed
    ? t('subscribed')
    : missing > 0 && t(proUntil ? 'extensionShort' : 'trialShort', { points: formatPoints(missing) });
  return (
    <>
      {!!proUntil && (
        <Banner
          tone="technical"
          icon="sparkles-outline"
          message={t('proUntil', { time: formatMoment(proUntil, language) })}
        />
      )}
      <Row justify="space-between" wrap>
        <Text weight="semibold" color="heading">
          {t('trial')}
        </Text>
        <Text variant="small" color="muted" tabular>
          {trialProgress(points)}
        </Text>
      </Row>
      <ProgressBar label={t('trial')} share={points / trial.cost} tone="positive" />
      {obstacle ? (
        <Text variant="small" color="muted">
          {obstacle}
        </Text>
      ) : (
        <OnlineButton
          tone="positive"
          kind={proUntil ? 'tinted' : 'filled'}
          label={t(proUntil ? 'extendTrial' : 'startTrial')}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && <TrialQuestion points={points} onClose={() => setAsking(false)} />}
    </>
  );
}
