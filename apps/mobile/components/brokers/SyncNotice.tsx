import { brokerNames } from '@wontak/rules/brokers';
import { router } from 'expo-router';
import { brokerLinksQuery } from '@/lib/queries/brokers';
import { useLanguage } from '@/lib/text/i18n';
import { useTimeLabel } from '@/lib/text/time-labels';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { useBrokersText } from './text';

/** Tells Portfolio of each link in error, or else how old the broker rows can be. */
export function SyncNotice() {
  const t = useBrokersText();
  const language = useLanguage();
  const { when } = useTimeLabel();
  const { data: links = [] } = brokerLinksQuery.useQuery({});
  const failed = links.filter(({ status }) => status === 'error');
  const [stalest] = [...links].sort((a, b) => a.lastSyncAt.localeCompare(b.lastSyncAt));
  if (!stalest) return null;

  if (failed.length)
    return failed.map(({ id, broker, lastSyncAt }) => (
      <Banner
        key={id}
        tone="danger"
        message={t('brokerFailed', { broker: brokerNames[broker][language], time: when(lastSyncAt) })}
        action={
          <Button
            compact
            kind="plain"
            tone="danger"
            label={t('check')}
            onPress={() => router.navigate(`/brokers/${id}`)}
          />
        }
      />
    ));

  const manage = () => router.navigate(links.length > 1 ? '/brokers' : `/brokers/${stalest.id}`);
  return (
    <Banner
      tone="neutral"
      icon="sync-outline"
      message={t('brokerSynced', { time: when(stalest.lastSyncAt, { brief: true }) })}
      action={<Button compact kind="plain" label={t('manage')} onPress={manage} />}
    />
  );
}
