import type { Conversation } from '@wontak/contracts/conversations';
import type { Outline } from '@wontak/contracts/reports';
import { stockName } from '@wontak/rules/stock-name';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Run } from '@/lib/store/runs';
import { useLanguage } from '@/lib/text/i18n';
import { joinPhrases } from '@/lib/text/phrases';
import { ConversationMenu } from '../conversation/ConversationMenu';
import { ConversationPlaceholder } from '../conversation/ConversationPlaceholder';
import { DisclaimerFooter } from '../conversation/Disclaimer';
import { FigureSource } from '../conversation/FigureSheet';
import { ResultActions } from '../conversation/ResultActions';
import { StockHeader } from '../conversation/StockHeader';
import { useConversation } from '../conversation/use-conversation';
import { useFigures } from '../portfolio/use-figures';
import { StackHeader } from '../ui/Headers';
import { OnlineButton } from '../ui/OnlineButton';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Report } from './Report';
import { ShareReport } from './ShareReport';
import { useAnalysisText } from './text';

export function AnalysisScreen() {
  const t = useAnalysisText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useConversation(id);
  const { shown, saved } = state;
  const skeleton = [280, 420].map((height) => <Skeleton key={height} height={height} />);
  return (
    <Screen>
      {shown?.sheet.outline ? (
        <Analysis key={id} id={id} outline={shown.sheet.outline} shown={shown} saved={saved} />
      ) : (
        <ConversationPlaceholder title={t('stockAnalysis')} state={state} skeleton={skeleton} />
      )}
      <DisclaimerFooter />
    </Screen>
  );
}

interface AnalysisProps {
  id: string;
  outline: Outline;
  shown: Run | Conversation;
  saved?: Conversation;
}

function Analysis({ id, outline, shown, saved }: AnalysisProps) {
  const t = useAnalysisText();
  const language = useLanguage();
  const { money } = useFigures();
  const [sharing, setSharing] = useState(false);
  const share = () => setSharing(true);
  const { sheet } = shown;
  const { stock } = sheet;
  const summary = saved?.summary;
  const title = stock ? t('analysisOf', { stock: stockName(stock, language) }) : t('portfolioAnalysis');
  const menu = <ConversationMenu id={id} title={title} onShare={summary && share} />;
  const size =
    outline.kind === 'portfolio' &&
    joinPhrases(
      t('totalAssets', { amount: money(outline.totalKrw, 'KRW') }),
      t('stockCount', { n: outline.stockCount }),
    );

  return (
    <FigureSource sheet={sheet} conversationId={id}>
      {stock ? (
        <StockHeader stock={stock} quote={sheet.quote} actions={menu} />
      ) : (
        <StackHeader title={title} subtitle={size} actions={menu} backTo="/portfolio" />
      )}
      <Report shown={shown} outline={outline} summary={summary}>
        {stock && summary && (
          <OnlineButton
            kind="tinted"
            icon="chatbubbles-outline"
            label={t('debateThis')}
            onPress={() => router.navigate(`/prechat/${stock.symbol}`)}
          />
        )}
        {summary && <ResultActions id={id} onShare={share} />}
      </Report>
      {sharing && saved && (
        <ShareReport title={title} report={saved} outline={outline} onClose={() => setSharing(false)} />
      )}
    </FigureSource>
  );
}
