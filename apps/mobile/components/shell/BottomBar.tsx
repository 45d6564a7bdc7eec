import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { themedStyles } from '@/lib/theme';
import { TabButton } from './TabButton';
import { tabs } from './tabs';

export function BottomBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}>
      {tabs.map((tab) => (
        <TabButton
          key={tab.route}
          tab={tab}
          active={tab.route === state.routes[state.index]?.name}
          onOpen={() => navigation.navigate(tab.route)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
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
}));
