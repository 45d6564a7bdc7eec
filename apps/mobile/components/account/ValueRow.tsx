import { StyleSheet } from 'react-native';
import { Row } from '../ui/Flex';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface ValueRowProps {
  icon: IconName;
  title: string;
  value?: string;
  onPress?(): void;
}

export function ValueRow({ icon, value, ...row }: ValueRowProps) {
  return (
    <ListRow
      leading={<Icon name={icon} />}
      trailing={
        <Row gap={4} style={styles.trailing}>
          <Text color="muted" numberOfLines={1} style={styles.value}>
            {value}
          </Text>
          {row.onPress && <Icon name="chevron-forward" size={18} color="muted" />}
        </Row>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({ trailing: { maxWidth: '55%' }, value: { flexShrink: 1 } });
