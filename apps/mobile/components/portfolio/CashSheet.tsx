import type { Cash } from '@wontak/contracts/portfolio';
import { amountRules, readAmount } from '@wontak/rules/amounts';
import { useState } from 'react';
import { editCash } from '@/lib/queries/portfolio';
import { AmountField } from '../ui/AmountField';
import { EditorSheet } from '../ui/EditorSheet';
import { useSave } from '../ui/use-save';
import { useFormText, usePortfolioText } from './text';

const currencies = ['krw', 'usd'] as const;
const toTyped = (balance: string) => (Number(balance) ? balance : '');

export function CashSheet({ cash, onClose }: { cash: Cash; onClose(): void }) {
  const t = usePortfolioText();
  const form = useFormText();
  const [initial] = useState({ krw: toTyped(cash.krw), usd: toTyped(cash.usd) });
  const [typed, setTyped] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const { save, ...saving } = useSave(onClose);

  function submit() {
    setSubmitted(true);
    const krw = readAmount(typed.krw, amountRules.krw);
    const usd = readAmount(typed.usd, amountRules.usd);
    if ('value' in krw && 'value' in usd) void save(editCash({ krw: krw.value, usd: usd.value }));
  }

  return (
    <EditorSheet
      title={t('cash')}
      unsaved={currencies.some((currency) => typed[currency] !== initial[currency])}
      onSave={submit}
      onClose={onClose}
      {...saving}
    >
      {currencies.map((currency) => (
        <AmountField
          key={currency}
          selectTextOnFocus
          rule={amountRules[currency]}
          placeholder="0"
          hint={form('blankIsZero')}
          submitted={submitted}
          value={typed[currency]}
          onChangeText={(text) => setTyped({ ...typed, [currency]: text })}
          onSubmitEditing={submit}
        />
      ))}
    </EditorSheet>
  );
}
