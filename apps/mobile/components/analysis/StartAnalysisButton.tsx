import { startAnalysis } from '@wontak/contracts/analyses';
import { router } from 'expo-router';
import { startRun } from '@/lib/store/start-run';
import { StartRunButton } from '../conversation/StartRunButton';

/** With no symbol, of the portfolio. The report takes the place of the screen that started it. */
export function StartAnalysisButton({ symbol, label }: { symbol?: string; label: string }) {
  return (
    <StartRunButton
      label={label}
      start={startRun(startAnalysis, { body: { symbol } }, { allowance: 'analyses', symbol })}
      onStarted={(id) => router.replace(`/analysis/${id}`)}
    />
  );
}
