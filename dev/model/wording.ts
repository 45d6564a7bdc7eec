import { withParticle, type Particle } from '@wontak/api/features/conversations/prompts/particles';
import { hash } from 'node:crypto';
import type { Dossier } from './dossier';

/**
 * One sentence in both languages. `[a|b]` is a choice that varies by stock, `{rsi14}` a figure as printed,
 * `{~return3m}` one without its sign, and `{rsi14:로}` one followed by the right form of a particle.
 */
export type Wording = readonly [ko: string, en: string];

const particles: Record<string, Particle> = {
  가: '이/가',
  를: '을/를',
  는: '은/는',
  로: '으로/로',
  라: '이라/라',
  예요: '이에요/예요',
};

const blank = /\{(~?)(\w+)(?::(.+?))?\}/g;

/** Whether the prompt holds every figure that the sentence needs. */
export const canWrite = (wording: Wording, { printed }: Dossier) =>
  [...wording.join().matchAll(blank)].every(([, , name = '']) => name in printed);

/** From 0 up to 1, and always the same for one matter in one debate. A repeat debate draws afresh. */
export const chance = (matter: string, { name, lastDebate }: Dossier) =>
  hash('sha1', name + lastDebate + matter, 'buffer').readUInt8() / 256;

export function write(wording: Wording, dossier: Dossier, words: Record<string, string> = {}) {
  return wording[dossier.language === 'ko' ? 0 : 1]
    .replace(/\[(.+?)\]/g, (_, choice: string) => {
      const options = choice.split('|');
      return options[Math.floor(chance(choice, dossier) * options.length)] ?? '';
    })
    .replace(blank, (_, unsigned: string, name: string, ending = '') => {
      const printed = words[name] ?? dossier.printed[name] ?? '';
      const text = unsigned ? printed.replace(/^[+−]/, '') : printed;
      const particle = particles[ending];
      return particle ? withParticle(text, particle) : text;
    });
}

/** Puts a word such as "But" before a sentence, keeping the capitals of RSI and I. */
export const leadInto = (link: string, sentence: string) =>
  `${link} ${sentence.replace(/^(A\b|[A-Z](?=[a-z]))/, (capital) => capital.toLowerCase())}`;

/** Whether `speech` holds the sentence, with or without a linking word before it. */
export const holds = (speech: string, sentence: string) => speech.includes(sentence.slice(1));
