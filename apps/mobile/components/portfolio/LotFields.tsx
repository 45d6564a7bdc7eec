import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { AmountField } from '../ui/AmountField';
import { Row } from '../ui/Flex';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { useFormText } from './text';
import type { HoldingDraft } from './use-holding-draft';

export function useLotInputs({ lot, hasQuantity }: HoldingDraft) {
  const [submitted, setSubmitted] = useState(false);
  const quantityInput = useRef<TextInput>(null);
  const costInput = useRef<TextInput>(null);

  /** Gives the lot, or moves to the field that is wrong. */
  function submit() {
    setSubmitted(true);
    if (!lot) (hasQuantity ? costInput : quantityInput).current?.focus();
    return lot;
  }

  return { submitted, quantityInput, costInput, submit };
}

interface LotFieldsProps extends Omit<ReturnType<typeof useLotInputs>, 'submit'> {
  draft: HoldingDraft;
  onSubmit(): void;
}

export function LotFields({ draft, submitted, quantityInput, costInput, onSubmit }: LotFieldsProps) {
  const t = useFormText();
  const { rules, currency, change } = draft;
  return (
    <>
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
        onSubmitEditing={onSubmit}
      />
      {draft.market === 'US' && (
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
    </>
  );
}
