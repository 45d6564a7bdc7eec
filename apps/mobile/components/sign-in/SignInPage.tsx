import type { Admission } from '@wontak/contracts/sign-in';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import {
  ActivityIndicator,
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  type ScrollView,
} from 'react-native';
import { useAppSelector } from '@/lib/store/hooks';
import { selectSessionStatus } from '@/lib/store/session';
import { useTheme } from '@/lib/theme';
import { InviteField } from '../invite/InviteField';
import { useInviteText } from '../invite/text';
import { useInviteEntry } from '../invite/use-invite-entry';
import { LegalLinks } from '../legal/LegalLinks';
import { CentredPage } from '../shell/CentredPage';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { ProviderButtons } from './ProviderButtons';
import { RoundTable } from './RoundTable';
import { useSignInText } from './text';
import { useSocialSignIn } from './use-social-sign-in';

interface SignInPageProps {
  linkedCode?: string;
  onAdmitted(admission: Admission): void;
}

export function SignInPage({ linkedCode, onAdmitted }: SignInPageProps) {
  const t = useSignInText();
  const inviteText = useInviteText();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const status = useAppSelector(selectSessionStatus);
  const [{ email, codeSent }, setProgress] = useState({ email: '', codeSent: false });
  const invite = useInviteEntry(linkedCode);
  const social = useSocialSignIn(invite, onAdmitted);
  const hasInviteField = invite.text !== undefined;
  const isEntering = social.isFinishing || (status === 'signedIn' && !codeSent);

  // With the keyboard open or a problem to read, the fields matter more than the picture.
  const scroll = useRef<ScrollView>(null);
  const fieldsTop = useRef(0);
  const problem = invite.problem ?? social.problem;
  useEffect(() => {
    const showFields = () => scroll.current?.scrollTo({ y: fieldsTop.current });
    if (problem) showFields();
    const keyboard = Keyboard.addListener('keyboardDidShow', showFields);
    return () => keyboard.remove();
  }, [problem]);

  // The code step is no route, so Android's Back would otherwise leave the app from it.
  useEffect(() => {
    if (!codeSent || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      if (router.canGoBack()) return false;
      setProgress({ email, codeSent: false });
      return true;
    });
    return () => back.remove();
  }, [codeSent, email]);

  const forms = (
    <>
      {status === 'expired' && !codeSent && <Banner icon="time-outline" message={t('expired')} />}
      {!!social.problem && (
        <Banner tone={social.wasCancelled ? 'neutral' : 'danger'} message={social.problem} />
      )}
      {hasInviteField && <InviteField invite={invite} />}
      {codeSent ? (
        <CodeForm
          email={email}
          invite={invite}
          onAdmitted={onAdmitted}
          onChangeEmail={() => setProgress({ email, codeSent: false })}
        />
      ) : (
        <Card>
          <EmailForm
            initialEmail={email}
            invite={invite}
            onSent={(to) => setProgress({ email: to, codeSent: true })}
          />
          <ProviderButtons social={social} />
        </Card>
      )}
      {!hasInviteField && (
        <Button
          kind="plain"
          compact
          label={inviteText('haveCode')}
          style={styles.haveCode}
          onPress={() => invite.enter('')}
        />
      )}
      <LegalLinks />
    </>
  );

  return (
    <CentredPage ref={scroll}>
      <Column
        align="center"
        gap={10}
        style={styles.welcome}
        onLayout={({ nativeEvent }) => (fieldsTop.current = nativeEvent.layout.height)}
      >
        <RoundTable small={width < 350 || height < (hasInviteField ? 960 : 820)} />
        <Column gap={4} style={styles.words}>
          <Text role="heading" variant="title" align="center">
            {t(codeSent ? 'checkMail' : 'tagline')}
          </Text>
          <Text color="muted" align="center">
            {codeSent ? email : t(isEntering ? 'signingIn' : 'pitch')}
          </Text>
        </Column>
      </Column>
      {isEntering ? <ActivityIndicator aria-label={t('signingIn')} color={colors.muted} /> : forms}
    </CentredPage>
  );
}

const styles = StyleSheet.create({
  welcome: { paddingTop: 16, paddingBottom: 4 },
  words: { alignSelf: 'stretch' },
  haveCode: { alignSelf: 'center', marginVertical: -8 },
});
