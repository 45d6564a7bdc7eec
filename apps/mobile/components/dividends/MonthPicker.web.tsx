import { isInReach } from '@wontak/rules/dividends';
import { formatMonth } from '@wontak/rules/format-date';
import { shiftMonth } from '@wontak/rules/seoul';
import { StyleSheet } from 'react-native';
import { useLanguage } from '@/lib/text/i18n';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import type { MonthPickerProps } from './month-picker-props';
import { useDividendText } from './text';

/** The system's date picker draws nothing in a browser, so the months in reach are laid out by year. */
export function MonthPicker({ month, reach, onPick, onClose }: MonthPickerProps) {
  const t = useDividendText();
  const language = useLanguage();
  const months: string[] = [];
  for (let next = reach.from; isInReach(next, reach); next = shiftMonth(next, 1)) months.push(next);
  return (
    <Sheet open title={t('chooseMonth')} onClose={onClose}>
      {[...new Set(months.map((option) => option.slice(0, 4)))].map((year) => (
        <Column key={year} gap={2}>
          <Text variant="small" weight="semibold" color="muted">
            {year}
          </Text>
          <Row wrap gap={0} style={styles.grid}>
            {months
              .filter((option) => option.startsWith(year))
              .map((option) => (
                <Button
                  key={option}
                  compact
                  kind={option === month ? 'filled' : 'outline'}
                  label={formatMonth(option, language)}
                  aria-label={formatMonth(option, language, { withYear: true })}
                  style={styles.month}
                  onPress={() => onPick(option)}
                />
              ))}
          </Row>
        </Column>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -3 },
  month: { width: '25%', paddingHorizontal: 3 },
});
