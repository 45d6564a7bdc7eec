import type { NamedStock } from '@wontak/contracts/reports';
import { stockName } from '@wontak/rules/stock-name';
import { useLanguage } from '@/lib/text/i18n';
import { useAnalysisText } from './text';

/** 삼성전자 외 2종목. */
export function useGroupName() {
  const t = useAnalysisText();
  const language = useLanguage();
  return (leader: NamedStock, stockCount: number) => {
    const stock = stockName(leader, language);
    return stockCount > 1 ? t('andMore', { stock, n: stockCount - 1 }) : stock;
  };
}
