import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { preferencesChanged, type Preferences } from '@/lib/store/preferences';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon, type IconName } from '../ui/Icon';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { useAccountText } from './text';

interface PreferenceCardProps<Name extends keyof Preferences> {
  name: Name;
  icon: IconName;
  options: Preferences[Name][];
}

export function PreferenceCard<Name extends 'language' | 'theme'>({
  name,
  icon,
  options,
}: PreferenceCardProps<Name>) {
  const t = useAccountText();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => state.preferences[name]);
  return (
    <Card gap={8}>
      <Row wrap justify="space-between">
        <Row gap={12}>
          <Icon name={icon} />
          <Text weight="semibold" color="heading">
            {t(name)}
          </Text>
        </Row>
        {chosen === 'auto' && (
          <Text variant="small" color="muted">
            {t('autoDetail')}
          </Text>
        )}
      </Row>
      <Segmented
        spread
        label={t(name)}
        options={options.map((value) => ({ value, label: t(value) }))}
        value={chosen}
        onChange={(value) => dispatch(preferencesChanged({ [name]: value }))}
      />
    </Card>
  );
}
