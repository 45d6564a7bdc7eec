import { useLocalSearchParams } from 'expo-router';
import { Fragment, useState } from 'react';
import { linkedRoutes } from '@/lib/queries/brokers';
import { usePortfolio } from '@/lib/queries/portfolio';
import { useRefresh } from '@/lib/store/use-refresh';
import { StackHeader } from '../ui/Headers';
import { OfflineNotice } from '../ui/OfflineNotice';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { CashOffer } from './CashOffer';
import { LinkActions } from './LinkActions';
import { RepeatsOffer } from './RepeatsOffer';
import { StatusCard } from './StatusCard';
import { useBrokersText } from './text';
import { WithLink } from './WithLink';

export function LinkScreen() {
  const t = useBrokersText();
  const { data: portfolio } = usePortfolio();
  const refresh = useRefresh(linkedRoutes);
  const [syncs, setSyncs] = useState(useLocalSearchParams().synced ? 1 : 0);
  return (
    <Screen>
      <StackHeader title={t('title')} backTo="/portfolio" />
      <WithLink>
        {(link, allLinks) => (
          <ScreenScroll onRefresh={refresh}>
            <OfflineNotice />
            <StatusCard link={link} holdings={portfolio?.holdings} onSynced={() => setSyncs(syncs + 1)} />
            {syncs > 0 && link.status === 'active' && portfolio && (
              // Each sync makes its offers anew.
              <Fragment key={syncs}>
                <RepeatsOffer linkId={link.id} holdings={portfolio.holdings} />
                <CashOffer links={allLinks} cash={portfolio.cash} />
              </Fragment>
            )}
            <LinkActions id={link.id} />
          </ScreenScroll>
        )}
      </WithLink>
    </Screen>
  );
}
