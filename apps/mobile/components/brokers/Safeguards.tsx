import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { SectionHeader } from '../ui/Headers';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useBrokersText } from './text';

const safeguards = [
  ['readOnly', 'eye-outline'],
  ['encrypted', 'lock-closed-outline'],
  ['erased', 'trash-outline'],
] as const;

export function Safeguards() {
  const t = useBrokersText();
  return (
    <>
      <SectionHeader title={t('safeguards')} />
      <Card gap={16}>
        {safeguards.map(([name, icon]) => (
          <Row key={name} align="flex-start" gap={12}>
            <Icon name={icon} color="primary" />
            <Column fill gap={2}>
              <Text weight="semibold" color="heading">
                {t(name)}
              </Text>
              <Text variant="small" color="muted">
                {t(`${name}Help`)}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}
