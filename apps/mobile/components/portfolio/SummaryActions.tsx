import { NewDebateButton } from '../home/NewDebateButton';

/** What can be done with the portfolio as a whole. */
export function SummaryActions() {
  return <NewDebateButton />;
}
