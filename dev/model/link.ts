import type { Dossier } from './dossier';
import { leadInto, write, type Wording } from './wording';

const turningDown: Wording = ['다만', '[That said,|However,]'];
const turningUp: Wording = ['그래도', '[Still,|Even so,]'];

/** A sentence that already turns on a "but" reads badly behind another linking word. */
export const linked = (link: Wording, sentence: string, dossier: Dossier) =>
  /지만|, but /.test(sentence) ? sentence : leadInto(write(link, dossier), sentence);

/** The sentences in order, with a linking word wherever the argument changes direction. */
export function linkSentences(
  claims: { sentence: string; lean: number }[],
  dossier: Dossier,
  leanBefore = 0,
) {
  let previous = leanBefore;
  return claims.map(({ sentence, lean }) => {
    const turns = lean * previous < -0.1;
    previous = lean || previous;
    return turns ? linked(lean > 0 ? turningUp : turningDown, sentence, dossier) : sentence;
  });
}
