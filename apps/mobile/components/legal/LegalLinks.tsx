import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '@/constants/theme';
import { openLegalPage } from '@/lib/platform/web-version';
import { useServices } from '@/lib/services';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useLegalText } from './text';

export function LegalLinks({ children }: { children?: ReactNode }) {
  const t = useLegalText();
  const { webUrl } = useServices();
  return (
    <Row wrap gap={0} justify="center" style={styles.foot}>
      <SmallLink label={t('terms')} onPress={() => openLegalPage(webUrl, 'terms')} />
      <SmallLink label={t('privacy')} onPress={() => openLegalPage(webUrl, 'privacy')} />
      <SmallLink label={t('disclaimer')} onPress={() => router.navigate('/legal')} />
      {children}
    </Row>
  );
}

export function SmallLink({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Touchable role="link" style={styles.link} onPress={onPress}>
      <Text variant="caption" color="muted" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch targets already bring their own space.
  foot: { marginTop: -4, marginBottom: -24 },
  link: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: 8 },
  label: { textDecorationLine: 'underline' },
});
