import type { User } from '@wontak/contracts/account';
import type { ProductId } from '@wontak/contracts/billing';
import { products, type PaidTier } from '@wontak/rules/products';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { pricesQuery } from '@/lib/billing/prices';
import { meQuery } from '@/lib/queries/account';
import { useServices } from '@/lib/services';
import { Banner } from '../ui/Banner';
import { Row } from '../ui/Flex';
import { Loadable } from '../ui/Loadable';
import { Segmented } from '../ui/Segmented';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { PlanCard } from './PlanCard';
import { SubscribeButton } from './SubscribeButton';
import { usePlansText } from './text';

const periods = ['monthly', 'yearly'] as const;

function firstChoice(user?: User, suggested?: PaidTier): ProductId {
  const { tier, period } = products[user?.productId ?? 'pro_monthly'];
  return `${suggested ?? tier}_${period}`;
}

/** The four products, and the button that buys the chosen one. */
export function Plans({ suggested }: { suggested?: PaidTier }) {
  const t = usePlansText();
  const { billing } = useServices();
  const { data: user } = meQuery.useQuery({});
  const prices = pricesQuery.useQuery();
  const [chosen = firstChoice(user, suggested), choose] = useState<ProductId>();
  const { tier, period } = products[chosen];
  if (!user) return null;
  return (
    <>
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" variant="headline">
          {t('plans')}
        </Text>
        <Segmented
          label={t('period')}
          options={periods.map((value) => ({ value, label: t(value) }))}
          value={period}
          onChange={(next) => choose(`${tier}_${next}`)}
        />
      </Row>
      <Loadable query={prices} skeleton={<Skeleton height={186} />}>
        {(catalog) => (
          <>
            <Row role="radiogroup" aria-label={t('plans')} wrap gap={10} align="stretch">
              {catalog
                .filter(({ id }) => products[id].period === period)
                .sort((one, other) => one.price - other.price)
                .map((product) => (
                  <PlanCard
                    key={product.id}
                    product={product}
                    catalog={catalog}
                    chosen={product.id === chosen}
                    onChoose={() => choose(product.id)}
                  />
                ))}
            </Row>
            {billing ? (
              <SubscribeButton productId={chosen} user={user} />
            ) : (
              <Banner tone="neutral" icon="information-circle-outline" message={t('notForSale')} />
            )}
          </>
        )}
      </Loadable>
    </>
  );
}

const styles = StyleSheet.create({ header: { marginVertical: -4 } });
