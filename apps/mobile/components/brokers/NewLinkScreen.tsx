import { BrokerId, linkBroker } from '@wontak/contracts/brokers';
import { keyFields } from '@wontak/rules/broker-key';
import { brokerNames } from '@wontak/rules/brokers';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { readFromBroker } from '@/lib/queries/brokers';
import { useAppDispatch } from '@/lib/store/hooks';
import { useLanguage } from '@/lib/text/i18n';
import { StackHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';
import { showToast } from '../ui/Toasts';
import { KeyForm } from './KeyForm';
import { useBrokersText, useKeyText } from './text';

export function NewLinkScreen() {
  const t = useKeyText();
  const brokersText = useBrokersText();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const broker = BrokerId.safeParse(useLocalSearchParams().broker).data;
  if (!broker) return <Redirect href="/brokers" />;
  return (
    <Screen>
      <StackHeader
        title={brokersText('linkBroker')}
        subtitle={brokerNames[broker][language]}
        backTo="/brokers"
      />
      <KeyForm
        broker={broker}
        fields={keyFields[broker]}
        submitLabel={t('link')}
        send={(key) => dispatch(readFromBroker(linkBroker, { body: { broker, ...key } }))}
        onKept={(linkId) => {
          showToast(t('linked'));
          router.replace(`/brokers/${linkId}?synced=1`);
        }}
      />
    </Screen>
  );
}
