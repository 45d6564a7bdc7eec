import type { CitedText } from '@wontak/contracts/citations';
import type { Conversation } from '@wontak/contracts/conversations';
import type { Outline } from '@wontak/contracts/reports';
import { personalFilter } from '@wontak/rules/personal-sentences';
import { findingWords, sectionWords } from '@wontak/rules/reports';
import { useLanguage } from '@/lib/text/i18n';
import { useAsOf } from '@/lib/text/time-labels';
import { block, ShareSheet, type ShareChoice } from '../conversation/ShareSheet';
import { useAnalysisText } from './text';

interface ShareReportProps {
  title: string;
  report: Conversation;
  outline: Outline;
  onClose(): void;
}

export function ShareReport({ title, report, outline: { kind, sections }, onClose }: ShareReportProps) {
  const t = useAnalysisText();
  const asOfLabel = useAsOf();
  const language = useLanguage();
  const { symbol, sheet, messages, summary = [] } = report;

  function compose({ length, withPersonal }: ShareChoice) {
    // Every sentence about a portfolio is personal, so only its findings go out unasked.
    const findingsOnly = kind === 'portfolio' && !withPersonal;
    const impersonal = findingsOnly ? () => '' : personalFilter(report);
    const say = withPersonal ? ({ text }: CitedText) => text : impersonal;
    const findings = sections.flatMap(({ name, finding }) =>
      finding ? `${sectionWords[name][language]}: ${findingWords[finding][language]}` : [],
    );
    const readings = sections.map(({ name }) =>
      block(sectionWords[name][language], messages.filter(({ section }) => section === name).map(say)),
    );
    return [
      asOfLabel(sheet.asOf),
      block(t('sharedSummary'), summary.map(say), '• '),
      findings.join('\n'),
      ...(length === 'full' ? readings : []),
      findingsOnly && t('figuresLeftOut'),
    ]
      .filter(Boolean)
      .join('\n\n');
  }

  return (
    <ShareSheet
      heading={symbol ? `${title} (${symbol})` : title}
      fileName={`wontak-${symbol ?? 'portfolio'}-analysis.txt`}
      compose={compose}
      onClose={onClose}
    />
  );
}
