import type { CitedText } from '@wontak/contracts/citations';
import { memo, useState } from 'react';
import type { Prechat } from '@/lib/store/prechats';
import { PersonaBubble, ReplyBubble, UserBubble } from '../conversation/Bubbles';
import { Entrance } from '../conversation/Entrance';
import { WaitingRow } from '../conversation/Waiting';
import { Text } from '../ui/Text';
import { usePrechatText } from './text';

interface Line {
  question?: string;
  parts?: CitedText[];
  unfinished?: boolean;
}

// Memoised, because every keystroke in the box changes the pre-chat's state.
export const PrechatMessages = memo(function PrechatMessages({
  messages,
  sending,
  answer,
}: Pick<Prechat, 'messages' | 'sending' | 'answer'>) {
  const t = usePrechatText();
  const [alreadySaid] = useState(messages.length);
  // One list by position, so that a bubble stays put when the server confirms it.
  const lines = messages.map<Line>((message) =>
    message.speaker === 'user' ? { question: message.text } : { parts: [message] },
  );
  if (sending) lines.push({ question: sending });
  if (answer?.length) lines.push({ parts: answer, unfinished: true });

  return (
    <>
      <PersonaBubble persona="moderator">
        <Text>{t('greeting')}</Text>
      </PersonaBubble>
      {lines.map(({ question, parts = [], unfinished }, index) => (
        <Entrance
          key={index}
          isNew={index >= alreadySaid}
          announcement={unfinished ? undefined : parts[0]?.text}
        >
          {question ? (
            <UserBubble text={question} />
          ) : (
            <ReplyBubble persona="moderator" parts={parts} unfinished={unfinished} />
          )}
        </Entrance>
      ))}
      {answer?.length === 0 && <WaitingRow persona="moderator" label={t('thinking')} />}
    </>
  );
});
