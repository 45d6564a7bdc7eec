import { StyleSheet } from 'react-native';
import { Divider } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useInviteText } from './text';
import { useOwnInvite } from './use-own-invite';

/** Two rows for a RowGroup. */
export function InviteRows() {
  const t = useInviteText();
  const invite = useOwnInvite();
  return (
    <>
      <ListRow
        title={t('code')}
        aria-label={invite && t('copyCode', { code: invite.code })}
        leading={<Icon name="gift-outline" />}
        trailing={
          <Row>
            <Text weight="semibold" color="heading" style={styles.code}>
              {invite?.code}
            </Text>
            <Icon name="copy-outline" size={18} color="muted" />
          </Row>
        }
        disabled={!invite}
        onPress={invite?.copy}
      />
      <Divider />
      <ListRow
        title={t('share')}
        subtitle={t('offer')}
        leading={<Icon name="share-outline" />}
        disabled={!invite}
        onPress={invite?.share}
      />
    </>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 1 } });
