import { convertHangulToQwerty } from 'es-hangul';

export const INVITE_CODE_LENGTH = 8;
/** No 0, O, 1, I or L, and only one of each other pair that looks alike. */
export const INVITE_CODE_ALPHABET = '23456789ACDEFHJKMNPQRTVWXY';

const lookAlikes: Record<string, string> = { B: '8', G: '6', S: '5', U: 'V', Z: '2' };
const inLink = /[?&]invite=(\w+)/;
const inSentence = new RegExp(`\\b[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}\\b`);

/** The code in a pasted link or message, or in what was typed, also with the keyboard left in Korean. */
export function readInviteCode(typed: string) {
  const code = inLink.exec(typed)?.[1] ?? inSentence.exec(typed)?.[0] ?? convertHangulToQwerty(typed);
  return code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/./g, (character) => lookAlikes[character] ?? character);
}
