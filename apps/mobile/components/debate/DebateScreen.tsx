import type { Conversation } from '@wontak/contracts/conversations';
import type { Stock } from '@wontak/contracts/market';
import { standingOf } from '@wontak/rules/conditions';
import { stockName } from '@wontak/rules/stock-name';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useLiveQuote } from '@/components/market/use-live-quote';
import { beginDebate } from '@/lib/store/debate-calls';
import { useAppDispatch } from '@/lib/store/hooks';
import { prechatForgotten } from '@/lib/store/prechats';
import { draftOf, type Run } from '@/lib/store/runs';
import { useCommonText } from '@/lib/text/common-text';
import { useLanguage } from '@/lib/text/i18n';
import { ConversationMenu } from '../conversation/ConversationMenu';
import { ConversationPlaceholder } from '../conversation/ConversationPlaceholder';
import { DisclaimerFooter } from '../conversation/Disclaimer';
import { FigureSource } from '../conversation/FigureSheet';
import { ResultActions } from '../conversation/ResultActions';
import { StartRunButton } from '../conversation/StartRunButton';
import { StockHeader } from '../conversation/StockHeader';
import { useConversation } from '../conversation/use-conversation';
import { ThreadSkeleton } from '../conversation/Waiting';
import { DebateAgain } from '../follow-up/DebateAgain';
import { useFollowUp } from '../follow-up/use-follow-up';
import { Screen } from '../ui/Screen';
import { DebateThread } from './DebateThread';
import { ShareDebate } from './ShareDebate';
import { useDebateText } from './text';
import { turnsOf } from './turns';

export function DebateScreen() {
  const t = useDebateText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useConversation(id);
  const { shown, saved } = state;
  return (
    <Screen>
      {shown?.sheet.stock && (!saved || saved.kind === 'debate') ? (
        <Debate key={id} id={id} stock={shown.sheet.stock} shown={shown} saved={saved} />
      ) : (
        <ConversationPlaceholder title={t('debate')} state={state} skeleton={<ThreadSkeleton />} />
      )}
      <DisclaimerFooter />
    </Screen>
  );
}

interface DebateProps {
  id: string;
  stock: Stock;
  shown: Run | Conversation;
  saved?: Conversation;
}

function Debate({ id, stock, shown, saved }: DebateProps) {
  const { status, failure, sheet, messages, prechatId } = shown;
  const t = useDebateText();
  const common = useCommonText();
  const dispatch = useAppDispatch();
  const { symbol } = stock;
  const quote = useLiveQuote(symbol);
  const [sharing, setSharing] = useState(false);
  const share = () => setSharing(true);
  const { followUp, conclusion } = useFollowUp(saved);
  const title = t('debateOn', { stock: stockName(stock, useLanguage()) });

  return (
    <FigureSource sheet={sheet} conversationId={id}>
      <StockHeader
        stock={stock}
        quote={quote ?? sheet.quote}
        actions={
          <ConversationMenu
            id={id}
            title={title}
            onShare={conclusion ? share : undefined}
            onDeleted={() => dispatch(prechatForgotten({ symbol, id: prechatId }))}
          />
        }
      />
      <DebateThread
        sheet={sheet}
        turns={turnsOf(messages, draftOf(shown))}
        conclusion={conclusion}
        failure={failure}
        checking={status === 'checking'}
        followUp={followUp}
        actions={
          <>
            {conclusion && standingOf(conclusion.conditions) !== 'watching' && (
              <DebateAgain symbol={symbol} />
            )}
            <ResultActions id={id} onShare={share} />
          </>
        }
        retry={
          <StartRunButton
            label={common('retry')}
            start={beginDebate(symbol, failure === 'deleted' ? null : prechatId)}
            onStarted={(nextId) => router.replace(`/debate/${nextId}`)}
          />
        }
      />
      {sharing && saved && conclusion && (
        <ShareDebate title={title} debate={saved} conclusion={conclusion} onClose={() => setSharing(false)} />
      )}
    </FigureSource>
  );
}
