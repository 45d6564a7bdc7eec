import { skipToken } from '@reduxjs/toolkit/query';
import type { CitedText } from '@wontak/contracts/citations';
import type { Conclusion, Conversation } from '@wontak/contracts/conversations';
import { cast, judgmentWords } from '@wontak/rules/cast';
import { standingOf } from '@wontak/rules/conditions';
import { formatMoney } from '@wontak/rules/format-number';
import { personalFilter } from '@wontak/rules/personal-sentences';
import { sentencesOf } from '@wontak/rules/sentences';
import { conversationQuery } from '@/lib/queries/conversations';
import { useLanguage } from '@/lib/text/i18n';
import { useAsOf } from '@/lib/text/time-labels';
import { block, ShareSheet, type ShareChoice } from '../conversation/ShareSheet';
import { useFollowUpText } from '../follow-up/text';
import { useDebateText } from './text';
import { stageOf, turnsOf } from './turns';

interface ShareDebateProps {
  title: string;
  debate: Conversation;
  conclusion: Conclusion;
  onClose(): void;
}

export function ShareDebate({ title, debate, conclusion, onClose }: ShareDebateProps) {
  const t = useDebateText();
  const asOfLabel = useAsOf();
  const followUpText = useFollowUpText();
  const language = useLanguage();
  const { sheet, prechatId } = debate;
  const prechat = conversationQuery.useQuery(prechatId ? { params: { id: prechatId } } : skipToken);
  const questions = prechat.data?.messages
    .filter(({ speaker }) => speaker === 'user')
    .map(({ text }) => text);

  function compose({ length, withPersonal }: ShareChoice) {
    const say = withPersonal ? ({ text }: CitedText) => text : personalFilter(debate, questions);
    const { judgment, citations, conditions, wrongIf } = conclusion;
    const summary = { text: conclusion.summary, citations: citations.summary };
    // After a pre-chat, the rest of the summary answers the user's question.
    const gist = say(prechatId && !withPersonal ? sentencesOf(summary)[0] : summary);
    const reasons = conclusion.reasons.map((text, index) =>
      say({ text, citations: citations.reasons[index] ?? [] }),
    );
    const lines = wrongIf.map((text, index) =>
      index < conditions.length ? text : say({ text, citations: [] }),
    );
    const turns = length === 'full' ? turnsOf(debate.messages) : [];

    return [
      sheet.quote &&
        `${formatMoney(sheet.quote.price, sheet.quote.currency, language)} · ${asOfLabel(sheet.quote.asOf)}`,
      ...turns.map(({ speaker, round, parts }) => {
        const { name, role } = cast[speaker][language];
        return block(`${name} (${role})${round ? ` · ${t(stageOf(round))}` : ''}`, parts.map(say));
      }),
      standingOf(conditions) === 'met' && followUpText('overturned'),
      `${t('conclusion')}: ${judgmentWords[judgment][language]}\n${gist}`.trim(),
      block(t('reasons'), reasons, '• '),
      block(t('wrongIf'), lines, '• '),
    ]
      .filter(Boolean)
      .join('\n\n');
  }

  return (
    <ShareSheet
      heading={`${title} (${debate.symbol})`}
      fileName={`wontak-${debate.symbol}.txt`}
      compose={compose}
      onClose={onClose}
    />
  );
}
