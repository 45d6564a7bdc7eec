import { listBrokerLinks } from '@wontak/contracts/brokers';
import { getPortfolio } from '@wontak/contracts/portfolio';
import { listSplitOffers } from '@wontak/contracts/splits';
import { sortHoldings } from '@wontak/rules/holding-order';
import { useMemo, useState } from 'react';
import { useAppSelector } from '@/lib/store/hooks';
import { useRefresh } from '@/lib/store/use-refresh';
import { useLanguage } from '@/lib/text/i18n';
import { SyncNotice } from '../brokers/SyncNotice';
import { SplitOffers } from '../splits/SplitOffers';
import { Loadable } from '../ui/Loadable';
import { OfflineNotice } from '../ui/OfflineNotice';
import { Screen } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenScroll';
import { CashRow } from './CashRow';
import { CashSheet } from './CashSheet';
import { HoldingActions } from './HoldingActions';
import { HoldingRow } from './HoldingRow';
import { HoldingsHeader } from './HoldingsHeader';
import { NoHoldings } from './NoHoldings';
import { PortfolioHeader } from './PortfolioHeader';
import { PortfolioSkeleton, SummaryCard } from './SummaryCard';
import { useValuedPortfolio } from './use-valued-portfolio';

const shownRoutes = [getPortfolio, listSplitOffers, listBrokerLinks];

export function PortfolioScreen() {
  const language = useLanguage();
  const query = useValuedPortfolio();
  const portfolio = query.data;
  const refresh = useRefresh(shownRoutes);
  const order = useAppSelector((state) => state.preferences.holdingOrder);
  const [tappedId, setTappedId] = useState<string>();
  const [editingCash, setEditingCash] = useState(false);
  const editCash = () => setEditingCash(true);

  const items = useMemo(
    () => (portfolio ? [...sortHoldings(portfolio.rows, order, language), 'cash' as const] : []),
    [portfolio, order, language],
  );
  const tapped = portfolio?.holdings.find(({ id }) => id === tappedId);

  return (
    <Screen inTabs>
      <ScreenList
        testID="portfolio"
        items={items}
        keyExtractor={(item) => (item === 'cash' ? item : item.holding.id)}
        renderRow={(item) =>
          portfolio &&
          (item === 'cash' ? (
            <CashRow portfolio={portfolio} onPress={editCash} />
          ) : (
            <HoldingRow row={item} tone={portfolio.toneOf(item.holding.symbol)} onPress={setTappedId} />
          ))
        }
        header={
          <>
            <PortfolioHeader portfolio={portfolio} onEditCash={editCash} />
            {portfolio && (
              <>
                <OfflineNotice asOf={query.fulfilledTimeStamp} />
                <SummaryCard portfolio={portfolio} />
                <SyncNotice />
                <SplitOffers holdings={portfolio.holdings} />
                {portfolio.rows.length ? <HoldingsHeader order={order} /> : <NoHoldings />}
              </>
            )}
          </>
        }
        placeholder={
          <Loadable query={query} skeleton={<PortfolioSkeleton />}>
            {() => null}
          </Loadable>
        }
        onRefresh={refresh}
      />
      {tapped && <HoldingActions holding={tapped} onDone={() => setTappedId(undefined)} />}
      {editingCash && portfolio && <CashSheet cash={portfolio.cash} onClose={() => setEditingCash(false)} />}
    </Screen>
  );
}
