import { consentMutation, endSession } from '@/lib/queries/sign-in';
import { useAppDispatch } from '@/lib/store/hooks';
import { useFailureMessage } from '@/lib/text/common-text';
import { EntryGate } from '../shell/Gate';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { TabHeader } from '../ui/Headers';
import { Screen, ScreenSection } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { ConsentPoints } from './ConsentPoints';
import { useConsentText } from './text';

export function ConsentScreen() {
  const t = useConsentText();
  const failureMessage = useFailureMessage();
  const dispatch = useAppDispatch();
  const [agree, { isLoading, error }] = consentMutation.useMutation();
  return (
    <EntryGate step="/consent">
      <Screen>
        {/* It holds no control, so a keyboard could not otherwise scroll it. */}
        <ScreenScroll tabIndex={0}>
          <TabHeader title={t('title')} subtitle={t('subtitle')} />
          <ConsentPoints />
        </ScreenScroll>
        <ScreenSection>
          {!!error && <Banner tone="danger" message={failureMessage(error)} />}
          <Button label={t('agree')} busy={isLoading} onPress={() => agree({})} />
          <Button kind="plain" tone="neutral" label={t('decline')} onPress={() => dispatch(endSession())} />
        </ScreenSection>
      </Screen>
    </EntryGate>
  );
}
