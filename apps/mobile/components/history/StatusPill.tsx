import type { ConversationSummary } from '@wontak/contracts/conversations';
import { judgmentWords } from '@wontak/rules/cast';
import { useLanguage } from '@/lib/text/i18n';
import { Pill } from '../ui/Pill';
import { useHistoryText } from './text';

const looks = {
  running: { tone: 'primary', icon: 'ellipsis-horizontal' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  done: { tone: 'primary' },
} as const;

/** The status, and once it is done, a debate's judgment or the word for an analysis. */
export function StatusPill({ status, judgment }: Pick<ConversationSummary, 'status' | 'judgment'>) {
  const t = useHistoryText();
  const language = useLanguage();
  if (status === 'done' && judgment)
    return <Pill tone={judgment} label={judgmentWords[judgment][language]} />;
  return <Pill {...looks[status]} label={t(status === 'done' ? 'analysis' : status)} />;
}
