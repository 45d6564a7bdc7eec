import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { preferencesChanged, type Preferences } from '@/lib/store/preferences';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { MenuSheet } from '../ui/MenuSheet';
import { Text } from '../ui/Text';
import { useAccountText } from './text';

export function PreferenceRows() {
  return (
    <RowGroup>
      <PreferenceRow name="language" icon="language-outline" options={['auto', 'ko', 'en']} />
      <PreferenceRow name="theme" icon="contrast-outline" options={['auto', 'light', 'dark']} />
    </RowGroup>
  );
}

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  icon: IconName;
  options: Preferences[Name][];
}

function PreferenceRow<Name extends 'language' | 'theme'>({ name, icon, options }: PreferenceRowProps<Name>) {
  const t = useAccountText();
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.preferences[name]);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <ListRow
        leading={<Icon name={icon} />}
        title={t(name)}
        trailing={
          <Row gap={4}>
            <Text color="muted">{t(value)}</Text>
            <Icon name="chevron-forward" size={18} color="muted" />
          </Row>
        }
        onPress={() => setChoosing(true)}
      />
      <MenuSheet
        open={choosing}
        title={t(name)}
        items={options.map((option) => ({
          label: t(option),
          detail: option === 'auto' ? t('autoDetail') : undefined,
          chosen: option === value,
          onPress: () => dispatch(preferencesChanged({ [name]: option })),
        }))}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
