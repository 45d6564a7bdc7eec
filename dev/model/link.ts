import type { Dossier } from './dossier';
import { leadInto, write, type Wording } from './wording';

const turningDown: Wording = ['다만', '[That said,|Then again,]'];
const turningUp: Wording = ['그래도', '[Still,|Even so,]'];

/** The sentences in order, with a linking word wherever the argument changes direction. */
export function linkSentences(
  claims: { sentence: string; lean: number }[],
  dossier: Dossier,
  leanBefore = 0,
) {
  let previous = leanBefore;
  return claims.map(({ sentence, lean }) => {
    const turns = lean * previous < 0;
    previous = lean || previous;
    return turns ? leadInto(write(lean > 0 ? turningUp : turningDown, dossier), sentence) : sentence;
  });
}
