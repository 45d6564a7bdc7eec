import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/theme';
import { Badge } from './Badge';
import { Card } from './Card';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'primary', title, message, children }: EmptyStateProps) {
  return (
    <Card>
      <Column align="center" gap={12} style={styles.words}>
        <Badge icon={icon} tone={tone} size={52} />
        <Column gap={4}>
          <Text variant="headline" align="center">
            {title}
          </Text>
          <Text color="muted" align="center">
            {message}
          </Text>
        </Column>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { paddingVertical: 10, paddingHorizontal: 8 } });
