import type { FactSheet } from '@wontak/contracts/facts';
import { fold } from '../text/fold';
import type { Phrases } from '../text/phrases';
import { vocabulary, type Span } from '../text/vocabulary';
import { directionWords, type Direction } from '../words/directions';
import { metricNames, ownerOfFact } from '../words/metric-names';
import {
  periodWords,
  readNumberedTimes,
  stretchWords,
  type ReportPeriod,
  type Stretch,
} from '../words/times';
import { ownerWords, topicWords, type Topic } from '../words/topics';

/** A word that says something about the figures near it. 순매도 is both a topic and a direction. */
export interface Cue extends Span {
  topics?: Topic[];
  /** An `Owner`, or the subject of a fact. */
  owner?: string;
  stretch?: Stretch;
  /** The time that is part of a topic's name. */
  window?: Stretch;
  period?: ReportPeriod;
  direction?: Direction;
}
type Meaning = Omit<Cue, keyof Span>;

const lists = <Key extends string>(words: Record<Key, Phrases>, meaning: (key: Key) => Meaning) =>
  (Object.keys(words) as Key[]).map((key): [Meaning, Phrases] => [meaning(key), words[key]]);

const findPhrases = vocabulary([
  ...lists(topicWords, (topic) => ({ topics: [topic] })),
  ...lists(ownerWords, (owner) => ({ owner })),
  ...lists(stretchWords, (stretch) => ({ stretch })),
  ...lists(periodWords, (period) => ({ period })),
  ...(['moves', 'grows', 'stands'] as const).flatMap((manner) =>
    lists(directionWords[manner], (way) => ({ direction: { manner, sign: way === 'up' ? 1 : -1 } })),
  ),
]);

/** The proper names on a sheet, folded and longest first, with what a mention of each means. */
export function properNames({ stock, facts }: FactSheet) {
  const names = new Map<string, Meaning>();
  for (const fact of facts) {
    if (fact.subject)
      names.set(fold(fact.subject), { owner: ownerOfFact(fact) ?? metricNames[fact.metric].implies });
  }
  // "Samsung" will do for Samsung Electronics. A ticker of a letter or two is also an English word.
  for (const name of [stock?.name, stock?.englishName, stock?.englishName?.split(/[ ,]/)[0], stock?.symbol]) {
    if (name && !/^(?:\w{1,2}|the)$/i.test(name)) names.set(fold(name), { topics: ['stock'] });
  }
  return [...names].sort(([a], [b]) => b.length - a.length);
}
export type ProperNames = ReturnType<typeof properNames>;

function toCue({ start, end }: Span, meanings: Meaning[]) {
  const cue: Cue = {
    start,
    end,
    topics: undefined,
    owner: undefined,
    stretch: undefined,
    window: undefined,
    period: undefined,
    direction: undefined,
  };
  for (const { topics, owner, stretch, period, direction } of meanings) {
    if (topics) cue.topics = cue.topics?.concat(topics) ?? topics;
    cue.owner ??= owner;
    cue.stretch ??= stretch;
    cue.period ??= period;
    cue.direction ??= direction;
  }
  return cue;
}

/** Words that only finish the name before them: 순이익 *증가율*, 60일선 *지지*, RSI *지수*, exchange *rate*. */
const nameEnding =
  /^(?:의? ?(?:비율|성장|증가|증감|감소|상승|하락|변동|등락|지수|가격|지지|저항)|[ -](?:growth|rate|ratio|change|move|gain|price|support|resistance|index))/;
const windowed: Topic[] = ['average', 'high', 'low'];

function joinNames(text: string, cues: Cue[]) {
  cues.forEach((cue, index) => {
    const before = cues[index - 1];
    if (cue.topics?.some((topic) => windowed.includes(topic))) {
      const time = [cue, before, cues[index + 1]].find(
        (near) => near?.stretch && near.start <= cue.start && near.end + 2 >= cue.start,
      );
      cue.window = time?.stretch;
      if (time) [time.stretch, cue.start] = [undefined, time.start];
    }
    if (!before?.topics || before.topics.includes('stock') || cue.start - before.end > 2) return;
    if (nameEnding.test(text.slice(before.end, cue.end)) && !cue.topics?.includes('volatility')) {
      cue.topics = cue.owner = undefined;
    }
  });
}

/** A sentence's cues in order, and the sentence without its proper names, whose digits are no figures. */
export function readCues(folded: string, names: ProperNames) {
  const cues: Cue[] = [];
  const text = names.reduce(
    (rest, [name, meaning]) =>
      rest.includes(name)
        ? rest.replaceAll(name, (_, start: number) => {
            const end = start + name.length;
            if (/[a-z\d]/.test(rest.charAt(start - 1) + rest.charAt(end))) return name;
            cues.push(toCue({ start, end }, [meaning]));
            return '□'.repeat(name.length);
          })
        : rest,
    folded,
  );
  for (const time of readNumberedTimes(text)) cues.push(toCue(time, [time]));
  for (const phrase of findPhrases(text)) cues.push(toCue(phrase, phrase.meanings));
  cues.sort((a, b) => a.start - b.start);
  joinNames(text, cues);
  return { text, cues };
}
