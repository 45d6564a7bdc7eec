import { NewDebateButton } from '../home/NewDebateButton';
import { useCramped } from './AssetRow';
import { usePortfolioText } from './text';

/** What can be done with the portfolio as a whole. */
export function SummaryActions() {
  const t = usePortfolioText();
  const label = t(useCramped() ? 'debate' : 'debateHolding');
  return <NewDebateButton icon="chatbubbles-outline" label={label} />;
}
