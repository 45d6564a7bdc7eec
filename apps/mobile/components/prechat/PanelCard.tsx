import { Analyst } from '@wontak/contracts/conversations';
import { cast } from '@wontak/rules/cast';
import { useLanguage } from '@/lib/text/i18n';
import { PersonaAvatar } from '../cast/PersonaAvatar';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { usePrechatText } from './text';

export function PanelCard() {
  const t = usePrechatText();
  const language = useLanguage();
  return (
    <Card>
      <Text variant="small" weight="semibold" color="muted">
        {t('panel')}
      </Text>
      <Row align="flex-start">
        {Analyst.options.map((analyst) => (
          <Column key={analyst} fill align="center" gap={6}>
            <PersonaAvatar persona={analyst} size={40} />
            <Text variant="caption" color="muted" align="center">
              <Text variant="small" weight="bold" color={analyst}>
                {cast[analyst][language].name}
              </Text>
              {`\n${cast[analyst][language].role}`}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
