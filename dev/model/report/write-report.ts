import type { Dossier } from '../dossier';
import { readSection, type SectionTask } from '../read-prompt';
import { concentration, sectors } from './account';
import { earnings } from './earnings';
import { writeFactors } from './factors';
import { briefOf, writeBeats } from './line';
import { cash, currency } from './money';
import { peers } from './peers';
import { performance, valuation } from './price';
import { risks } from './risks';
import { portfolioSummary, stockSummary } from './summaries';

const readings = { earnings, valuation, performance, peers, risks, concentration, sectors, currency, cash };

export function writeSection(dossier: Dossier, { section, finding = '' }: SectionTask, prompt: string) {
  const brief = briefOf(dossier, [finding]);
  return (section === 'factors' ? writeFactors(brief, prompt) : writeBeats(readings[section], brief)).join(
    ' ',
  );
}

export function writeReportSummary(dossier: Dossier, prompt: string) {
  const findings = readSection(prompt, 'report').flatMap((line) => line.match(/^- \w+ \((\w+)\)/)?.[1] ?? []);
  return writeBeats(dossier.name ? stockSummary : portfolioSummary, briefOf(dossier, findings)).join(' ');
}
