import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, type ScrollView } from 'react-native';
import { useAppSelector } from '@/lib/store/hooks';
import { selectSessionStatus } from '@/lib/store/session';
import { CentredPage } from '../shell/CentredPage';
import { EntryGate } from '../shell/Gate';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { RoundTable } from './RoundTable';
import { useSignInText } from './text';

export function SignInScreen() {
  const t = useSignInText();
  const { width, height } = useWindowDimensions();
  const expired = useAppSelector(selectSessionStatus) === 'expired';
  const [{ email, codeSent }, setProgress] = useState({ email: '', codeSent: false });
  const scroll = useRef<ScrollView>(null);

  // The keyboard shortens the page; the form, not the picture, should stay in view.
  useEffect(() => {
    const keyboard = Keyboard.addListener('keyboardDidShow', () => scroll.current?.scrollToEnd());
    return () => keyboard.remove();
  }, []);

  return (
    <EntryGate step="/sign-in">
      <CentredPage ref={scroll}>
        <Column align="center" gap={14} style={styles.welcome}>
          <RoundTable small={width < 350 || height < 720} />
          <Column gap={4} style={styles.words}>
            <Text role="heading" variant="title" align="center">
              {t(codeSent ? 'checkMail' : 'tagline')}
            </Text>
            <Text color="muted" align="center">
              {codeSent ? email : t('pitch')}
            </Text>
          </Column>
        </Column>
        {expired && !codeSent && <Banner icon="time-outline" message={t('expired')} />}
        {codeSent ? (
          <CodeForm email={email} onChangeEmail={() => setProgress({ email, codeSent: false })} />
        ) : (
          <EmailForm initialEmail={email} onSent={(to) => setProgress({ email: to, codeSent: true })} />
        )}
      </CentredPage>
    </EntryGate>
  );
}

const styles = StyleSheet.create({
  welcome: { paddingTop: 24, paddingBottom: 8 },
  words: { alignSelf: 'stretch' },
});
