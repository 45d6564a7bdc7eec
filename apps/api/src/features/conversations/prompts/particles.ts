import { josa, numberToHangul } from 'es-hangul';

export type Particle = Parameters<typeof josa>[1];

/** A particle follows the sound, so a figure is read aloud first: 14.1% ends in 퍼센트, and $58.40 in 달러. */
function spokenEnding(text: string) {
  const word = text.replace(/[^\p{L}\d%]+$/u, '');
  if (/%p?$/.test(word)) return '퍼센트';
  if (/\$[\d,.]+$/.test(word)) return '달러';
  return /\d$/.test(word) ? numberToHangul(Number(word.at(-1))) : word;
}

export function withParticle(text: string, particle: Particle) {
  const ending = spokenEnding(text);
  // `josa` reads initials such as PER aloud, which `josa.pick` does not, but it gives nothing for no word.
  return text + (josa(ending, particle).slice(ending.length) || josa.pick(text, particle));
}
