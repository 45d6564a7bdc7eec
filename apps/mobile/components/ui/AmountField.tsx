import type { Language } from '@wontak/contracts/common';
import { readAmount, type AmountRule } from '@wontak/rules/amounts';
import { formatAmount, inMyriads, type AmountUnit } from '@wontak/rules/format-amount';
import { useState } from 'react';
import { useLanguage } from '@/lib/text/i18n';
import { TextField, type TextFieldProps } from './TextField';

interface AmountFieldProps extends Omit<TextFieldProps, 'label' | 'error'> {
  rule: AmountRule;
  value: string;
  /** Left out, it is the rule's. */
  label?: string;
  /** The form was sent, so a problem shows even in a field that was never touched. */
  submitted?: boolean;
}

function echo(decimal: string, unit: AmountUnit, language: Language) {
  const exact = formatAmount(decimal, unit, language);
  const isLongInWon = unit === 'KRW' && language === 'ko' && /^\d{5,}$/.test(decimal);
  return isLongInWon ? `${exact} · ${inMyriads(decimal)}원` : exact;
}

/** Takes a number as people type it, and says beneath how it was read or what is wrong with it. */
export function AmountField({ rule, label, submitted, hint, ...field }: AmountFieldProps) {
  const language = useLanguage();
  // "1," is only on its way to "1,000", so a problem waits until the field is left.
  const [leftWith, setLeftWith] = useState('');
  const read = readAmount(field.value, rule);
  const isTyped = field.value.trim() !== '';
  const isFinished = submitted || (isTyped && leftWith === field.value);
  return (
    <TextField
      label={label ?? rule.label[language]}
      inputMode={rule.decimals ? 'decimal' : 'numeric'}
      autoComplete="off"
      autoCorrect={false}
      maxLength={40}
      hint={'value' in read && isTyped ? echo(read.value, rule.unit, language) : hint}
      error={'problem' in read && isFinished ? read.problem[language] : undefined}
      onBlur={() => setLeftWith(field.value)}
      {...field}
    />
  );
}
