const replacements: [mark: RegExp, kept: string][] = [
  // Invisible characters could hide a word from the checks, and PostgreSQL refuses some of them.
  [/(?!\s)[\p{Cc}\p{Cf}\p{Cs}]/gu, ''],
  [/```[a-z]*/gi, ''],
  // A prompt's tag that is spoken of, as in "listed in <facts>", is a word of its sentence.
  [/(?<=[a-z] )<(facts|missing)>|<(facts|missing)>(?=[에의를])/g, '$1$2'],
  // HTML tags, echoes of the prompt's own, and a chat template's own tokens, such as <|im_end|>.
  [/<\/?[a-z][a-z0-9_]{0,20}(?: \w{1,20}="[^"<>]{0,40}"){0,4} ?\/?>|<\|\w{1,30}\|>/gi, ''],
  [/!?\[([^[\]]{0,200})\]\([^()\s]{0,300}\)/g, '$1'],
  // Headings, quotations, bullets and list numbers.
  [/^\s*(?:(?:#{1,6}|>|[-+*•]|\*{0,2}\d{1,2}[.)])\s+){1,4}/, ''],
  [/[*`]+|~~|-{3,}|(?<![a-z0-9])_+|_(?![a-z0-9])/gi, ''],
  [/[\s|]{2,}|[^\S ]|\|/g, ' '],
];

/** A sentence as the reader will see it. */
export const toPlainText = (sentence: string) =>
  replacements
    .reduce((text, [mark, kept]) => text.replace(mark, kept), sentence)
    .normalize('NFC')
    .trim();
