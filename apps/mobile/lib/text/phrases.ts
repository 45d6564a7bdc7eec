/** It moves to the next line in one piece. */
export const unbroken = (phrase: string) => phrase.replaceAll(' ', '\u00a0');

/** Joins short phrases with dots, so that a line breaks between them and never inside one. */
export const joinPhrases = (...phrases: (string | false | null | undefined)[]) =>
  phrases.flatMap((phrase) => (phrase ? unbroken(phrase) : [])).join('\u00a0· ');
