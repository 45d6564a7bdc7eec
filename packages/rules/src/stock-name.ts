import type { Language } from '@wontak/contracts/common';

export const stockName = (stock: { name: string; englishName?: string | null }, language: Language) =>
  (language === 'en' && stock.englishName) || stock.name;
