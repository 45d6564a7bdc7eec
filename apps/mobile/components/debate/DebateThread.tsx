import type { Conclusion, FailureCode } from '@wontak/contracts/conversations';
import type { FactSheet } from '@wontak/contracts/facts';
import type { FollowUp } from '@wontak/contracts/follow-up';
import { cast, judgmentWords } from '@wontak/rules/cast';
import { josa } from 'es-hangul';
import { useEffect, useRef, type ReactNode } from 'react';
import { space } from '@/constants/theme';
import { lightHaptic } from '@/lib/platform/haptics';
import { useLanguage } from '@/lib/text/i18n';
import { Entrance } from '../conversation/Entrance';
import { CheckingCard, FailureCard } from '../conversation/RunOutcome';
import { Thread, type ThreadHandle } from '../conversation/Thread';
import { WaitingRow } from '../conversation/Waiting';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { ConclusionCard } from './ConclusionCard';
import { ProgressCard } from './ProgressCard';
import { useDebateText } from './text';
import { Transcript } from './Transcript';
import { seatAt, stageOf, type Turn } from './turns';
import { useReveal } from './use-reveal';

interface DebateThreadProps {
  sheet: FactSheet;
  turns: Turn[];
  conclusion: Conclusion | null;
  failure: FailureCode | null;
  checking: boolean;
  followUp?: FollowUp;
  /** Shown under the conclusion. */
  actions: ReactNode;
  /** Shown on the failure card. */
  retry: ReactNode;
}

export function DebateThread({
  sheet,
  turns,
  conclusion,
  failure,
  checking,
  followUp,
  actions,
  retry,
}: DebateThreadProps) {
  const t = useDebateText();
  const language = useLanguage();
  const thread = useRef<ThreadHandle>(null);
  const { revealed, atOpening } = useReveal(turns.length + (conclusion || failure ? 1 : 0));
  const shown = failure || checking ? turns : turns.slice(0, revealed);
  const concluded = revealed > turns.length && conclusion;
  const endedInView = atOpening <= turns.length;
  const justConcluded = !!concluded && endedInView;
  useEffect(() => {
    if (justConcluded) lightHaptic();
  }, [justConcluded]);

  const speaking = shown.at(-1)?.unfinished;
  const floor = seatAt(speaking ? shown.length - 1 : shown.length);
  const stage = stageOf(floor.round);
  const { name } = cast[floor.speaker][language];

  const ending = concluded && (
    <Entrance
      isNew={endedInView}
      announcement={`${t('conclusion')}: ${judgmentWords[concluded.judgment][language]}. ${concluded.summary}`}
    >
      <Column gap={space.betweenCards}>
        <ConclusionCard conclusion={concluded} sheet={sheet} followUp={followUp} isNew={endedInView} />
        {actions}
        <Button
          kind="plain"
          icon="arrow-up"
          label={t('readFromStart')}
          onPress={() => thread.current?.goToStart()}
        />
      </Column>
    </Entrance>
  );

  return (
    <>
      {!concluded && (
        <ProgressCard
          title={t(failure ? 'stopped' : stage)}
          spoken={shown.filter(({ round, unfinished }) => round > 0 && !unfinished).length}
        />
      )}
      <Thread
        ref={thread}
        progress={failure ?? shown.length}
        ending={ending}
        jumpLabel={concluded ? t('jumpToConclusion') : failure ? t('stopped') : undefined}
      >
        <Transcript turns={shown} newFrom={atOpening} onShow={(message) => thread.current?.show(message)} />
        {failure ? (
          <Entrance isNew={endedInView} announcement={t('failed')}>
            <FailureCard title={t('failed')} failure={failure}>
              {retry}
            </FailureCard>
          </Entrance>
        ) : checking ? (
          <CheckingCard />
        ) : (
          !concluded &&
          !speaking && (
            <WaitingRow
              persona={floor.speaker}
              label={t(`waiting-${stage}`, { who: language === 'ko' ? josa(name, '이/가') : name })}
            />
          )
        )}
      </Thread>
    </>
  );
}
