import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, type Tone } from '@/constants/theme';
import { useTheme } from '@/lib/theme';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  message: string;
  /** `danger` is also read out at once. */
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
}

export function Banner({ message, tone = 'caution', icon = 'alert-circle-outline', action }: BannerProps) {
  const { tint } = useTheme();
  useAnnouncement(tone === 'danger' && message);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: tint(tone) }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text variant="small" color={tone} style={styles.message}>
        {message}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: radius.field },
  message: { flex: 1, paddingVertical: 12 },
});
