import type { CitedText } from '@wontak/contracts/citations';
import type { ReportSection, SectionName } from '@wontak/contracts/reports';
import { findingWords, sectionWords } from '@wontak/rules/reports';
import { useState } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { useLanguage } from '@/lib/text/i18n';
import { useAsOf } from '@/lib/text/time-labels';
import { themedStyles } from '@/lib/theme';
import { CitedWords } from '../conversation/CitedWords';
import { AiLabel } from '../conversation/Disclaimer';
import { Entrance } from '../conversation/Entrance';
import { useWaitingLabel } from '../conversation/use-waiting-label';
import { WaitingDots } from '../conversation/Waiting';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { toneOf } from './looks';
import { Points } from './Reading';
import { useAnalysisText } from './text';

/** In characters. A longer first line is set smaller. */
const LONGEST_TITLE = { ko: 40, en: 70 };

interface ReportSummaryProps {
  asOf: string;
  sections: ReportSection[];
  /** How many sections are finished. */
  written: number;
  summary?: CitedText[];
  onOpenSection(name: SectionName): void;
}

/** Leads the report: the three lines or the wait for them, then each section's finding. */
export function ReportSummary({ asOf, sections, written, summary = [], onOpenSection }: ReportSummaryProps) {
  const t = useAnalysisText();
  const asOfLabel = useAsOf();
  const language = useLanguage();
  const styles = useStyles();
  const [gist, ...rest] = summary;
  const [isNew] = useState(!gist);
  const stage = t(written < sections.length ? 'writingSections' : 'writingSummary');
  const meanwhile = useWaitingLabel(t('chartsReady'), written);
  return (
    <Column gap={12} style={styles.card}>
      <Row wrap gap={2} justify="space-between">
        <Text role="heading" variant="small" weight="semibold" color="primary">
          {t('summary')}
        </Text>
        <Text variant="caption" color="muted">
          {asOfLabel(asOf)}
        </Text>
      </Row>
      <Column aria-live="polite" style={styles.lines}>
        {gist ? (
          <Entrance isNew={isNew} announcement={gist.text}>
            <Column gap={10} testID="report-summary">
              <Text variant={gist.text.length > LONGEST_TITLE[language] ? 'headline' : 'title'}>
                <CitedWords {...gist} />
              </Text>
              <Points sentences={rest} />
            </Column>
          </Entrance>
        ) : (
          <Column gap={12}>
            <Row wrap>
              <Text variant="title">{stage}</Text>
              <WaitingDots tone="primary" size={6} />
            </Row>
            <Row aria-hidden gap={4}>
              {[...sections, 'summary'].map((_, step) => (
                <View key={step} style={[styles.step, step < written && styles.done]} />
              ))}
            </Row>
            <Text color="muted">{meanwhile}</Text>
          </Column>
        )}
      </Column>
      <Row wrap gap={6} align="stretch">
        {sections.map(
          ({ name, finding }) =>
            finding && (
              <Touchable key={name} onPress={() => onOpenSection(name)} style={styles.finding}>
                <Text variant="caption" color="muted">
                  {sectionWords[name][language]}
                </Text>
                <Text variant="small" weight="bold" color={toneOf(finding)}>
                  {findingWords[finding][language]}
                </Text>
              </Touchable>
            ),
        )}
      </Row>
      <AiLabel />
    </Column>
  );
}

const useStyles = themedStyles(({ colors, tint }) => ({
  card: {
    padding: space.inCard,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: tint('primary'),
  },
  // About the height of the three lines, so that little moves under the reader when they come.
  lines: { minHeight: 112, justifyContent: 'center' },
  step: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: tint('primary', 0.28) },
  done: { backgroundColor: colors.primary },
  finding: {
    flexGrow: 1,
    flexBasis: 116,
    minHeight: size.touch,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
}));
