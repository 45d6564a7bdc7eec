import { useEffect, useState } from 'react';
import type { ViewProps } from 'react-native';
import { space } from '@/constants/theme';
import { sendingUrged } from '@/lib/offline/edit-queue';
import { removeEdits } from '@/lib/offline/edit-storage';
import { selectRefusedEdits, selectWaitingEdits, type Edit } from '@/lib/offline/edits';
import { refetchEverything } from '@/lib/store/api';
import { useAppDispatch, useAppSelector, useOnline } from '@/lib/store/hooks';
import { useCommonText } from '@/lib/text/common-text';
import { defineText } from '@/lib/text/define-text';
import { useLanguage } from '@/lib/text/i18n';
import { useAsOf } from '@/lib/text/time-labels';
import { Banner } from './Banner';
import { Button } from './Button';
import { Column } from './Flex';

/** An edit that the server takes within this time never shows here, so that saving does not move the page. */
const BRIEF_WAIT_MS = 1500;

const useOfflineText = defineText('offline', {
  waiting: { ko: '수정 {{n}}건 대기 중', en: '{{n, counted(one: edit; other: edits)}} waiting' },
  undone: {
    ko: '{{subject}}: 수정을 저장하지 못해 되돌렸어요. {{reason}}',
    en: '{{subject}}: your edit was undone. {{reason}}',
  },
});

function useHasLasted(holds: boolean, ms: number) {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!holds) return;
    const timer = setTimeout(() => setLasted(true), ms);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [holds, ms]);
  return holds && lasted;
}

/** Stays until it is closed, because the refusal may have come while the user was elsewhere. */
function UndoneEdits({ refused }: { refused: Edit[] }) {
  const t = useOfflineText();
  const common = useCommonText();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const lines = refused.map(({ subject, reason = '' }) =>
    t('undone', { subject: subject[language], reason }),
  );
  return (
    <Banner
      tone="danger"
      message={[...new Set(lines)].join('\n')}
      action={
        <Button
          compact
          kind="plain"
          tone="danger"
          label={common('close')}
          onPress={() => dispatch(removeEdits(refused))}
        />
      }
    />
  );
}

interface OfflineNoticeProps extends Pick<ViewProps, 'style'> {
  /** When the screen's data was fetched: its query's `fulfilledTimeStamp`. */
  asOf?: number;
}

/** Draws nothing while all is well. */
export function OfflineNotice({ asOf, style }: OfflineNoticeProps) {
  const t = useOfflineText();
  const asOfLabel = useAsOf();
  const common = useCommonText();
  const dispatch = useAppDispatch();
  const offline = !useOnline();
  const waiting = useAppSelector(selectWaitingEdits).length;
  const heldUp = useHasLasted(waiting > 0, BRIEF_WAIT_MS);
  const refused = useAppSelector(selectRefusedEdits);
  if (!offline && !heldUp && !refused.length) return null;

  function retry() {
    dispatch(sendingUrged());
    dispatch(refetchEverything());
  }

  const dated = asOf ? ` · ${asOfLabel(asOf)}` : '';
  const lines = [offline && common('offline') + dated, waiting && t('waiting', { n: waiting })];
  return (
    <Column gap={space.betweenCards} style={style}>
      {refused.length > 0 && <UndoneEdits refused={refused} />}
      {(offline || heldUp) && (
        <Banner
          tone="neutral"
          icon={offline ? 'cloud-offline-outline' : 'cloud-upload-outline'}
          message={lines.filter(Boolean).join('\n')}
          action={<Button compact kind="plain" label={common('retry')} onPress={retry} />}
        />
      )}
    </Column>
  );
}
