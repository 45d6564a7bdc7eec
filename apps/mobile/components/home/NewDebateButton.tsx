import type { ButtonProps } from '../ui/Button';
import { OnlineButton } from '../ui/OnlineButton';
import { useHomeText } from './text';
import { useNewDebate } from './use-new-debate';

export function NewDebateButton(look: Partial<Pick<ButtonProps, 'icon' | 'label' | 'kind' | 'style'>>) {
  const t = useHomeText();
  const { start, isLoading } = useNewDebate();
  return <OnlineButton icon="add" label={t('newDebate')} busy={isLoading} onPress={start} {...look} />;
}
