import { noteFits, type NotedLot } from '@wontak/rules/holding-draft';
import type { KnownStock } from '@wontak/rules/known-stocks';
import { stockName } from '@wontak/rules/stock-name';
import { useRef, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useCommonText } from '@/lib/text/common-text';
import { useLanguage } from '@/lib/text/i18n';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ScreenSection } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { LotFields, useLotInputs } from './LotFields';
import { LotValue } from './LotValue';
import { NoteField } from './NoteField';
import { useFormText, usePortfolioText } from './text';
import type { HoldingDraft } from './use-holding-draft';

interface HoldingFormProps {
  stock: KnownStock;
  /** Stands beside the stock's name. */
  stockAction?: ReactNode;
  draft: HoldingDraft;
  busy?: boolean;
  problem?: string;
  onSubmit(entered: NotedLot): void;
}

export function HoldingForm({ stock, stockAction, draft, busy, problem, onSubmit }: HoldingFormProps) {
  const t = useFormText();
  const portfolioText = usePortfolioText();
  const common = useCommonText();
  const name = stockName(stock, useLanguage());
  const inputs = useLotInputs(draft);
  const noteInput = useRef<TextInput>(null);

  function submit() {
    const lot = inputs.submit();
    if (!lot) return;
    if (!noteFits(draft.note)) return noteInput.current?.focus();
    Keyboard.dismiss();
    onSubmit({ ...lot, note: draft.note.trim() });
  }

  return (
    <>
      <ScreenScroll>
        <RowGroup>
          <ListRow
            ornament={<Badge initialOf={name} tone="primary" />}
            title={name}
            subtitle={`${stock.symbol} · ${t(stock.market)}`}
            trailing={stockAction}
          />
        </RowGroup>
        {draft.source === 'broker' && <Banner message={portfolioText('nextSyncWins')} />}
        <Card>
          <LotFields draft={draft} {...inputs} onSubmit={submit} />
        </Card>
        <LotValue stock={stock} lot={draft.lot} currency={draft.currency} />
        <Card>
          <NoteField ref={noteInput} value={draft.note} onChangeText={(note) => draft.change({ note })} />
        </Card>
      </ScreenScroll>
      <ScreenSection>
        {!!problem && <Banner tone="danger" message={problem} />}
        <Button label={common('save')} busy={busy} onPress={submit} />
      </ScreenSection>
    </>
  );
}
