import type { BrokerLink } from '@wontak/contracts/brokers';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { brokerLinksQuery } from '@/lib/queries/brokers';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Loadable } from '../ui/Loadable';
import { ScreenScroll } from '../ui/ScreenScroll';
import { Skeleton } from '../ui/Skeleton';
import { useBrokersText } from './text';

/** Draws a page about the link that the address names, or else why there is none. */
export function WithLink({ children }: { children(link: BrokerLink, allLinks: BrokerLink[]): ReactNode }) {
  const t = useBrokersText();
  const { id } = useLocalSearchParams();
  const query = brokerLinksQuery.useQuery({}, { refetchOnMountOrArgChange: true });
  const links = query.data ?? [];
  const link = links.find((each) => each.id === id);
  if (link) return children(link, links);
  return (
    <ScreenScroll>
      <Loadable
        query={query.isFetching ? { ...query, data: undefined } : query}
        skeleton={<Skeleton height={260} />}
      >
        {() => (
          <EmptyState icon="unlink-outline" title={t('gone')} message={t('goneHelp')}>
            <Button label={t('linkBroker')} onPress={() => router.dismissTo('/brokers')} />
          </EmptyState>
        )}
      </Loadable>
    </ScreenScroll>
  );
}
