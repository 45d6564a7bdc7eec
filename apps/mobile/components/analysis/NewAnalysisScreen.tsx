import type { Stock } from '@wontak/contracts/market';
import { allowanceOf } from '@wontak/rules/allowance';
import { quotas } from '@wontak/rules/quotas';
import { useLocalSearchParams } from 'expo-router';
import { meQuery } from '@/lib/queries/account';
import { historyQuery } from '@/lib/queries/conversations';
import { stockQuery } from '@/lib/queries/market';
import { usePortfolio } from '@/lib/queries/portfolio';
import { useAppDispatch } from '@/lib/store/hooks';
import { paywallOpened } from '@/lib/store/paywall';
import { DisclaimerFooter } from '../conversation/Disclaimer';
import { PendingPage } from '../conversation/PendingPage';
import { HistoryRow } from '../history/HistoryRow';
import { NoHoldings } from '../portfolio/NoHoldings';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { SectionHeader, StackHeader } from '../ui/Headers';
import { Screen, ScreenSection } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { SkeletonRows } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { ReportPreview } from './ReportPreview';
import { StartAnalysisButton } from './StartAnalysisButton';
import { useAnalysisText } from './text';

const EARLIER_SHOWN = 3;

/** Says what a report contains and what it costs, before anything is spent. */
export function NewAnalysisScreen() {
  const { symbol } = useLocalSearchParams<{ symbol?: string }>();
  return (
    <Screen>
      {symbol ? <OfStock symbol={symbol} /> : <OfPortfolio />}
      <DisclaimerFooter />
    </Screen>
  );
}

function OfStock({ symbol }: { symbol: string }) {
  const title = useAnalysisText()('stockAnalysis');
  const query = stockQuery.useQuery({ params: { symbol } });
  if (query.currentData) return <Offer stock={query.currentData} />;
  return <PendingPage title={title} query={query} skeleton={<SkeletonRows rows={5} />} />;
}

function OfPortfolio() {
  const t = useAnalysisText();
  const query = usePortfolio();
  if (query.data?.holdings.length) return <Offer stock={null} />;
  return (
    <PendingPage title={t('portfolioAnalysis')} query={query} skeleton={<SkeletonRows rows={6} />}>
      {query.data && <NoHoldings title={t('emptyTitle')} message={t('emptyHelp')} />}
    </PendingPage>
  );
}

function Offer({ stock }: { stock: Stock | null }) {
  const t = useAnalysisText();
  const symbol = stock?.symbol;
  const kind = stock ? 'stockAnalysis' : 'portfolioAnalysis';
  const history = historyQuery.useInfiniteQuery({ query: { kind, symbol } });
  const earlier = history.data?.pages[0]?.items.slice(0, EARLIER_SHOWN) ?? [];
  return (
    <>
      <StackHeader title={t(kind)} backTo={stock ? `/stock/${stock.symbol}` : '/portfolio'} />
      <ScreenScroll tabIndex={0}>
        <ReportPreview stock={stock} />
        {earlier.length > 0 && (
          <>
            <SectionHeader title={t('earlier')} />
            <RowGroup>
              {earlier.map((report) => (
                <HistoryRow key={report.id} conversation={report} />
              ))}
            </RowGroup>
          </>
        )}
      </ScreenScroll>
      <StartOrUnlock symbol={symbol} />
    </>
  );
}

function StartOrUnlock({ symbol }: { symbol?: string }) {
  const t = useAnalysisText();
  const dispatch = useAppDispatch();
  const { data: user } = meQuery.useQuery({});
  const standing = user && allowanceOf(user, 'analyses');
  return (
    <ScreenSection>
      {standing && (
        <Text variant="small" color="muted" align="center">
          {standing.limit
            ? t(standing.left ? 'left' : 'noneLeft', { left: standing.left })
            : t('paidOnly', { pro: quotas.pro.analyses, premium: quotas.premium.analyses })}
        </Text>
      )}
      {standing?.left === 0 ? (
        <Button
          icon="lock-closed-outline"
          label={t(standing.limit ? 'start' : 'seePlans')}
          onPress={() => dispatch(paywallOpened({ allowance: 'analyses', symbol }))}
        />
      ) : (
        <StartAnalysisButton symbol={symbol} label={t('start')} />
      )}
    </ScreenSection>
  );
}
