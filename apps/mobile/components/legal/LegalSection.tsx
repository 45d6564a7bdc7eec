import type { Language } from '@wontak/contracts/common';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { pageStyles } from '../ui/Screen';
import { Text } from '../ui/Text';
import type { LegalDocument } from './documents/document';

interface LegalSectionProps {
  section: LegalDocument['sections'][number];
  language: Language;
  number?: number;
}

export function LegalSection({ section: { heading, points }, language, number }: LegalSectionProps) {
  return (
    <Card gap={10}>
      <Text role="heading" variant="headline">
        {number ? `${number}. ${heading[language]}` : heading[language]}
      </Text>
      {points.map((point) => (
        <Row key={point.en} align="flex-start">
          <Text aria-hidden color="muted">
            •
          </Text>
          <Text selectable style={pageStyles.fill}>
            {point[language]}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
