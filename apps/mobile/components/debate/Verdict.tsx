import { Analyst, type Conclusion } from '@wontak/contracts/conversations';
import type { Judgment } from '@wontak/contracts/facts';
import { cast, judgmentWords } from '@wontak/rules/cast';
import { formatMoment } from '@wontak/rules/format-date';
import { radius, space } from '@/constants/theme';
import { useCommonText } from '@/lib/text/common-text';
import { useLanguage } from '@/lib/text/i18n';
import { themedStyles, useTheme } from '@/lib/theme';
import { PersonaAvatar } from '../cast/PersonaAvatar';
import { CitedWords } from '../conversation/CitedWords';
import { Column, Row } from '../ui/Flex';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useDebateText } from './text';

const weather: Record<Judgment, IconName> = { positive: 'sunny', neutral: 'partly-sunny', negative: 'rainy' };

/** The head of the conclusion card: the answer before its reasons. */
export function Verdict({ conclusion, asOf }: { conclusion: Conclusion; asOf: string }) {
  const t = useDebateText();
  const common = useCommonText();
  const language = useLanguage();
  const styles = useStyles();
  const { judgment, summary, citations, stances } = conclusion;
  return (
    <Column gap={8} style={[styles.verdict, { backgroundColor: useTheme().tint(judgment) }]}>
      <Row wrap justify="space-between" style={styles.caption}>
        <Text role="heading" variant="small" weight="semibold" color={judgment}>
          {t('conclusion')}
        </Text>
        <Text variant="caption" color="muted">
          {common('asOf', { time: formatMoment(asOf, language) })}
        </Text>
      </Row>
      <Row>
        <Icon name={weather[judgment]} size={32} color={judgment} />
        <Text testID="judgment" variant="hero" color={judgment}>
          {judgmentWords[judgment][language]}
        </Text>
      </Row>
      <Text variant="headline">
        <CitedWords text={summary} citations={citations.summary} />
      </Text>
      <Row wrap gap={6} style={styles.stances}>
        {Analyst.options.map((analyst) => (
          <Row key={analyst} gap={5} style={styles.stance}>
            <PersonaAvatar persona={analyst} size={22} />
            <Text variant="small" weight="semibold" color="heading">
              {`${cast[analyst][language].name} · ${judgmentWords[stances[analyst]][language]}`}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  verdict: { padding: space.inCard },
  caption: { rowGap: 2 },
  stances: { marginTop: 2 },
  stance: { padding: 3, paddingRight: 10, borderRadius: radius.pill, backgroundColor: colors.card },
}));
