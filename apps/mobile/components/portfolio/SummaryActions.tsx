import { NewDebateButton } from '../home/NewDebateButton';
import { usePortfolioText } from './text';

/** What can be done with the portfolio as a whole. */
export function SummaryActions() {
  const t = usePortfolioText();
  return <NewDebateButton icon="chatbubbles-outline" label={t('debateHolding')} />;
}
