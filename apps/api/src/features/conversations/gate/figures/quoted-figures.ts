import type { Fact, FactSheet } from '@wontak/contracts/facts';
import { fold } from '../text/fold';
import { matcher } from '../text/phrases';
import { metricNames } from '../words/metric-names';
import type { ProperNames } from './proper-names';
import type { Figure } from './read-figures';
import { claimsIn, mentions, signOf, type Claim } from './sentence';
import { sameSize } from './value-fit';

type Source = { kind: 'user' } | { kind: 'headline'; headlineIndex: number };

const attributions = {
  user: matcher([
    '메모|노트|질문|말씀|{하|으|보|사|주|두|쓰|파|잡으|적으}{신|셨|시는}',
    "you {_ |}{said|say|wrote|noted|mentioned|mention|asked|ask|bought|paid|sold|set|told|quoted|cited|heard|plan|planned|want|wanted|hope|expect|entered|gave}|you{'re| are} {asking|hoping|worried|aiming}",
    'your {own |}{note|notes|question|message|figure|number|goal|plan|limit|entry|cost|average|purchase|estimate|rule}',
  ]),
  headline: matcher([
    '뉴스|기사|보도|소식|헤드라인|제목|언론|발표|공시|따르면|전했|전해|다는|라는|다고',
    '{headline|report|article|announcement}{s|}|news|reported|reportedly|announced|according to|story|says|said|press',
  ]),
};

/** Agreeing with a figure makes it the speaker's own. */
const endorsement = matcher([
  "{말씀|하신|신} 대로|말씀처럼|맞아요|맞습니다|as you {said|say|noted|mentioned}|you{'re| are} right|indeed",
]);

/** Enough of each word to know it again under another ending. */
const stems = (text: string) => text.match(/(?<![가-힣\d])[가-힣]{2}|\b[a-z]{4}/g) ?? [];

const isSame = (a: Figure, b: Figure) =>
  sameSize(a.size, b.size) && (!a.unit || !b.unit || a.unit === b.unit);

function repeats(claim: Claim, original: Claim, { kind }: Source, meant?: Fact) {
  if (!isSame(claim.figure, original.figure) || signOf(claim) * signOf(original) < 0) return false;
  const { text, cues } = claim.sentence;
  const isAttributed = attributions[kind].test(text);
  const topics = meant ? metricNames[meant.metric].topics : [];
  // Where the sheet knows better, the figure stands only as what somebody said of that same thing.
  if (mentions(cues, topics)) {
    const isSameThing = topics.includes('stock') || mentions(original.sentence.cues, topics);
    return isAttributed && isSameThing && !endorsement.test(text);
  }
  const spoken: string[] = stems(text);
  return (
    isAttributed ||
    (kind === 'user' && mentions(cues, ['profit'])) ||
    stems(original.sentence.text).some((stem) => spoken.includes(stem))
  );
}

/** Finds whose words a figure repeats, given the fact that it would be taken for. */
export function createQuoteFinder({ headlines }: FactSheet, userTexts: string[], names: ProperNames) {
  // The texts are read only when a figure first needs them.
  let quotable: { source: Source; claims: Claim[] }[] | undefined;
  const read = (source: Source, text: string) => ({ source, claims: claimsIn(fold(text), names) });

  return (claim: Claim, meant?: Fact): Source | undefined => {
    quotable ??= [
      ...headlines.map(({ title }, headlineIndex) => read({ kind: 'headline', headlineIndex }, title)),
      ...userTexts.map((text) => read({ kind: 'user' }, text)),
    ];
    return quotable.find(({ source, claims }) =>
      claims.some((original) => repeats(claim, original, source, meant)),
    )?.source;
  };
}
