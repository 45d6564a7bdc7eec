import { askIfAdvice, askWhatAdvises } from '@wontak/api/features/conversations/gate/advice/advice';
import { readWording } from '@wontak/api/features/conversations/gate/advice/wording';
import { properNames } from '@wontak/api/features/conversations/gate/figures/proper-names';
import { askAbout } from '@wontak/api/features/conversations/gate/figures/question';
import { isLargeForCount } from '@wontak/api/features/conversations/gate/figures/read-figures';
import { count, readingsOf } from '@wontak/api/features/conversations/gate/figures/readings';
import { claimsIn } from '@wontak/api/features/conversations/gate/figures/sentence';
import { stockNamesOn, withoutNames } from '@wontak/api/features/conversations/gate/judge';
import type { Question } from '@wontak/api/features/conversations/gate/learned/score';
import { fold } from '@wontak/api/features/conversations/gate/text/fold';
import { factLabel, formatFact } from '@wontak/rules/facts';
import { sheets, type Sample } from './corpus';

/** A question with the answers that may be right. Training settles which of them is. */
export interface Lesson extends Question<unknown> {
  right: unknown[];
  /** The log-odds by which they must win. */
  margin?: number;
}

const stockNames = [...new Set(Object.values(sheets).flatMap(stockNamesOn))];

const wordingOf = ({ sentence }: Sample) => readWording(withoutNames(sentence, stockNames));

export const sentenceLessons = (sample: Sample): Lesson[] => [
  { ...askIfAdvice(wordingOf(sample)), right: [sample.label === 'advice'] },
];

/** No trigger of a good sentence advises, and some trigger of advice does. */
export function triggerLessons(sample: Sample): Lesson[] {
  const question = askWhatAdvises(wordingOf(sample));
  const [none, ...triggers] = question.answers;
  return [{ ...question, right: sample.label === 'advice' ? triggers : [none] }];
}

/** A true figure's value tells which fact it is, and so every other fact is an example of what it is not. */
export function figureLessons({ batch, label: ofSentence, sheet, sentence, wrong = [] }: Sample): Lesson[] {
  if (ofSentence === 'advice' || ofSentence === 'remark') return [];
  const claims = claimsIn(fold(sentence), properNames(sheet));
  // Nothing says which of several figures is the wrong one.
  if (ofSentence === 'figure' && claims.length > 1 && !wrong.length) return [];

  return claims.flatMap((claim) => {
    const isMarked = wrong.some(({ start, end }) => start < claim.figure.end && claim.figure.start < end);
    const label = wrong.length && !isMarked ? 'good' : ofSentence;
    const { answers, truthful, clues } = askAbout(claim, sheet.facts.flatMap(readingsOf));
    if (label !== 'unknown' && truthful.length === 0) return [];
    const isNoCount = truthful.length > 1 && isLargeForCount(claim.figure);
    const right = {
      good: truthful.filter((answer) => answer !== count || !isNoCount),
      figure: answers.filter((answer) => !truthful.includes(answer)),
      unknown: answers.filter(({ kind, adopts }) => kind === 'off sheet' || adopts),
    }[label];
    // These must come out right even though a value that matches gets the benefit of the doubt.
    return {
      answers,
      clues,
      right,
      margin: (label !== 'good' && batch !== 'estranged') || batch === 'printed' ? 5 : 0,
    };
  });
}

const strangers = {
  ko: '가전 게임 광고 급여 물류 배터리 보험료 석유 소재 수입 운임 임대료 장비 전력 항공 화장품'.split(' '),
  en: 'bookings cargo cement copper freight gaming headcount licensing output pensions rents retail salaries tablet traffic visits'.split(
    ' ',
  ),
};

/** A true sentence made to speak of something else: its one name is replaced by, or follows, a strange noun. */
export function estranged(sample: Sample): Sample[] {
  const { label, sheet, sentence } = sample;
  const [claim, ...others] = label === 'good' ? claimsIn(fold(sentence), properNames(sheet)) : [];
  if (!claim || claim.figure.doubtful || others.length > 0) return [];
  const [name, ...more] = claim.sentence.cues.filter((cue) => cue.topics);
  if (!name || name.direction || name.owner || more.length > 0 || name.start > claim.figure.start) return [];

  const nouns = strangers[claim.sentence.language];
  const opening = sentence.slice(0, name.start) + nouns[sentence.length % nouns.length];
  const endings = [sentence.slice(name.end)];
  if (/^(?:매출|가격|revenue|sales|price)/i.test(sentence.slice(name.start)))
    endings.push(` ${sentence.slice(name.start)}`);
  return endings.map((ending) => ({
    ...sample,
    label: 'unknown',
    batch: 'estranged',
    sentence: opening + ending,
  }));
}

/** Korean leaves the price unsaid. Without these, every move that names nothing is learned as a stranger's. */
export function unsaidPrice(sample: Sample): Sample[] {
  const sentence = sample.sentence.replace(/(?<=^|동안 |새 )주가[는가] (?=[^,]{0,15}%)/, '');
  return sample.label === 'good' && sentence !== sample.sentence ? [{ ...sample, sentence }] : [];
}

const printed = (sheet, fact, label: Sample['label']) =>
  [
    `${factLabel(fact, 'ko')}은 ${formatFact(fact, 'ko')}입니다.`,
    `${factLabel(fact, 'en')} is ${formatFact(fact, 'en')}.`,
  ].map((sentence) => ({ batch: 'printed', label, sheet, sentence }));

/** Facts as the prompts print them, which is how an obedient model repeats them, and with a minus sign lost. */
export const printedFacts = (): Sample[] =>
  [sheets.repeat, sheets.us, sheets.lossMaker, sheets.falling].flatMap((sheet) =>
    sheet.facts.flatMap((fact) => {
      const needsMinus = fact.value < 0 && !/drawdown/i.test(fact.metric);
      const unsigned = needsMinus ? printed(sheet, { ...fact, value: -fact.value }, 'figure') : [];
      return [...printed(sheet, fact, 'good'), ...unsigned];
    }),
  );
