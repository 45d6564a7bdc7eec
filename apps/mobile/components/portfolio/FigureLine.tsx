import type { ColorName } from '@/constants/theme';
import { Row } from '../ui/Flex';
import { pageStyles } from '../ui/Screen';
import { Text } from '../ui/Text';

export function FigureLine({
  label,
  color = 'heading',
  children,
}: {
  label: string;
  color?: ColorName;
  children: string;
}) {
  return (
    <Row align="flex-start" gap={12}>
      <Text color="muted">{label}</Text>
      <Text weight="semibold" color={color} align="right" tabular style={pageStyles.fill}>
        {children}
      </Text>
    </Row>
  );
}
