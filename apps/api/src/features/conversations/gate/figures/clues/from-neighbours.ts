import { both, hash } from '../../learned/feature';
import type { Clue } from '../../learned/score';
import { aspects, type Reading } from '../readings';
import type { Claim } from '../sentence';
import { distanceOf, gapOf, stem, wordsBetween } from './features';

/** Another figure of the sentence, with the facts that have its value. */
export interface Neighbour {
  at: number;
  matches: Reading[];
}

const timeOf = ({ age, name }: Reading) => age ?? name.window ?? name.over;

function fromNeighbour(claim: Claim, { at, matches }: Neighbour): Clue<Reading>[] {
  const [match] = matches;
  if (!match) return [];
  const side = hash(claim.sentence.language, hash(at < claim.at ? 'earlier' : 'later'));
  const between = wordsBetween(claim, at);
  const place = [side, both(side, distanceOf(between)), gapOf(between, side)];
  const link = place.concat(
    aspects.map(({ key }) => both(hash(key, side), Number(between.some(({ cue }) => cue?.[key])))),
    between.length > 4 ? [] : between.map((word) => stem(word, side)),
  );
  const shares = (reading: Reading, trait: (reading: Reading) => unknown) =>
    !reading.adopts && trait(reading) && matches.some((each) => trait(each) === trait(reading));
  return [
    { features: place.map((each) => hash(match.kind, each)), bearing: ({ kind }) => kind },
    { features: link.map((each) => hash(match.age ?? '', each)), bearing: ({ age }) => age },
    { features: link, bearing: (reading) => (shares(reading, timeOf) ? 'same time' : undefined) },
    {
      features: link,
      bearing(reading) {
        if (shares(reading, ({ name }) => name)) return 'same metric';
        return shares(reading, ({ fact, name }) => fact && name.topics[0]) ? 'same topic' : undefined;
      },
    },
  ];
}

/** In "12.6x against 17.2x" and "from 7.2% to 4.0% to 2.9%", each figure tells what the next one is. */
export function fromNeighbours(claim: Claim, others: Neighbour[]): Clue<Reading>[] {
  const stated = others
    .flatMap(({ matches }) => (matches.length === 1 ? matches : []))
    .map(({ fact }) => fact);
  const nearest = [others.findLast(({ at }) => at < claim.at), others.find(({ at }) => at > claim.at)];
  return [
    {
      features: [hash('stated')],
      bearing: ({ fact }) => (stated.includes(fact) ? 'stated already' : undefined),
    },
    ...nearest.flatMap((other) => (other ? fromNeighbour(claim, other) : [])),
  ];
}
