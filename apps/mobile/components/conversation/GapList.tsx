import type { Gap } from '@wontak/contracts/facts';
import { gapWords } from '@wontak/rules/facts';
import { useLanguage } from '@/lib/text/i18n';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { pageStyles } from '../ui/Screen';
import { Text } from '../ui/Text';

export function GapList({ gaps }: { gaps: Gap[] }) {
  const language = useLanguage();
  return (
    <Column gap={6}>
      {gaps.map((gap) => (
        <Row key={gap} align="flex-start">
          <Icon name="alert-circle-outline" size={17} color="caution" />
          <Text variant="small" style={pageStyles.fill}>
            {gapWords[gap][language]}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
