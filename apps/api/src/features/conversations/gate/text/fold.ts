const plainMarks: Record<string, string> = {
  '−': '-',
  '–': '-',
  '‑': '-',
  '‐': '-',
  '∼': '~',
  '〜': '~',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '￦': '₩',
  ㆍ: '·',
  // The one letter whose lower case is longer than itself.
  İ: 'i',
};
const variants = new RegExp(`[！-～${Object.keys(plainMarks).join('')}]`, 'g');

/** The spelling that the checks read: lower case, half width, plain marks. Every index stays the same. */
export const fold = (text: string) =>
  text.replace(variants, (mark) => plainMarks[mark] ?? mark.normalize('NFKC')).toLowerCase();
