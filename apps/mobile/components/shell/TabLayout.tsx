import { Tabs } from 'expo-router/js-tabs';
import { useWindowDimensions } from 'react-native';
import { size } from '@/constants/theme';
import { BottomBar, SideRail } from './TabBar';
import { tabs } from './tabs';

export function TabLayout() {
  const wide = useWindowDimensions().width >= size.sideRailFrom;
  const Bar = wide ? SideRail : BottomBar;
  return (
    <Tabs
      tabBar={(bar) => <Bar {...bar} />}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
    >
      {tabs.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
