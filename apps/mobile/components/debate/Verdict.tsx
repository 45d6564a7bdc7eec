import { Analyst, type Conclusion } from '@wontak/contracts/conversations';
import type { Judgment } from '@wontak/contracts/facts';
import { cast, judgmentWords } from '@wontak/rules/cast';
import { standingOf } from '@wontak/rules/conditions';
import { sentencesOf } from '@wontak/rules/sentences';
import { radius, space } from '@/constants/theme';
import { useLanguage } from '@/lib/text/i18n';
import { useAsOf } from '@/lib/text/time-labels';
import { themedStyles, useTheme } from '@/lib/theme';
import { PersonaAvatar } from '../cast/PersonaAvatar';
import { CitedWords } from '../conversation/CitedWords';
import { Column, Row } from '../ui/Flex';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useDebateText } from './text';

const weather: Record<Judgment, IconName> = { positive: 'sunny', neutral: 'partly-sunny', negative: 'rainy' };

// One width for every word, so that on a narrow phone all three go under their avatars together.
const STANCE_WIDTH = { ko: 32, en: 58 };

/** The head of the conclusion card: the answer before its reasons. */
export function Verdict({ conclusion, asOf }: { conclusion: Conclusion; asOf: string }) {
  const t = useDebateText();
  const asOfLabel = useAsOf();
  const language = useLanguage();
  const styles = useStyles();
  const { judgment, summary, citations, stances } = conclusion;
  // An overturned judgment keeps its words and loses its colour.
  const tone = standingOf(conclusion.conditions) === 'met' ? 'neutral' : judgment;
  // Whatever follows the first sentence answers the user's question.
  const [gist, ...rest] = sentencesOf({ text: summary, citations: citations.summary });
  return (
    <Column gap={8} style={[styles.verdict, { backgroundColor: useTheme().tint(tone) }]}>
      <Row wrap gap={2} justify="space-between" style={styles.heading}>
        <Text role="heading" variant="small" weight="semibold" color={tone}>
          {t('conclusion')}
        </Text>
        <Text variant="caption" color="muted">
          {asOfLabel(asOf)}
        </Text>
      </Row>
      <Row>
        <Icon name={weather[judgment]} size={32} color={tone} />
        <Text testID="judgment" variant="hero" color={tone}>
          {judgmentWords[judgment][language]}
        </Text>
      </Row>
      <Text variant="headline">
        <CitedWords {...gist} />
      </Text>
      {rest.length > 0 && (
        <Text>
          {rest.map((sentence, index) => (
            <CitedWords key={index} {...sentence} />
          ))}
        </Text>
      )}
      <Row gap={6} align="stretch" style={styles.stances}>
        {Analyst.options.map((analyst) => (
          <Row
            key={analyst}
            accessible
            wrap
            fill
            gap={4}
            justify="center"
            testID="stance"
            style={styles.stance}
          >
            <PersonaAvatar persona={analyst} size={28} />
            <Column align="center" style={{ minWidth: STANCE_WIDTH[language] }}>
              <Text variant="caption" color="muted">
                {cast[analyst][language].name}
              </Text>
              <Text variant="small" weight="bold" color={stances[analyst]} maxFontSizeMultiplier={1.3}>
                {judgmentWords[stances[analyst]][language]}
              </Text>
            </Column>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  verdict: { padding: space.inCard },
  heading: { columnGap: 8 },
  stances: { marginTop: 4 },
  stance: {
    paddingHorizontal: 2,
    paddingVertical: 7,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
}));
