import { BrokerId, type BrokerLink } from '@wontak/contracts/brokers';
import { brokerNames } from '@wontak/rules/brokers';
import { router } from 'expo-router';
import { brokerLinksQuery } from '@/lib/queries/brokers';
import { useOnline } from '@/lib/store/hooks';
import { useCommonText } from '@/lib/text/common-text';
import { useLanguage } from '@/lib/text/i18n';
import { joinPhrases } from '@/lib/text/phrases';
import { useTimeLabel } from '@/lib/text/time-labels';
import { RowGroup } from '../ui/Card';
import { SectionHeader, StackHeader } from '../ui/Headers';
import { ListRow } from '../ui/ListRow';
import { Loadable } from '../ui/Loadable';
import { OfflineNotice } from '../ui/OfflineNotice';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { BrokerBadge } from './BrokerBadge';
import { Safeguards } from './Safeguards';
import { useBrokersText } from './text';

export function BrokersScreen() {
  const t = useBrokersText();
  const query = brokerLinksQuery.useQuery({});
  return (
    <Screen>
      <StackHeader title={t('title')} backTo="/portfolio" />
      <ScreenScroll onRefresh={query.refetch}>
        <Loadable query={query} skeleton={<SkeletonRows rows={2} />}>
          {(links) => (
            <>
              <OfflineNotice />
              {links.length > 0 && (
                <>
                  <SectionHeader title={t('linkedAccounts')} />
                  <RowGroup>
                    {links.map((link) => (
                      <LinkRow key={link.id} link={link} />
                    ))}
                  </RowGroup>
                </>
              )}
              <SectionHeader title={t(links.length ? 'linkAnother' : 'choose')} />
              <BrokerChoice />
              <Safeguards />
            </>
          )}
        </Loadable>
      </ScreenScroll>
    </Screen>
  );
}

function LinkRow({ link }: { link: BrokerLink }) {
  const t = useBrokersText();
  const { when } = useTimeLabel();
  const failed = link.status === 'error';
  return (
    <ListRow
      leading={<BrokerBadge broker={link.broker} />}
      title={brokerNames[link.broker][useLanguage()]}
      subtitle={
        <>
          {`••••${link.accountEnding} · `}
          <Text variant="small" weight={failed ? 'semibold' : 'regular'} color={failed ? 'danger' : 'muted'}>
            {joinPhrases(
              failed ? t('error') : t('syncedAt', { time: when(link.lastSyncAt, { brief: true }) }),
            )}
          </Text>
        </>
      }
      onPress={() => router.navigate(`/brokers/${link.id}`)}
    />
  );
}

function BrokerChoice() {
  const t = useBrokersText();
  const common = useCommonText();
  const language = useLanguage();
  const online = useOnline();
  return (
    <RowGroup>
      {BrokerId.options.map((broker) => (
        <ListRow
          key={broker}
          disabled={!online}
          leading={<BrokerBadge broker={broker} />}
          title={brokerNames[broker][language]}
          subtitle={online ? t(`${broker}Needs`) : common('offline')}
          onPress={() => router.navigate(`/brokers/link/${broker}`)}
        />
      ))}
    </RowGroup>
  );
}
