import type { ConditionState } from '@wontak/contracts/conditions';
import type { Tone } from '@/constants/theme';
import type { IconName } from '../ui/Icon';

export const stateLooks: Record<ConditionState, { tone: Tone; icon: IconName }> = {
  watching: { tone: 'primary', icon: 'eye-outline' },
  met: { tone: 'caution', icon: 'flag' },
  held: { tone: 'positive', icon: 'checkmark-circle' },
  unchecked: { tone: 'neutral', icon: 'help-circle-outline' },
};
