import type { Fact, Headline } from '@wontak/contracts/facts';
import { fold } from '../text/fold';
import { matcher } from '../text/phrases';
import type { Claim } from './claims';
import { describes } from './fact-fit';
import { readFigures, type Figure } from './read-figures';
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

/** Enough of each word to know it again under another ending. */
const stems = (text: string) => text.match(/(?<![가-힣\d])[가-힣]{2}|\b[a-z]{4}/g) ?? [];

/** Finds whose words a figure repeats. The texts are read only when a figure first needs them. */
export function createQuoteFinder(userTexts: string[], headlines: Headline[], facts: Fact[]) {
  let quotable: { source: Source; text: string; figures: Figure[] }[] | undefined;
  const read = (source: Source, words: string) => {
    const text = fold(words);
    return { source, text, figures: readFigures(text) };
  };

  return (claim: Claim): Source | undefined => {
    quotable ??= [
      ...headlines.map(({ title }, headlineIndex) => read({ kind: 'headline', headlineIndex }, title)),
      ...userTexts.map((text) => read({ kind: 'user' }, text)),
    ];
    const { figure, sentence } = claim;
    const isSame = ({ size, unit }: Figure) =>
      sameSize(size, figure.size) && (!unit || !figure.unit || unit === figure.unit);

    return quotable.find(({ source, text, figures }) => {
      if (!figures.some(isSame)) return false;
      if (attributions[source.kind].test(sentence.text)) return true;
      // Without saying whose it is, it must be about the same thing, and not one that the sheet knows better.
      const spoken: string[] = stems(sentence.text);
      return (
        !facts.some((fact) => describes(claim, fact)) && stems(text).some((stem) => spoken.includes(stem))
      );
    })?.source;
  };
}
