import type { Currency, Language } from '@wontak/contracts/common';

const MINUS = '−';

// Building a formatter costs far more than using one.
const formatters = new Map<string, Intl.NumberFormat>();

function digits(
  magnitude: number,
  minimumFractionDigits: number,
  maximumFractionDigits = minimumFractionDigits,
) {
  const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat('en-US', { minimumFractionDigits, maximumFractionDigits });
    formatters.set(key, formatter);
  }
  return formatter.format(magnitude);
}

interface Sign {
  /** Show a plus as well as a minus, as every change does. */
  signed?: boolean;
}

function withSign(value: number, text: string, signed = false) {
  const roundsToZero = !/[1-9]/.test(text);
  if (roundsToZero) return text;
  if (value < 0) return MINUS + text;
  return signed ? `+${text}` : text;
}

export const formatNumber = (value: number, { decimals = 0, signed }: Sign & { decimals?: number } = {}) =>
  withSign(value, digits(Math.abs(value), decimals), signed);

export const formatPercent = (value: number, { decimals = 1, signed }: Sign & { decimals?: number } = {}) =>
  `${formatNumber(value, { decimals, signed })}%`;

/** 74,300원, ₩74,300 or $254.63. A price under a dollar keeps up to four decimals. */
export function formatMoney(value: number, currency: Currency, language: Language, { signed }: Sign = {}) {
  const magnitude = Math.abs(value);
  if (currency === 'USD') return withSign(value, `$${digits(magnitude, 2, magnitude < 1 ? 4 : 2)}`, signed);
  return withSign(
    value,
    language === 'ko' ? `${digits(magnitude, 0)}원` : `₩${digits(magnitude, 0)}`,
    signed,
  );
}

const scales: Record<Language, [size: number, name: string][]> = {
  ko: [
    [1e12, '조'],
    [1e8, '억'],
    [1e4, '만'],
  ],
  en: [
    [1e12, 'T'],
    [1e9, 'B'],
    [1e6, 'M'],
  ],
};

/** 79.1조, 3,250억 or 94.9B. */
function formatCompact(value: number, language: Language) {
  const magnitude = Math.abs(value);
  // Rounding first keeps 9,999.9억 from being printed as 10,000억.
  const rounded = Number(magnitude.toPrecision(4));
  const [size, name] = scales[language].find(([step]) => rounded >= step) ?? [1, ''];
  const scaled = magnitude / size;
  const decimals = scaled >= 1000 ? 0 : scaled >= 10 ? 1 : 2;
  return withSign(value, digits(scaled, 0, decimals) + name);
}

/** 79.1조 원, 949.3억 달러, ₩79.1T or $94.9B. Under a million it is the exact amount. */
export function formatLargeMoney(
  value: number,
  currency: Currency,
  language: Language,
  { signed }: Sign = {},
) {
  if (Math.abs(value) < 1e6) return formatMoney(value, currency, language, { signed });
  const amount = formatCompact(Math.abs(value), language);
  const spellings = {
    ko: { KRW: `${amount} 원`, USD: `${amount} 달러` },
    en: { KRW: `₩${amount}`, USD: `$${amount}` },
  };
  return withSign(value, spellings[language][currency], signed);
}
