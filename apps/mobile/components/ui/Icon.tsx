import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = 'body',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
