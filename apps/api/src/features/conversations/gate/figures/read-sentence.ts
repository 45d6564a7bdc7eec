import type { Topic } from '../words/topics';
import { isAbout, readClaims, type Claim } from './claims';
import { readCues } from './cues';
import type { ProperNames } from './proper-names';
import { readFigures } from './read-figures';
import { Sentence } from './sentence';

/** What is commonly given as a bare number. */
const unitless: Topic[] = ['rsi', 'macd', 'signal', 'pbr'];
const multiples: Topic[] = ['per', 'pbr', 'volume', 'beta', 'average', 'debt', 'volatility'];

/** A plural, or Hangul that is no particle, makes a count of the number before it: 40 countries, 14인치. */
const countedThing = /^(?: [a-z]{3,}s\b|(?![은는이가을를로으에예입대선까도와과라였])[가-힣])/;

/** "RSI는 72" and "자산의 절반" state something; "3 of us", "tested three times" and "절반만 맞아요" do not. */
function isFigure(claim: Claim) {
  const { figure, sentence, names, tie } = claim;
  if (!figure.doubtful) return true;
  const written = sentence.text.slice(figure.start, figure.end);
  if (/ed$|fold|배|토막/.test(written)) return names.length > 0;
  if (figure.unit === 'multiple') return tie !== 'carried' && isAbout(claim, multiples);
  if (figure.rough) return tie === 'tight' && !isAbout(claim, ['stock']);

  const isSmall = figure.size <= 12;
  if (isSmall && !/\d/.test(written)) return false;
  if (tie === 'carried') return !isSmall && !sentence.precedes(figure, countedThing);
  return (
    !isSmall || isAbout(claim, unitless) || (tie === 'tight' && !isAbout(claim, ['stock'])) || claim.isChange
  );
}

/** Every figure that a folded sentence states, with what it says of each. */
export function claimsIn(folded: string, names: ProperNames): Claim[] {
  const written = readFigures(folded);
  if (written.length === 0) return [];
  const { text, cues } = readCues(folded, names);
  const claims = readClaims(
    new Sentence(
      text,
      cues,
      written.filter(({ start }) => text[start] !== '□'),
    ),
  );
  const figures = claims.filter(isFigure).map(({ figure }) => figure);
  // A number that is no figure must not stand between a real one and its name.
  return figures.length === claims.length ? claims : readClaims(new Sentence(text, cues, figures));
}
