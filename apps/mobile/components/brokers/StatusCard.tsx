import { syncBroker, LinkFault, type BrokerLink } from '@wontak/contracts/brokers';
import { Market } from '@wontak/contracts/common';
import type { Holding } from '@wontak/contracts/portfolio';
import { brokerNames } from '@wontak/rules/brokers';
import { formatMoment } from '@wontak/rules/format-date';
import { router } from 'expo-router';
import { useState } from 'react';
import { failureOf } from '@/lib/backend/failure';
import { readFromBroker } from '@/lib/queries/brokers';
import { useAppDispatch } from '@/lib/store/hooks';
import { useFailureMessage } from '@/lib/text/common-text';
import { useLanguage } from '@/lib/text/i18n';
import { joinPhrases } from '@/lib/text/phrases';
import { FigureLine } from '../portfolio/FigureLine';
import { Banner } from '../ui/Banner';
import type { ButtonProps } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { OnlineButton } from '../ui/OnlineButton';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { showToast } from '../ui/Toasts';
import { BrokerBadge } from './BrokerBadge';
import { cashInWords } from './cash-in-words';
import { ServerAddresses } from './ServerAddresses';
import { useBrokersText } from './text';

const statusLooks = {
  active: { tone: 'positive', icon: 'checkmark' },
  error: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

const deadKeyFaults: (LinkFault | null)[] = [
  'wrong_key',
  'wrong_secret',
  'wrong_key_or_secret',
  'wrong_account',
];

interface StatusCardProps {
  link: BrokerLink;
  holdings?: Holding[];
  onSynced(): void;
}

export function StatusCard({ link, holdings, onSynced }: StatusCardProps) {
  const t = useBrokersText();
  const language = useLanguage();
  const needsNewKey = deadKeyFaults.includes(link.fault);
  const counts = Market.options.map((market) => {
    const n = holdings?.filter((row) => row.brokerLinkId === link.id && row.market === market).length;
    return !!n && t(market, { n });
  });

  return (
    <Card testID="broker-link" gap={14}>
      <Row gap={12}>
        <BrokerBadge broker={link.broker} size={44} />
        <Column fill>
          <Text role="heading" variant="headline">
            {brokerNames[link.broker][language]}
          </Text>
          <Text variant="small" color="muted">
            {t('account', { ending: link.accountEnding })}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Column gap={10}>
        <Row justify="space-between">
          <Text color="muted">{t('status')}</Text>
          <Pill label={t(link.status)} {...statusLooks[link.status]} />
        </Row>
        <FigureLine label={t('lastSync')}>{formatMoment(link.lastSyncAt, language)}</FigureLine>
        {holdings && <FigureLine label={t('holdings')}>{joinPhrases(...counts) || t('none')}</FigureLine>}
        <FigureLine label={t('cash')}>{cashInWords(link.cash, language)}</FigureLine>
      </Column>
      {link.domesticOnly && (
        <Banner tone="neutral" icon="information-circle-outline" message={t('domesticOnly')} />
      )}
      {!!link.lastError && <Banner tone="danger" message={`${link.lastError} ${t('rowsKept')}`} />}
      {link.fault === 'blocked_address' && <ServerAddresses />}
      <Column gap={8}>
        {needsNewKey && (
          <OnlineButton
            icon="key-outline"
            label={t('replaceKey')}
            onPress={() => router.navigate(`/brokers/key/${link.id}`)}
          />
        )}
        <SyncButton linkId={link.id} kind={needsNewKey ? 'outline' : 'filled'} onSynced={onSynced} />
      </Column>
    </Card>
  );
}

function SyncButton({
  linkId,
  kind,
  onSynced,
}: Pick<ButtonProps, 'kind'> & { linkId: string; onSynced(): void }) {
  const t = useBrokersText();
  const dispatch = useAppDispatch();
  const failureMessage = useFailureMessage();
  const [busy, setBusy] = useState(false);

  async function sync() {
    setBusy(true);
    try {
      await dispatch(readFromBroker(syncBroker, { body: { linkId } }));
      showToast(t('synced'));
      onSynced();
    } catch (error) {
      const isOnCard = LinkFault.safeParse(failureOf(error).code).success;
      showToast(isOnCard ? t('error') : failureMessage(error));
    }
    setBusy(false);
  }

  return <OnlineButton kind={kind} icon="sync-outline" label={t('syncNow')} busy={busy} onPress={sync} />;
}
