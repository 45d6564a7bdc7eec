import { Analyst } from '@wontak/contracts/conversations';
import { cast } from '@wontak/rules/cast';
import { useLanguage } from '@/lib/text/i18n';
import { PersonaAvatar } from '../cast/PersonaAvatar';
import { RowGroup } from '../ui/Card';
import { SectionHeader } from '../ui/Headers';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useHomeText } from './text';

const speakingOrder = [...Analyst.options, 'moderator'] as const;

export function CastIntroduction() {
  const t = useHomeText();
  const language = useLanguage();
  return (
    <>
      <SectionHeader title={t('meetCast')} />
      <RowGroup>
        {speakingOrder.map((persona) => (
          <ListRow
            key={persona}
            leading={<PersonaAvatar persona={persona} size={40} />}
            title={
              <>
                {cast[persona][language].name}{' '}
                <Text variant="small" weight="semibold" color={persona}>
                  {cast[persona][language].role}
                </Text>
              </>
            }
            subtitle={t(persona)}
          />
        ))}
      </RowGroup>
    </>
  );
}
