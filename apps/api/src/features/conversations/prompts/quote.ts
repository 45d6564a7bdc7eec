const emailAddress = /[\w.+-]{1,64}@[\w-]+(\.[\w-]+)+/g;
/** Ten or more digits, whole or in groups: an account or phone number, but not a date or an amount. */
const accountNumber =
  /(?<![\d$₩-]|\d[.,])(?!\d{4}-\d\d-\d\d\b(?!-))\d(?:[ -]?\d){9,}(?!\d|[.,]\d| ?(?:원|달러|주|%|won|dollars))/g;
/** As long as a broker's app key, and longer than any word. */
const key = /[\w+/=]{32,}/g;

/** One line of at most `maxLength` characters. */
export function shorten(text: string, maxLength: number) {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return line.length <= maxLength ? line : `${line.slice(0, maxLength - 1).replace(/\p{Cs}$/u, '')}…`;
}

/**
 * Text that someone else wrote, made safe to put in a prompt. It holds no line break, quotation mark or angle
 * bracket, so it cannot end its own quote, close a section or spell a chat template's control token.
 */
export function inert(text: string, maxLength: number) {
  const plain = text
    .replace(emailAddress, '(e-mail)')
    .replace(key, '(key)')
    .replace(accountNumber, '(number)')
    .replace(/\p{Cf}/gu, '')
    .replaceAll('<', '‹')
    .replaceAll('>', '›')
    .replaceAll('"', "'");
  return shorten(plain, maxLength);
}

export const quote = (text: string, maxLength: number) => `"${inert(text, maxLength)}"`;

/** The first lines that fit in `budget` characters. */
export function within(budget: number, lines: string[]) {
  let used = 0;
  return lines.filter((line) => (used += line.length + 1) <= budget);
}

type Line = string | false | null | undefined;

export const joinLines = (lines: Line[], separator = '\n') => lines.filter(Boolean).join(separator);

/** A tagged block of a prompt, or nothing when it has no lines. */
export function section(tag: string, lines: Line[], attributes: Record<string, string | number | null> = {}) {
  const body = joinLines(lines);
  const written = Object.entries(attributes).map(([name, value]) => value !== null && `${name}="${value}"`);
  return body && `<${joinLines([tag, ...written], ' ')}>\n${body}\n</${tag}>`;
}
