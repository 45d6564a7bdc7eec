import { StyleSheet } from 'react-native';
import { Badge } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useConsentText } from './text';

const points = [
  { name: 'reference', icon: 'book-outline', tone: 'primary' },
  { name: 'fallible', icon: 'alert-circle-outline', tone: 'caution' },
  { name: 'data', icon: 'lock-closed-outline', tone: 'fundamental' },
  { name: 'independent', icon: 'unlink-outline', tone: 'technical' },
] as const;

const dataKinds = [
  { name: 'sent', icon: 'arrow-up-circle', color: 'primary' },
  { name: 'neverSent', icon: 'shield-checkmark', color: 'positive' },
] as const;

/** What the user agrees to. */
export function ConsentPoints() {
  const t = useConsentText();
  return (
    <RowGroup>
      {points.map(({ name, icon, tone }) => (
        <Row key={name} align="flex-start" gap={12} style={styles.point}>
          <Badge icon={icon} tone={tone} />
          <Column fill gap={2}>
            <Text weight="semibold" color="heading">
              {t(name)}
            </Text>
            <Text variant="small" color="muted">
              {t(`${name}Detail`)}
            </Text>
            {name === 'data' && <DataKinds />}
          </Column>
        </Row>
      ))}
    </RowGroup>
  );
}

function DataKinds() {
  const t = useConsentText();
  return dataKinds.map(({ name, icon, color }) => (
    <Column key={name} gap={2} style={styles.kind}>
      <Row gap={4}>
        <Icon name={icon} size={15} color={color} />
        <Text variant="small" weight="semibold" color={color}>
          {t(name)}
        </Text>
      </Row>
      <Text variant="small">{t(`${name}Detail`)}</Text>
    </Column>
  ));
}

const styles = StyleSheet.create({ point: { paddingVertical: 16 }, kind: { paddingTop: 8 } });
