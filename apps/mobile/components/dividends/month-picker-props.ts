import type { DividendMonth } from '@wontak/contracts/dividends';

/** The picker is open for as long as it is mounted. */
export interface MonthPickerProps {
  month: string;
  reach: DividendMonth['reach'];
  onPick(month: string): void;
  onClose(): void;
}
