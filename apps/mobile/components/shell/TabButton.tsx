import { radius, size } from '@/constants/theme';
import { lightHaptic } from '@/lib/platform/haptics';
import { themedStyles } from '@/lib/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { Tab } from './tabs';
import { useShellText } from './text';

interface TabButtonProps {
  tab: Tab;
  active: boolean;
  inRail?: boolean;
  onOpen(): void;
}

export function TabButton({ tab, active, inRail, onOpen }: TabButtonProps) {
  const t = useShellText();
  const styles = useStyles();
  const color = active ? 'primary' : 'muted';

  function open() {
    lightHaptic();
    onOpen();
  }

  return (
    <Touchable
      role="tab"
      aria-label={t(tab.label)}
      aria-selected={active}
      onPress={open}
      style={inRail ? [styles.railTab, active && styles.activeRailTab] : styles.barTab}
    >
      <Icon name={active ? tab.icon : `${tab.icon}-outline`} size={23} color={color} />
      <Text
        variant={inRail ? 'body' : 'caption'}
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {t(tab.label)}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ tint }) => ({
  barTab: { flex: 1, maxWidth: 136, minHeight: size.button, alignItems: 'center', justifyContent: 'center' },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: size.secondaryButton,
    paddingHorizontal: 14,
    borderRadius: radius.field,
  },
  activeRailTab: { backgroundColor: tint('primary') },
}));
