import { StyleSheet } from 'react-native';
import { size } from '@/constants/theme';
import { openWebVersion } from '@/lib/platform/web-version';
import { useServices } from '@/lib/services';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useHomeText } from './text';

export function WebVersionLink() {
  const t = useHomeText();
  const { webUrl } = useServices();
  return (
    <Touchable role="link" style={styles.link} onPress={() => openWebVersion(webUrl)}>
      <Text weight="semibold" color="primary">
        {t('openWeb')}
      </Text>
      <Icon name="open-outline" size={16} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: 6, minHeight: size.touch },
});
