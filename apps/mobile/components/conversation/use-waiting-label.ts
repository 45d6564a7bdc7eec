import { useEffect, useState } from 'react';
import { useConversationText } from './text';

const USUAL_WAIT_MS = 12_000;

/** The server gives a silent model a minute, and the reader should not be left to wonder for that long. */
export function useWaitingLabel(label: string, step: string | number = label) {
  const t = useConversationText();
  const [slowStep, setSlowStep] = useState<typeof step>();
  useEffect(() => {
    const timer = setTimeout(() => setSlowStep(step), USUAL_WAIT_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return slowStep === step ? t('slow') : label;
}
