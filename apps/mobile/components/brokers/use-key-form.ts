import type { BrokerKey } from '@wontak/contracts/brokers';
import { readKeyField, type KeyField } from '@wontak/rules/broker-key';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { failureOf } from '@/lib/backend/failure';
import { useFailureMessage } from '@/lib/text/common-text';
import { useLanguage } from '@/lib/text/i18n';

interface Attempt {
  busy?: boolean;
  keptLinkId?: string;
  byField?: Partial<Record<KeyField, string>>;
  /** One that is no field's fault. */
  problem?: string;
  isBlocked?: boolean;
  existingLinkId?: string | number;
}

export type SendKey = (key: BrokerKey) => Promise<{ credentialRef: string }>;

/** The key lives in this state alone, and goes with its screen. */
export function useKeyForm(fields: KeyField[], send: SendKey, focus: (field: KeyField) => void) {
  const language = useLanguage();
  const failureMessage = useFailureMessage();
  const [typed, setTyped] = useState<BrokerKey>({ appKey: '', appSecret: '' });
  const [attempt, setAttempt] = useState<Attempt>({});

  function blame(problemOf: (field: KeyField) => string | undefined) {
    const first = fields.find(problemOf);
    if (!first) return false;
    setAttempt({ byField: Object.fromEntries(fields.map((field) => [field, problemOf(field)])) });
    focus(first);
    return true;
  }

  function typingProblem(field: KeyField) {
    const read = readKeyField(field, typed[field]);
    return 'problem' in read ? read.problem[language] : undefined;
  }

  async function submit() {
    if (attempt.busy || blame(typingProblem)) return;
    Keyboard.dismiss();
    setAttempt({ busy: true });
    try {
      setAttempt({ busy: true, keptLinkId: (await send(typed)).credentialRef });
    } catch (error) {
      const problem = failureMessage(error);
      const { code, values } = failureOf(error);
      if (!blame((field) => (field === values?.field ? problem : undefined)))
        setAttempt({ problem, isBlocked: code === 'blocked_address', existingLinkId: values?.linkId });
    }
  }

  function change(field: KeyField, text: string) {
    setTyped((earlier) => ({ ...earlier, [field]: text }));
    setAttempt(({ busy, byField }) => ({ busy, byField: { ...byField, [field]: undefined } }));
  }

  return { ...attempt, typed, change, submit };
}
