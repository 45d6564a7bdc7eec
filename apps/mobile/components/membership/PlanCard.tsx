import { formatMoney } from '@wontak/rules/format-number';
import { products, yearlySavingPercent } from '@wontak/rules/products';
import { quotas } from '@wontak/rules/quotas';
import { useWindowDimensions } from 'react-native';
import { radius } from '@/constants/theme';
import type { StoreProduct } from '@/lib/billing/billing-service';
import { useLanguage } from '@/lib/text/i18n';
import { themedStyles } from '@/lib/theme';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsTight } from '../ui/use-is-cramped';
import { tierNames, usePlansText } from './text';

interface PlanCardProps {
  product: StoreProduct;
  /** All that the store sells, to set a yearly price against the monthly one. */
  catalog: StoreProduct[];
  chosen: boolean;
  onChoose(): void;
}

export function PlanCard({ product, catalog, chosen, onChoose }: PlanCardProps) {
  const t = usePlansText();
  const styles = useStyles();
  const language = useLanguage();
  const narrow = useWindowDimensions().width < 370;
  const { tier, period } = products[product.id];
  const monthly = catalog.find(({ id }) => id === `${tier}_monthly`);
  const percent = period === 'yearly' && monthly ? yearlySavingPercent(monthly.price, product.price) : 0;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onChoose}
      style={[styles.card, narrow && styles.narrow, useIsTight() && styles.stacked, chosen && styles.chosen]}
    >
      <Row justify="space-between">
        <Text weight="semibold" color="heading">
          {tierNames[tier]}
        </Text>
        <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} color={chosen ? 'primary' : 'muted'} />
      </Row>
      <Text variant={narrow ? 'headline' : 'title'} style={styles.price}>
        {formatMoney(product.price, product.currency, language)}
      </Text>
      {percent > 0 && (
        <Text variant="small" weight="semibold" color="positive">
          {t('saving', { percent })}
        </Text>
      )}
      {(['debates', 'analyses'] as const).map((allowance) => (
        <Text key={allowance} variant="small" color="muted">
          {t(allowance, { n: quotas[tier][allowance] })}
        </Text>
      ))}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    flex: 1,
    padding: 16,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  narrow: { padding: 12 },
  stacked: { minWidth: '100%' },
  // The ring thickens inwards, so that choosing moves nothing.
  chosen: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  price: { marginBottom: 2 },
}));
