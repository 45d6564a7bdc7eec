import type { Holding } from '@wontak/contracts/portfolio';
import { formatAmount } from '@wontak/rules/format-amount';
import { stockName } from '@wontak/rules/stock-name';
import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { removeHolding } from '@/lib/queries/portfolio';
import { useAppDispatch, useOnline } from '@/lib/store/hooks';
import { useCommonText, useFailureMessage } from '@/lib/text/common-text';
import { useLanguage } from '@/lib/text/i18n';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { MenuRows } from '../ui/MenuSheet';
import { Pill } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/Toasts';
import { LotValue } from './LotValue';
import { NoteSheet } from './NoteSheet';
import { usePortfolioText } from './text';

/** What a tap on a row opens: its figures and its menu, and the sheets that the menu leads to. */
export function HoldingActions({ holding, onDone }: { holding: Holding; onDone(): void }) {
  const t = usePortfolioText();
  const common = useCommonText();
  const online = useOnline();
  const name = stockName(holding, useLanguage());
  const [step, setStep] = useState<'menu' | 'note' | 'delete'>('menu');

  function open(href: Href) {
    onDone();
    router.navigate(href);
  }

  if (step === 'note') return <NoteSheet holding={holding} onClose={onDone} />;
  if (step === 'delete') return <DeleteSheet holding={holding} onClose={onDone} />;
  return (
    <Sheet open title={name} accessory={<Pill label={holding.symbol} />} onClose={onDone}>
      <LotValue stock={holding} lot={holding} currency={holding.currency} />
      <MenuRows
        items={[
          {
            icon: 'chatbubbles-outline',
            label: t('debate'),
            detail: online ? undefined : common('offline'),
            disabled: !online,
            onPress: () => open(`/prechat/${holding.symbol}`),
          },
          {
            icon: 'stats-chart-outline',
            label: t('stockDetails'),
            onPress: () => open(`/stock/${holding.symbol}`),
          },
          {
            icon: 'document-text-outline',
            label: t(holding.note ? 'editNote' : 'writeNote'),
            onPress: () => setStep('note'),
          },
          { icon: 'create-outline', label: t('editHolding'), onPress: () => open(`/holding/${holding.id}`) },
          {
            icon: 'trash-outline',
            label: common('delete'),
            destructive: true,
            onPress: () => setStep('delete'),
          },
        ]}
      />
    </Sheet>
  );
}

function DeleteSheet({ holding, onClose }: { holding: Holding; onClose(): void }) {
  const t = usePortfolioText();
  const common = useCommonText();
  const failureMessage = useFailureMessage();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const message = t('deleteMessage', {
    name: stockName(holding, language),
    shares: formatAmount(holding.quantity, 'shares', language),
  });

  // The row goes at once and takes this sheet with it, so a toast tells the outcome.
  function remove() {
    void dispatch(removeHolding({ id: holding.id }))
      .then(() => common('deleted'), failureMessage)
      .then(showToast);
  }

  return (
    <ConfirmSheet
      open
      destructive
      title={t('deleteTitle')}
      message={holding.source === 'broker' ? `${message} ${t('nextSyncWins')}` : message}
      confirmLabel={common('delete')}
      onConfirm={remove}
      onClose={onClose}
    />
  );
}
