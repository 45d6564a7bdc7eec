import type { ProductId } from '@wontak/contracts/billing';
import { formatMoney } from '@wontak/rules/format-number';
import { products } from '@wontak/rules/products';
import { createRef, useEffect, useImperativeHandle, useState } from 'react';
import { Alert, Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { tierNames, usePlansText } from '@/components/membership/text';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { defineText } from '@/lib/text/define-text';
import { useLanguage } from '@/lib/text/i18n';

const endings = ['succeed', 'fail', 'cancel'] as const;
type Ending = (typeof endings)[number];

interface Question {
  productId: ProductId;
  answer(ending: Ending): void;
}

const useText = defineText('sampleStore', {
  title: { ko: '테스트 스토어', en: 'Test store' },
  free: { ko: '실제로 결제되지 않아요. 결과를 골라 주세요.', en: 'No money moves. Choose how this ends.' },
  succeed: { ko: '결제 성공', en: 'Succeed' },
  fail: { ko: '결제 실패', en: 'Fail' },
  cancel: { ko: '취소', en: 'Cancel' },
});

const sheet = createRef<{ show(question?: Question): void }>();

export const askHowPurchaseEnds = (productId: ProductId) =>
  new Promise<Ending>((answer) => sheet.current?.show({ productId, answer })).finally(() =>
    sheet.current?.show(),
  );

// The router provides the insets, and this sheet stands outside it.
const insets = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 };

/** Stands where a store's payment sheet would. */
export function StoreSheet() {
  const [question, show] = useState<Question>();
  useImperativeHandle(sheet, () => ({ show }), []);
  return (
    <SafeAreaInsetsContext value={insets}>{question && <OpenQuestion {...question} />}</SafeAreaInsetsContext>
  );
}

// iOS shows no second modal beside an open one, such as the paywall. An alert does go on top.
const asksByAlert = Platform.OS === 'ios';

function OpenQuestion({ productId, answer }: Question) {
  const t = useText();
  const plans = usePlansText();
  const { tier, period, listPrice } = products[productId];
  const offer = `${plans(`${period}Plan`, { tier: tierNames[tier] })} · ${formatMoney(listPrice, 'KRW', useLanguage())}`;

  useEffect(() => {
    if (!asksByAlert) return;
    const buttons = endings.map((ending) => ({ text: t(ending), onPress: () => answer(ending) }));
    Alert.alert(t('title'), `${offer}\n${t('free')}`, buttons);
  }, [t, offer, answer]);

  return (
    <Sheet open={!asksByAlert} title={t('title')} onClose={() => answer('cancel')}>
      <ListRow leading={<Badge icon="flask-outline" tone="caution" />} title={offer} subtitle={t('free')} />
      <Button label={t('succeed')} onPress={() => answer('succeed')} />
      <Button kind="outline" tone="danger" label={t('fail')} onPress={() => answer('fail')} />
      <Button kind="outline" label={t('cancel')} onPress={() => answer('cancel')} />
    </Sheet>
  );
}
