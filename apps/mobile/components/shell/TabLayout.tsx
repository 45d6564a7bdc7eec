import { Tabs } from 'expo-router/js-tabs';
import { useIsWide } from '../ui/use-is-wide';
import { BottomBar } from './BottomBar';
import { tabs } from './tabs';

export function TabLayout() {
  const hasSideRail = useIsWide();
  return (
    <Tabs tabBar={(bar) => !hasSideRail && <BottomBar {...bar} />} screenOptions={{ headerShown: false }}>
      {tabs.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
