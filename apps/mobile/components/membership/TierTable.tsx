import { Allowance, Tier } from '@wontak/contracts/membership';
import { quotas } from '@wontak/rules/quotas';
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { themedStyles } from '@/lib/theme';
import { Text } from '../ui/Text';
import { tierNames, useMembershipText } from './text';

/** What each tier allows, side by side. */
export function TierTable({ current }: { current?: Tier }) {
  const t = useMembershipText();
  const styles = useStyles();
  const cellOf = (tier: Tier) => [styles.cell, tier === current && styles.current];
  const inWords = (limit: number) =>
    limit === Infinity ? t('unlimited') : limit ? t('times', { n: limit }) : t('notIncluded');
  return (
    <View role="table" aria-label={t('plans')} style={styles.table}>
      <View role="row" style={styles.row}>
        <View role="columnheader" style={styles.name}>
          <Text variant="small" color="muted">
            {t('plans')}
          </Text>
        </View>
        {Tier.options.map((tier) => (
          <View key={tier} role="columnheader" style={cellOf(tier)}>
            <Text
              variant="small"
              weight="bold"
              numberOfLines={1}
              adjustsFontSizeToFit
              color={tier === current ? 'heading' : 'primary'}
            >
              {tierNames[tier]}
            </Text>
            {tier === current && (
              <Text variant="caption" color="muted">
                {t('currentTier')}
              </Text>
            )}
          </View>
        ))}
      </View>
      {Allowance.options.map((allowance) => (
        <View key={allowance} role="row" style={[styles.row, styles.ruled]}>
          <View role="rowheader" style={styles.name}>
            <Text variant="small" weight="semibold">
              {t(allowance)}
            </Text>
            <Text variant="caption" color="muted">
              {t(allowance === 'prechat' ? 'perDay' : 'perMonth')}
            </Text>
          </View>
          {Tier.options.map((tier) => (
            <View key={tier} role="cell" style={cellOf(tier)}>
              <Text
                variant="small"
                weight="semibold"
                align="center"
                tabular
                color={tier === current ? 'muted' : 'heading'}
              >
                {inWords(quotas[tier][allowance])}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  table: { overflow: 'hidden', borderRadius: radius.field, borderWidth: 1, borderColor: colors.hairline },
  row: { flexDirection: 'row', minHeight: 52 },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  name: { width: '29%', justifyContent: 'center', paddingLeft: 12, paddingVertical: 6 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  current: { backgroundColor: colors.well },
}));
