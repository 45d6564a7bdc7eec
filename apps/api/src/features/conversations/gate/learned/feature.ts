/** A feature is a hash of the words and marks that make it up, which is far quicker to look up than a string. */
export type Feature = number;

/** Their combination, in order, cut to 30 bits so that V8 keeps it a small integer. */
export const both = (first: Feature, second: number): Feature =>
  Math.imul(first ^ (first >>> 13) ^ Math.imul(second, 0x9e3779b1), 0x01000193) & 0x3fffffff;

export function hash(text: string, seed: Feature = 1): Feature {
  let feature = seed;
  for (let at = 0; at < text.length; at++) feature = both(feature, text.charCodeAt(at));
  return both(feature, text.length);
}
