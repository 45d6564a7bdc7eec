import type { Currency } from '@wontak/contracts/common';
import { formatPercent } from '@wontak/rules/format-number';
import { percentChange } from '@wontak/rules/percent';
import { isReached, levelAt, levelRule, readLevel, type LevelName } from '@wontak/rules/price-alerts';
import { StyleSheet } from 'react-native';
import { ClearButton } from '@/components/ui/ClearButton';
import { size } from '@/constants/theme';
import { useLanguage } from '@/lib/text/i18n';
import { AmountField } from '../ui/AmountField';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { PriceChange } from '../ui/PriceChange';
import { pageStyles } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useWatchlistText } from './text';

const sides = {
  alertAbove: { icon: 'trending-up', tone: 'up', picks: [5, 10] },
  alertBelow: { icon: 'trending-down', tone: 'down', picks: [-5, -10] },
} as const;

interface LevelFieldProps {
  name: LevelName;
  currency: Currency;
  price?: number;
  typed: string;
  /** The level that is in force, or nothing. */
  saved: string;
  submitted: boolean;
  onChange(typed: string): void;
  onSubmit(): void;
}

export function LevelField({
  name,
  currency,
  price,
  typed,
  saved,
  submitted,
  onChange,
  onSubmit,
}: LevelFieldProps) {
  const t = useWatchlistText();
  const rule = levelRule(name, currency);
  const label = rule.label[useLanguage()];
  const { icon, tone, picks } = sides[name];
  const level = readLevel(name, typed, currency);
  const gap =
    level && price
      ? { percent: percentChange(price, Number(level)), reached: isReached(name, Number(level), price) }
      : undefined;

  return (
    <Column gap={4}>
      <Row gap={6} style={styles.heading}>
        <Text aria-hidden weight="semibold" color="heading" style={pageStyles.fill}>
          {label}
        </Text>
        {!!price &&
          picks.map((pick) => {
            const percent = formatPercent(pick, { decimals: 0, signed: true });
            return (
              <Button
                key={pick}
                compact
                kind="tinted"
                tone={tone}
                label={percent}
                aria-label={t('pick', { percent })}
                onPress={() => onChange(levelAt(price, pick, currency))}
              />
            );
          })}
      </Row>
      <AmountField
        hideLabel
        selectTextOnFocus
        rule={rule}
        placeholder={t('price')}
        hint={t('off')}
        value={typed}
        submitted={submitted && level !== null}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        leading={<Icon name={icon} size={18} color={typed ? tone : 'muted'} />}
        trailing={
          !!typed && (
            <Row gap={0}>
              {gap && <PriceChange percent={gap.percent} decimals={1} weight="semibold" />}
              <ClearButton label={t('clear', { field: label })} onPress={() => onChange('')} />
            </Row>
          )
        }
      />
      {gap?.reached && <Banner message={t(level === saved ? 'stillReached' : 'reached')} />}
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: size.touch } });
