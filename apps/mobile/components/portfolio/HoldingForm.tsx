import { noteFits, type NotedLot } from '@wontak/rules/holding-draft';
import type { KnownStock } from '@wontak/rules/known-stocks';
import { stockName } from '@wontak/rules/stock-name';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useCommonText } from '@/lib/text/common-text';
import { useLanguage } from '@/lib/text/i18n';
import { AmountField } from '../ui/AmountField';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { Row } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { ScreenSection } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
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
  const [submitted, setSubmitted] = useState(false);
  const quantityInput = useRef<TextInput>(null);
  const costInput = useRef<TextInput>(null);
  const noteInput = useRef<TextInput>(null);
  const { rules, lot, currency, change } = draft;

  function submit() {
    setSubmitted(true);
    if (!lot) return (draft.hasQuantity ? costInput : quantityInput).current?.focus();
    if (!noteFits(draft.note)) return noteInput.current?.focus();
    Keyboard.dismiss();
    onSubmit({ ...lot, note: draft.note.trim() });
  }

  return (
    <>
      <ScreenScroll>
        <RowGroup>
          <ListRow
            leading={<Badge initialOf={name} tone="primary" />}
            title={name}
            subtitle={`${stock.symbol} · ${t(stock.market)}`}
            trailing={stockAction}
          />
        </RowGroup>
        {draft.source === 'broker' && <Banner message={portfolioText('nextSyncWins')} />}
        <Card>
          <AmountField
            ref={quantityInput}
            autoFocus={!draft.quantity}
            rule={rules.quantity}
            placeholder="0"
            hint={t(rules.quantity.decimals ? 'fractionalShares' : 'wholeShares')}
            enterKeyHint="next"
            submitted={submitted}
            value={draft.quantity}
            onChangeText={(quantity) => change({ quantity })}
            onSubmitEditing={() => costInput.current?.focus()}
          />
          <AmountField
            ref={costInput}
            rule={rules.avgCost}
            placeholder="0"
            hint={t(`costIn${currency}`)}
            enterKeyHint="done"
            submitted={submitted}
            value={draft.avgCost}
            onChangeText={(avgCost) => change({ avgCost })}
            onSubmitEditing={submit}
          />
          {stock.market === 'US' && (
            <Row justify="space-between" wrap>
              <Text aria-hidden variant="small" weight="semibold" color="muted">
                {t('costIn')}
              </Text>
              <Segmented
                label={t('costIn')}
                options={(['USD', 'KRW'] as const).map((value) => ({ value, label: t(value) }))}
                value={currency}
                onChange={(chosen) => change({ currency: chosen })}
              />
            </Row>
          )}
        </Card>
        <LotValue stock={stock} lot={lot} currency={currency} />
        <Card>
          <NoteField ref={noteInput} value={draft.note} onChangeText={(note) => change({ note })} />
        </Card>
      </ScreenScroll>
      <ScreenSection>
        {!!problem && <Banner tone="danger" message={problem} />}
        <Button label={common('save')} busy={busy} onPress={submit} />
      </ScreenSection>
    </>
  );
}
