import { weeksOf, type DividendEntry } from '@wontak/rules/dividends';
import { formatDayWithWeekday, formatMonth, weekdayNames } from '@wontak/rules/format-date';
import { shiftMonth } from '@wontak/rules/seoul';
import { View } from 'react-native';
import { radius, size } from '@/constants/theme';
import { useLanguage } from '@/lib/text/i18n';
import { themedStyles } from '@/lib/theme';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { entryTones } from './EntryRow';
import { useDividendText } from './text';

const kinds = ['ex', 'pay'] as const;

interface MonthCardProps {
  month: string;
  entries: DividendEntry[];
  today: string;
  chosenDay?: string;
  onChooseDay(day?: string): void;
  onChooseMonth(month: string): void;
}

function Mark({ kind }: Pick<DividendEntry, 'kind'>) {
  const styles = useStyles();
  return <View style={[styles.mark, styles[kind]]} />;
}

function Day({ day, entries, today, chosenDay, onChooseDay }: MonthCardProps & { day: string }) {
  const t = useDividendText();
  const language = useLanguage();
  const styles = useStyles();
  const chosen = day === chosenDay;
  const marks = kinds.filter((kind) => entries.some((entry) => entry.date === day && entry.kind === kind));
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      aria-label={[formatDayWithWeekday(day, language), ...marks.map((kind) => t(`${kind}Date`))].join(', ')}
      onPress={() => onChooseDay(chosen ? undefined : day)}
      style={[styles.share, styles.day]}
    >
      <View style={[styles.disc, day === today && styles.today, chosen && styles.chosen]}>
        <Text
          tabular
          maxFontSizeMultiplier={1.3}
          weight={chosen || day === today || marks.length ? 'bold' : 'regular'}
          color={chosen ? 'onAccent' : day === today ? 'primary' : 'body'}
        >
          {Number(day.slice(8))}
        </Text>
      </View>
      <Row gap={3}>
        {marks.map((kind) => (
          <Mark key={kind} kind={kind} />
        ))}
      </Row>
    </Touchable>
  );
}

export function MonthCard(props: MonthCardProps) {
  const { month, onChooseMonth } = props;
  const t = useDividendText();
  const language = useLanguage();
  const styles = useStyles();
  return (
    <Card gap={0} style={styles.card}>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('previousMonth')}
          style={styles.arrow}
          onPress={() => onChooseMonth(shiftMonth(month, -1))}
        />
        <Text role="heading" aria-live="polite" variant="headline" align="center" style={styles.share}>
          {formatMonth(month, language, { withYear: true })}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('nextMonth')}
          style={styles.arrow}
          onPress={() => onChooseMonth(shiftMonth(month, 1))}
        />
      </Row>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {weekdayNames[language].map((name) => (
          <Text
            key={name}
            variant="caption"
            color="muted"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.share}
          >
            {name}
          </Text>
        ))}
      </Row>
      {weeksOf(month).map((week, row) => (
        <Row key={row} gap={0}>
          {week.map((day, column) =>
            day ? <Day key={day} day={day} {...props} /> : <View key={column} style={styles.share} />,
          )}
        </Row>
      ))}
      <Row aria-hidden justify="center" gap={12} style={styles.legend}>
        {kinds.map((kind) => (
          <Row key={kind} gap={4}>
            <Mark kind={kind} />
            <Text variant="caption" color={entryTones[kind]}>
              {t(`${kind}Date`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ colors, tint }) => ({
  card: { paddingHorizontal: 6, paddingTop: 6, paddingBottom: 14 },
  arrow: { borderWidth: 0 },
  share: { flex: 1 },
  weekdays: { paddingTop: 2, paddingBottom: 8 },
  day: { minHeight: size.touch, alignItems: 'center', gap: 2 },
  disc: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  today: { backgroundColor: tint('primary') },
  chosen: { backgroundColor: colors.primary },
  legend: { paddingTop: 2 },
  mark: { width: 7, height: 7, borderRadius: radius.pill },
  ex: { borderWidth: 1.5, borderColor: colors[entryTones.ex] },
  pay: { backgroundColor: colors[entryTones.pay] },
}));
