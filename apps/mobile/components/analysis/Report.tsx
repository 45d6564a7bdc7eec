import type { CitedText } from '@wontak/contracts/citations';
import type { Conversation } from '@wontak/contracts/conversations';
import type { Outline, SectionName } from '@wontak/contracts/reports';
import { sentencesOf } from '@wontak/rules/sentences';
import { useRef, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { draftOf, type Run } from '@/lib/store/runs';
import { useCommonText } from '@/lib/text/common-text';
import { CheckingCard, FailureCard } from '../conversation/RunOutcome';
import { pageStyles } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { LeftOut } from './LeftOut';
import { PortfolioExhibit } from './PortfolioExhibit';
import { Reading } from './Reading';
import { ReportSummary } from './ReportSummary';
import { SectionCard } from './SectionCard';
import { StartAnalysisButton } from './StartAnalysisButton';
import { StockExhibit } from './StockExhibit';
import { useAnalysisText } from './text';
import { Watched } from './Watched';

interface ReportProps {
  shown: Run | Conversation;
  outline: Outline;
  summary?: CitedText[];
  /** The actions at its end. */
  children: ReactNode;
}

export function Report({ shown, outline, summary, children }: ReportProps) {
  const t = useAnalysisText();
  const common = useCommonText();
  const { sheet, messages, status, failure } = shown;
  const draft = draftOf(shown);
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const page = useRef<View>(null);
  const cards = useRef<Partial<Record<SectionName, View | null>>>({});

  function scrollTo(name: SectionName) {
    if (page.current)
      cards.current[name]?.measureLayout(page.current, (_, y) => scroller.current?.scrollTo({ y, animated }));
  }

  return (
    <ScreenScroll ref={scroller}>
      <View ref={page} collapsable={false} style={pageStyles.cards}>
        {failure ? (
          <FailureCard title={t('failed')} failure={failure}>
            <StartAnalysisButton symbol={sheet.stock?.symbol} label={common('retry')} />
          </FailureCard>
        ) : status === 'checking' ? (
          <CheckingCard />
        ) : (
          <ReportSummary
            asOf={sheet.asOf}
            sections={outline.sections}
            written={messages.length}
            summary={summary}
            onOpenSection={scrollTo}
          />
        )}
        <LeftOut sheet={sheet} outline={outline} />
        {outline.sections.map(({ name, finding }, index) => {
          const written = messages.find(({ section }) => section === name);
          return (
            <View key={name} collapsable={false} ref={(card) => void (cards.current[name] = card)}>
              <SectionCard number={index + 1} name={name} finding={finding}>
                {outline.kind === 'stock' ? (
                  <StockExhibit name={name} sheet={sheet} outline={outline} />
                ) : (
                  <PortfolioExhibit name={name} sheet={sheet} outline={outline} />
                )}
                <Reading
                  sentences={
                    written ? sentencesOf(written) : draft.filter(({ round }) => round === index + 1)
                  }
                  writing={!written && !failure}
                  asList={name === 'factors'}
                />
                {outline.kind === 'portfolio' && name === 'factors' && <Watched outline={outline} />}
              </SectionCard>
            </View>
          );
        })}
        {children}
      </View>
    </ScreenScroll>
  );
}
