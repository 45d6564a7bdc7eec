import type { SignInProvider } from '@wontak/contracts/sign-in';
import { josa } from 'es-hangul';
import { StyleSheet } from 'react-native';
import { size } from '@/constants/theme';
import { providersQuery } from '@/lib/queries/sign-in';
import { useLanguage } from '@/lib/text/i18n';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import type { IconName } from '../ui/Icon';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { useIsTight } from '../ui/use-is-cramped';
import { useSignInText } from './text';
import type { SocialSignIn } from './use-social-sign-in';

const marks: Record<string, IconName> = { kakao: 'chatbubble', apple: 'logo-apple', google: 'logo-google' };

/** The first provider gets a row to itself, and the others share the next. */
export function ProviderButtons({ social }: { social: SocialSignIn }) {
  const t = useSignInText();
  const language = useLanguage();
  const { data: providers, isError, isFetching, refetch } = providersQuery.useQuery({});
  const tight = useIsTight();
  if (providers?.length === 0) return null;

  function buttonFor({ id, label: { [language]: name } }: SignInProvider, index: number) {
    const invitation = t('continueWith', { provider: language === 'ko' ? josa(name, '으로/로') : name });
    return (
      <Button
        key={id}
        kind="outline"
        icon={marks[id] ?? 'log-in-outline'}
        label={index === 0 ? invitation : name}
        aria-label={invitation}
        busy={social.busyProvider === id}
        style={index === 0 || tight ? styles.wholeRow : styles.halfRow}
        onPress={() => social.start(id)}
      />
    );
  }

  return (
    <Column gap={10}>
      <Text variant="small" color="muted" align="center">
        {t('or')}
      </Text>
      {providers ? (
        <Row wrap gap={10}>
          {providers.map(buttonFor)}
        </Row>
      ) : isError ? (
        <Button
          kind="outline"
          icon="refresh"
          label={t('loadProviders')}
          busy={isFetching}
          onPress={() => refetch()}
        />
      ) : (
        [0, 1].map((row) => <Skeleton key={row} height={size.secondaryButton} />)
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ wholeRow: { width: '100%' }, halfRow: { flexGrow: 1, flexBasis: '40%' } });
