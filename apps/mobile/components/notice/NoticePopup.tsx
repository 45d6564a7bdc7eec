import { SNOOZE_DAYS, type Notice } from '@wontak/contracts/notices';
import { formatDayOf } from '@wontak/rules/format-date';
import { DAY_MS } from '@wontak/rules/seoul';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { currentNotice, hideNotice } from '@/lib/queries/notice';
import { noticeClosed } from '@/lib/store/closed-notice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { useCommonText, useFailureMessage } from '@/lib/text/common-text';
import { defineText } from '@/lib/text/define-text';
import { useLanguage } from '@/lib/text/i18n';
import { useIsBefore } from '@/lib/use-today';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { showToast } from '../ui/Toasts';

const useNoticeText = defineText('notice', {
  dated: { ko: '공지 · {{day}}', en: 'Notice · {{day}}' },
  hide: { ko: '{{n}}일간 보지 않기', en: 'Hide for {{n}} days' },
});

export function NoticePopup() {
  const { data: notice, isFetching } = currentNotice.useQuery();
  const closedVersion = useAppSelector((state) => state.closedNotice);
  const paywallIsOpen = useAppSelector((state) => state.paywall !== null);
  const snoozed = useIsBefore(notice?.snoozedUntil);
  const focused = useIsFocused();
  // The saved copy may have been withdrawn or hidden elsewhere, so it waits for the first fetch to end.
  const [checked, setChecked] = useState(false);
  if (!checked && !isFetching) setChecked(true);

  if (!notice || snoozed || notice.version === closedVersion) return null;
  return checked && focused && !paywallIsOpen && <NoticeSheet notice={notice} />;
}

function NoticeSheet({ notice: { version, title, body, publishedAt } }: { notice: Notice }) {
  const t = useNoticeText();
  const common = useCommonText();
  const failureMessage = useFailureMessage();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const close = () => dispatch(noticeClosed(version));

  function hide() {
    const until = new Date(Date.now() + SNOOZE_DAYS * DAY_MS).toISOString();
    dispatch(hideNotice({ version, until })).catch((error: unknown) => {
      close();
      showToast(failureMessage(error));
    });
  }

  return (
    <Sheet
      open
      title={title[language]}
      accessory={<Badge icon="megaphone-outline" tone="primary" />}
      onClose={close}
    >
      <Text>{body[language]}</Text>
      <Text variant="small" color="muted">
        {t('dated', { day: formatDayOf(publishedAt, language) })}
      </Text>
      <Row wrap align="stretch" style={styles.actions}>
        <Button kind="outline" label={t('hide', { n: SNOOZE_DAYS })} style={styles.action} onPress={hide} />
        <Button label={common('close')} style={styles.action} onPress={close} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { paddingTop: 4 }, action: { flexGrow: 1, minWidth: 112 } });
