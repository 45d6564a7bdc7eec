import { replaceBrokerKey } from '@wontak/contracts/brokers';
import { goBack } from '@/lib/go-back';
import { readFromBroker } from '@/lib/queries/brokers';
import { useAppDispatch } from '@/lib/store/hooks';
import { StackHeader } from '../ui/Headers';
import { Screen } from '../ui/Screen';
import { showToast } from '../ui/Toasts';
import { KeyForm } from './KeyForm';
import { useBrokersText, useKeyText } from './text';
import { WithLink } from './WithLink';

export function ReplaceKeyScreen() {
  const t = useKeyText();
  const brokersText = useBrokersText();
  const dispatch = useAppDispatch();
  return (
    <Screen>
      <StackHeader
        title={brokersText('replaceKey')}
        subtitle={brokersText('replaceKeyHelp')}
        backTo="/brokers"
      />
      <WithLink>
        {({ id, broker }) => (
          <KeyForm
            broker={broker}
            fields={replaceBrokerKey.body.keyof().options}
            submitLabel={t('replace')}
            send={(body) => dispatch(readFromBroker(replaceBrokerKey, { params: { id }, body }))}
            onKept={() => {
              showToast(t('replaced'));
              goBack(`/brokers/${id}`);
            }}
          />
        )}
      </WithLink>
    </Screen>
  );
}
