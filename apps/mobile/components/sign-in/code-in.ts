import { SIGN_IN_CODE_DIGITS } from '@wontak/contracts/sign-in';

const wholeCode = new RegExp(`(?<!\\d)\\d{${SIGN_IN_CODE_DIGITS}}(?!\\d)`);

/** The code, or as much of it as there is, in what was typed or pasted: perhaps a whole line of the mail. */
export function codeIn(typed: string) {
  const text = typed.normalize('NFKC');
  return wholeCode.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_DIGITS);
}
