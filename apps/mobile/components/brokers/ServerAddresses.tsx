import { setStringAsync } from 'expo-clipboard';
import { radius } from '@/constants/theme';
import { brokerSetupQuery } from '@/lib/queries/brokers';
import { themedStyles } from '@/lib/theme';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Loadable } from '../ui/Loadable';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { showToast } from '../ui/Toasts';
import { useKeyText } from './text';

export function ServerAddresses() {
  const t = useKeyText();
  const styles = useStyles();
  const setup = brokerSetupQuery.useQuery({});

  async function copy(address: string) {
    if (await setStringAsync(address)) showToast(t('copied'));
  }

  return (
    <Loadable query={setup} skeleton={<Skeleton height={60} />}>
      {({ serverAddresses }) =>
        serverAddresses.map((address) => (
          <Row key={address} style={styles.address}>
            <Column fill>
              <Text variant="caption" color="muted">
                {t('serverAddress')}
              </Text>
              <Text selectable weight="bold" color="heading" tabular>
                {address}
              </Text>
            </Column>
            <Button compact kind="tinted" label={t('copy')} onPress={() => void copy(address)} />
          </Row>
        ))
      }
    </Loadable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  address: {
    paddingVertical: 8,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
}));
