import type { ReportSection } from '@wontak/contracts/reports';
import { findingWords, sectionWords } from '@wontak/rules/reports';
import type { ReactNode } from 'react';
import { useLanguage } from '@/lib/text/i18n';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { toneOf } from './looks';

export function SectionCard({
  number,
  name,
  finding,
  children,
}: ReportSection & { number: number; children: ReactNode }) {
  const language = useLanguage();
  return (
    <Card gap={14} testID={`section-${name}`}>
      <Row wrap justify="space-between">
        <Row>
          <Text variant="headline" color="primary" tabular>
            {`0${number}`}
          </Text>
          <Text role="heading" variant="headline">
            {sectionWords[name][language]}
          </Text>
        </Row>
        {finding && <Pill tone={toneOf(finding)} label={findingWords[finding][language]} />}
      </Row>
      {children}
    </Card>
  );
}
