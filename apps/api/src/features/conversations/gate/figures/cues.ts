import { matcher, type Phrases } from '../text/phrases';
import { vocabulary, type Span } from '../text/vocabulary';
import { directionWords, type Direction } from '../words/directions';
import {
  periodWords,
  readNumberedTimes,
  stretchWords,
  type ReportPeriod,
  type Stretch,
} from '../words/times';
import { ownerWords, topicWords, type Topic } from '../words/topics';
import { theStock, type ProperNames } from './proper-names';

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

const findPhrases = vocabulary<Meaning>([
  // Listed only so that its first word is not taken for the closing price.
  [{}, ['close to']],
  ...lists(topicWords, (topic) => ({ topics: [topic] })),
  ...lists(ownerWords, (owner) => ({ owner })),
  ...lists(stretchWords, (stretch) => ({ stretch })),
  ...lists(periodWords, (period) => ({ period })),
  ...(['moves', 'grows', 'stands'] as const).flatMap((manner) =>
    lists(directionWords[manner], (way) => ({ direction: { manner, sign: way === 'up' ? 1 : -1 } })),
  ),
]);

function toCue({ start, end }: Span, meanings: Meaning[]) {
  // One shape for every cue keeps the lookups fast.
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
  /^(?:(?:[와과]?의)? ?(?:이격|괴리|비율|성장|증가|증감|감소|상승|하락|변동|등락|지수|가격|지지|저항)|[ -](?:growth|rate|ratio|change|move|gain|price|support|resistance|index))/;
const landmarks: Topic[] = ['average', 'high', 'low'];
const listLink = /^(?![ □]*(?:the |its )?$)(?:[와과,·/ □]|및|그리고|\b(?:and|the|its)\b){1,12}$/;
export const isLandmark = (cue: Cue) => landmarks.some((topic) => cue.topics?.includes(topic));

/** Makes the 60 of 60일선 part of its name, and gives the name to the rest of "20일, 60일, 120일 이동평균". */
function attachWindows(text: string, cues: Cue[]) {
  for (const name of cues.filter(isLandmark)) {
    const times = cues.filter((cue) => cue.stretch && cue.start <= name.start).reverse();
    const own = times.shift();
    if (!own || own.end + 2 < name.start) continue;
    [name.window, name.start] = [own.stretch, own.start];
    own.stretch = undefined;
    if (own !== name) cues.splice(cues.indexOf(own), 1);

    let { start } = name;
    for (const time of times) {
      if (!listLink.test(text.slice(time.end, start))) break;
      Object.assign(time, { topics: name.topics, window: time.stretch, stretch: undefined });
      start = time.start;
    }
  }
}

function attachEndings(text: string, cues: Cue[]) {
  cues.forEach((cue, index) => {
    const before = cues[index - 1];
    if (!before?.topics || before.topics.includes('stock') || cue.start - before.end > 2) return;
    const isCompound = before.topics.includes('other') && !text.slice(before.end, cue.start).trim();
    if (
      isCompound ||
      (nameEnding.test(text.slice(before.end, cue.end)) && !cue.topics?.includes('volatility'))
    ) {
      cue.topics = cue.owner = undefined;
    }
  });
}

/** "The ₩82,700 high": anywhere else the bare words are adjectives. */
const extremes = (text: string) =>
  [...text.matchAll(/(?<=\d )(?:high|low)\b/g)].map(({ index: start, 0: word }) =>
    toCue({ start, end: start + word.length }, [{ topics: [word === 'high' ? 'high' : 'low'] }]),
  );

const latinWord = /(?<![\w%])([a-z]{3,20})('s |의 )?/g;
const harmlessPossessor = matcher([
  '^{seulgi|neoul|saeum|gaon|firm|business|management|_maker|period|session|that|there|here|what|let|she|who|one}$',
]);

/** Companies called by one word: this one, or, as in "Nvidia's revenue" and "TSMC의 이익률", another. */
function companies(text: string, cues: Cue[], nicknames: string[]) {
  const found: Cue[] = [];
  // With no English name to go by, the stock's own cannot be told from another's.
  if (nicknames.length === 0) return found;
  for (const { index: start, 1: word = '', 2: possesses } of text.matchAll(latinWord)) {
    const isOwn = nicknames.includes(word);
    if (!isOwn && (!possesses || harmlessPossessor.test(word))) continue;
    if (cues.some((cue) => cue.start <= start && start < cue.end)) continue;
    found.push(toCue({ start, end: start + word.length }, [isOwn ? theStock : { owner: 'nobody' }]));
  }
  return found;
}

/** A sentence's cues in order, and the sentence without its proper names, whose digits are no figures. */
export function readCues(folded: string, { names, nicknames }: ProperNames) {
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
  cues.push(...companies(text, cues, nicknames), ...extremes(text));
  cues.sort((a, b) => a.start - b.start);
  attachWindows(text, cues);
  attachEndings(text, cues);
  return { text, cues };
}
