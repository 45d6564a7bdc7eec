import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Image, View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { lightHaptic } from '@/lib/platform/haptics';
import { useCommonText } from '@/lib/text/common-text';
import { themedStyles } from '@/lib/theme';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { tabs, type Tab } from './tabs';
import { useShellText } from './text';

export function BottomBar(bar: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(bar.insets.bottom, 8) }]}>
      {tabs.map((tab) => (
        <TabButton key={tab.route} tab={tab} {...bar} />
      ))}
    </View>
  );
}

export function SideRail(bar: BottomTabBarProps) {
  const t = useCommonText();
  const styles = useStyles();
  return (
    <View style={[styles.rail, { paddingTop: bar.insets.top }]}>
      <Row gap={10} style={styles.brand}>
        <Image aria-hidden source={require('../../assets/splash.png')} style={styles.mark} />
        <Text variant="title">{t('appName')}</Text>
      </Row>
      <Column role="tablist" gap={4}>
        {tabs.map((tab) => (
          <TabButton key={tab.route} tab={tab} inRail {...bar} />
        ))}
      </Column>
    </View>
  );
}

function TabButton({ tab, inRail, state, navigation }: BottomTabBarProps & { tab: Tab; inRail?: boolean }) {
  const t = useShellText();
  const styles = useStyles();
  const route = state.routes.find(({ name }) => name === tab.route);
  const active = route === state.routes[state.index];
  const color = active ? 'primary' : 'muted';

  function open() {
    lightHaptic();
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (!active) navigation.navigate(tab.route);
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
        maxFontSizeMultiplier={1.2}
      >
        {t(tab.label)}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, tint }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    // The side borders exist only to carry the hairline round the corners.
    marginHorizontal: -1,
    paddingHorizontal: 6,
    paddingTop: 5,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  barTab: { flex: 1, maxWidth: 136, minHeight: size.button, alignItems: 'center', justifyContent: 'center' },
  rail: {
    width: 220,
    paddingHorizontal: space.betweenCards,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  brand: { paddingHorizontal: 11, paddingTop: 30, paddingBottom: 24 },
  mark: { width: 28, height: 28 },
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
