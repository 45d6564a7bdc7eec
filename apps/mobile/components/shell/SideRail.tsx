import { router, usePathname } from 'expo-router';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { useCommonText } from '@/lib/text/common-text';
import { themedStyles } from '@/lib/theme';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { TabButton } from './TabButton';
import { tabs } from './tabs';

/** The tabs on a wide screen. Beside a pushed screen, it marks the tab from which that was opened. */
export function SideRail() {
  const t = useCommonText();
  const styles = useStyles();
  const pathname = usePathname();
  const shownTab = tabs.find(({ href }) => href === pathname);
  const [activeTab, setActiveTab] = useState(shownTab);
  if (shownTab && shownTab !== activeTab) setActiveTab(shownTab);

  return (
    <View style={[styles.rail, { paddingTop: useSafeAreaInsets().top }]}>
      <Row gap={10} style={styles.brand}>
        <Image aria-hidden source={require('../../assets/splash.png')} style={styles.mark} />
        <Text variant="title">{t('appName')}</Text>
      </Row>
      <Column role="tablist" gap={4}>
        {tabs.map((tab) => (
          <TabButton
            key={tab.route}
            inRail
            tab={tab}
            active={tab === activeTab}
            onOpen={() => (shownTab ? router.navigate(tab.href) : router.dismissTo(tab.href))}
          />
        ))}
      </Column>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  rail: {
    width: 220,
    paddingHorizontal: space.betweenCards,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  brand: { paddingHorizontal: 11, paddingTop: 30, paddingBottom: 24 },
  mark: { width: 28, height: 28 },
}));
