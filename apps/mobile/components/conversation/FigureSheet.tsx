import type { Citation } from '@wontak/contracts/citations';
import type { Language } from '@wontak/contracts/common';
import type { Fact, FactSheet } from '@wontak/contracts/facts';
import { factLabel, factPeriod, factSource, findFact, formatFact, metrics } from '@wontak/rules/facts';
import { formatMoment } from '@wontak/rules/format-date';
import { router } from 'expo-router';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { themedStyles } from '@/lib/theme';
import { useLanguage } from '@/lib/text/i18n';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Pill } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useConversationText } from './text';

/** A fact by its id, or a citation with the words that it marks. */
type Figure = { kind: 'fact'; factId: string; written?: string } | (Citation & { written: string });

type Sources = Pick<FactSheet, 'facts' | 'headlines'>;

const ExplainContext = createContext<(figure: Figure) => void>(() => undefined);

export const useExplainFigure = () => useContext(ExplainContext);

export const openEvidence = (conversationId: string) => router.navigate(`/evidence/${conversationId}`);

/** For where the period is shown apart. */
export const undatedLabel = (fact: Fact, language: Language) =>
  fact.subject ? factLabel(fact, language) : metrics[fact.metric].label[language];

interface FigureSourceProps {
  sheet: Sources | null;
  /** When given, the sheet leads on to this conversation's evidence. */
  conversationId?: string | null;
}

/** Lets every figure below it open its meaning, value, period and source. */
export function FigureSource({
  sheet,
  conversationId,
  children,
}: FigureSourceProps & { children: ReactNode }) {
  const t = useConversationText();
  const [figure, setFigure] = useState<Figure>();
  const close = () => setFigure(undefined);
  return (
    <ExplainContext value={setFigure}>
      {children}
      {figure && sheet && (
        <FigureSheet figure={figure} sheet={sheet} onClose={close}>
          {!!conversationId && (
            <Button
              kind="outline"
              label={t('allEvidence')}
              onPress={() => {
                close();
                openEvidence(conversationId);
              }}
            />
          )}
        </FigureSheet>
      )}
    </ExplainContext>
  );
}

function useExplanation(figure: Figure, sheet: Sources) {
  const t = useConversationText();
  const language = useLanguage();
  const fact = figure.kind === 'fact' && findFact(sheet, figure.factId);
  if (fact)
    return {
      title: undatedLabel(fact, language),
      value: formatFact(fact, language),
      meaning: metrics[fact.metric].meaning[language],
      origin: { period: factPeriod(fact, language), source: factSource(fact, language) },
    };
  const headline = figure.kind === 'headline' && sheet.headlines[figure.headlineIndex];
  if (headline)
    return {
      title: t('fromHeadline'),
      value: figure.written,
      meaning: `“${headline.title}”`,
      origin: { period: formatMoment(headline.publishedAt, language), source: headline.outlet },
    };
  return { title: t('fromUser'), value: figure.written, meaning: t('fromUserHelp') };
}

interface FigureSheetProps {
  figure: Figure;
  sheet: Sources;
  onClose(): void;
  children: ReactNode;
}

function FigureSheet({ figure, sheet, onClose, children }: FigureSheetProps) {
  const t = useConversationText();
  const styles = useStyles();
  const { title, value, meaning, origin } = useExplanation(figure, sheet);
  const standing =
    figure.kind === 'fact' ? (
      <Pill tone="positive" icon="checkmark-circle" label={t('matchesData')} />
    ) : (
      <Pill label={t('quoted')} />
    );
  return (
    <Sheet open title={title} accessory={!!figure.written && standing} onClose={onClose}>
      <Column gap={8}>
        <Text variant="hero" tabular>
          {value}
        </Text>
        <Text>{meaning}</Text>
      </Column>
      {origin && (
        <RowGroup style={styles.origin}>
          {(['period', 'source'] as const).map((line) => (
            <Row key={line} gap={16} style={styles.line}>
              <Text variant="small" color="muted">
                {t(line)}
              </Text>
              <Text weight="semibold" color="heading" align="right" style={styles.value}>
                {origin[line]}
              </Text>
            </Row>
          ))}
        </RowGroup>
      )}
      {children}
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  origin: { backgroundColor: colors.page },
  line: { paddingVertical: 13 },
  value: { flex: 1 },
}));
