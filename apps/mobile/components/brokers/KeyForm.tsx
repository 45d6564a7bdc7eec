import type { BrokerId } from '@wontak/contracts/brokers';
import type { KeyField } from '@wontak/rules/broker-key';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { View, type LayoutChangeEvent, type ScrollView, type TextInput } from 'react-native';
import { space } from '@/constants/theme';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DiscardGuard } from '../ui/DiscardGuard';
import { SectionHeader } from '../ui/Headers';
import { OnlineButton } from '../ui/OnlineButton';
import { ScreenSection } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { KeyGuide } from './KeyGuide';
import { KeyInput } from './KeyInput';
import { Safeguards } from './Safeguards';
import { useKeyText } from './text';
import { useKeyForm, type SendKey } from './use-key-form';

interface KeyFormProps {
  broker: BrokerId;
  fields: KeyField[];
  submitLabel: string;
  send: SendKey;
  onKept(linkId: string): void;
}

export function KeyForm({ broker, fields, submitLabel, send, onKept }: KeyFormProps) {
  const t = useKeyText();
  const inputs = useRef<Partial<Record<KeyField, TextInput | null>>>({});
  const page = useRef<ScrollView>(null);
  const tops = useRef({ card: 0, appKey: 0, appSecret: 0, accountNumber: 0 });

  function noteTop(part: KeyField | 'card', { nativeEvent }: LayoutChangeEvent) {
    tops.current[part] = nativeEvent.layout.y;
  }

  // Focus alone shows the field, but can leave its message under the button or the keyboard.
  function focus(field: KeyField) {
    inputs.current[field]?.focus();
    page.current?.scrollTo({ y: tops.current.card + tops.current[field] - space.betweenCards });
  }

  const { typed, busy, keptLinkId, byField, problem, isBlocked, existingLinkId, change, submit } = useKeyForm(
    fields,
    send,
    focus,
  );

  // In an effect, by when the DiscardGuard is down.
  const leave = useEffectEvent(onKept);
  useEffect(() => {
    if (keptLinkId) leave(keptLinkId);
  }, [keptLinkId]);

  // The address to allow is in the guide.
  useEffect(() => {
    if (isBlocked) page.current?.scrollTo({ y: 0 });
  }, [isBlocked]);

  const openExisting = existingLinkId && (
    <Button
      compact
      kind="plain"
      tone="danger"
      label={t('openLink')}
      onPress={() => router.navigate(`/brokers/${existingLinkId}`)}
    />
  );
  return (
    <>
      <ScreenScroll ref={page}>
        <SectionHeader title={t('getKey')} />
        <KeyGuide broker={broker} />
        <SectionHeader title={t('enterKey')} />
        <Card onLayout={(event) => noteTop('card', event)}>
          {fields.map((field, index) => {
            const next = fields[index + 1];
            return (
              <View key={field} onLayout={(event) => noteTop(field, event)}>
                <KeyInput
                  ref={(input) => void (inputs.current[field] = input)}
                  broker={broker}
                  field={field}
                  value={typed[field] ?? ''}
                  error={byField?.[field]}
                  enterKeyHint={next ? 'next' : 'done'}
                  onChangeText={(text) => change(field, text)}
                  onSubmitEditing={next ? () => focus(next) : submit}
                />
              </View>
            );
          })}
        </Card>
        <Safeguards />
      </ScreenScroll>
      <ScreenSection>
        {!!problem && <Banner tone="danger" message={problem} action={openExisting} />}
        <OnlineButton label={busy ? t('checking') : submitLabel} busy={busy} onPress={submit} />
      </ScreenSection>
      <DiscardGuard unsaved={!keptLinkId && fields.some((field) => typed[field])} />
    </>
  );
}
