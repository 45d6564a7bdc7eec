import type { Language } from '@wontak/contracts/common';
import { operatorQuery } from '@/lib/queries/operator';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Loadable } from '../ui/Loadable';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import type { LegalDocument } from './documents/document';
import { useLegalText } from './text';

export function OperatorCard({ details, language }: Pick<LegalDocument, 'details'> & { language: Language }) {
  const t = useLegalText();
  const query = operatorQuery.useQuery({});
  return (
    <Card gap={10}>
      <Text role="heading" variant="headline">
        {t('operator', { lng: language })}
      </Text>
      <Loadable query={query} skeleton={<Skeleton height={40} />}>
        {(operator) => {
          const given = details.filter((detail) => operator[detail]);
          if (!given.length) return <Text color="muted">{t('unpublished', { lng: language })}</Text>;
          return given.map((detail) => (
            <Column key={detail}>
              <Text variant="small" color="muted">
                {t(detail, { lng: language })}
              </Text>
              <Text selectable>{operator[detail]}</Text>
            </Column>
          ));
        }}
      </Loadable>
    </Card>
  );
}
