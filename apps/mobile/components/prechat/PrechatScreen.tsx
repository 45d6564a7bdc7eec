import type { Stock } from '@wontak/contracts/market';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { useLiveQuote } from '@/components/market/use-live-quote';
import { NoSuchStock } from '@/components/stocks/NoSuchStock';
import { isMissing } from '@/lib/backend/failure';
import { stockQuery } from '@/lib/queries/market';
import { askQuestion, beginDebateAfterPrechat } from '@/lib/store/debate-calls';
import { useAppDispatch, useOnline } from '@/lib/store/hooks';
import { prechatForgotten, questionTyped } from '@/lib/store/prechats';
import { useCommonText, useFailureMessage } from '@/lib/text/common-text';
import { DisclaimerFooter } from '../conversation/Disclaimer';
import { FigureSource } from '../conversation/FigureSheet';
import { PendingPage } from '../conversation/PendingPage';
import { StartRunButton } from '../conversation/StartRunButton';
import { StockHeader } from '../conversation/StockHeader';
import { useFailureReason } from '../conversation/text';
import { Thread, type ThreadHandle } from '../conversation/Thread';
import { ThreadSkeleton } from '../conversation/Waiting';
import { SharedContextCard } from '../portfolio/SharedContextCard';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Screen, ScreenSection } from '../ui/Screen';
import { WatchToggle } from '../watchlist/WatchToggle';
import { Composer } from './Composer';
import { PrechatMessages } from './PrechatMessages';
import { Starters } from './Starters';
import { usePrechatText } from './text';
import { usePrechat } from './use-prechat';

export function PrechatScreen() {
  const t = usePrechatText();
  const { symbol } = useLocalSearchParams<{ symbol: string }>();
  const query = stockQuery.useQuery({ params: { symbol } });
  return (
    <Screen>
      {query.currentData ? (
        <Prechat key={symbol} stock={query.currentData} />
      ) : (
        <PendingPage title={symbol} query={query} skeleton={<ThreadSkeleton />}>
          {isMissing(query.error) && <NoSuchStock label={t('pickAnother')} search="/pick" />}
        </PendingPage>
      )}
      <DisclaimerFooter />
    </Screen>
  );
}

function Prechat({ stock }: { stock: Stock }) {
  const t = usePrechatText();
  const common = useCommonText();
  const failureMessage = useFailureMessage();
  const failureReason = useFailureReason();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { symbol } = stock;
  const { id, sheet, messages, typed, sending, answer, refusal, failure } = usePrechat(symbol);
  const thread = useRef<ThreadHandle>(null);
  const canAsk = useOnline() && !answer;
  const lastQuestion = messages.at(-1)?.text;

  function ask(question: string) {
    void dispatch(askQuestion(symbol, question));
    thread.current?.goToEnd();
  }

  /** It takes the place of the steps that led to it, so one Back returns to where they began. */
  function openDebate(debateId: string) {
    if (navigation.getState()?.routes.at(-2)?.name === 'pick') router.dismiss();
    router.replace(`/debate/${debateId}`);
  }

  return (
    <FigureSource sheet={sheet} conversationId={id}>
      <StockHeader stock={stock} quote={useLiveQuote(symbol)} actions={<WatchToggle stock={stock} />} />
      <Thread ref={thread} progress={`${messages.length}.${answer?.length}`}>
        <SharedContextCard symbol={symbol} />
        <PrechatMessages messages={messages} sending={sending} answer={answer} />
        {!!failure && !!lastQuestion && (
          <Banner
            tone="danger"
            message={t('unanswered', { reason: refusal ? failureMessage(refusal) : failureReason(failure) })}
            action={
              <Button
                compact
                kind="outline"
                label={common('retry')}
                disabled={!canAsk}
                onPress={() => ask(lastQuestion)}
              />
            }
          />
        )}
        {!!id && !answer && <NewChatButton onConfirm={() => dispatch(prechatForgotten({ symbol, id }))} />}
      </Thread>
      <ScreenSection>
        {!typed && <Starters stock={stock} messages={messages} disabled={!canAsk} onAsk={ask} />}
        {!!refusal && !failure && !!typed && <Banner tone="danger" message={failureMessage(refusal)} />}
        <Composer
          value={typed}
          onChange={(text) => dispatch(questionTyped({ symbol, typed: text }))}
          onSend={ask}
          canSend={canAsk}
        />
        <StartRunButton
          label={t('startDebate')}
          start={beginDebateAfterPrechat(symbol)}
          onStarted={openDebate}
        />
      </ScreenSection>
    </FigureSource>
  );
}

function NewChatButton({ onConfirm }: { onConfirm(): void }) {
  const t = usePrechatText();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        compact
        kind="plain"
        tone="neutral"
        icon="create-outline"
        label={t('newChat')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('newChatTitle')}
        message={t('newChatMessage')}
        confirmLabel={t('newChat')}
        onConfirm={onConfirm}
      />
    </>
  );
}
