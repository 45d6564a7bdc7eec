import { useState } from 'react';
import { consentMutation, endSession } from '@/lib/queries/sign-in';
import { useAppDispatch } from '@/lib/store/hooks';
import { useFailureMessage } from '@/lib/text/common-text';
import { DeleteAccountSheet } from '../account/DeleteAccountSheet';
import { useAccountText } from '../account/text';
import { LegalLinks, SmallLink } from '../legal/LegalLinks';
import { CentredPage } from '../shell/CentredPage';
import { EntryGate } from '../shell/Gate';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { TabHeader } from '../ui/Headers';
import { Text } from '../ui/Text';
import { ConsentPoints } from './ConsentPoints';
import { useConsentText } from './text';

/** The buttons scroll with the points, so that nobody agrees to one that was never on screen. */
export function ConsentScreen() {
  const t = useConsentText();
  const account = useAccountText();
  const failureMessage = useFailureMessage();
  const dispatch = useAppDispatch();
  const [agree, { isLoading, error }] = consentMutation.useMutation();
  const [deleting, setDeleting] = useState(false);
  return (
    <EntryGate step="/consent">
      <CentredPage>
        <TabHeader title={t('title')} subtitle={t('subtitle')} />
        <ConsentPoints />
        <Text variant="small" color="muted" align="center">
          {t('scope')}
        </Text>
        {!!error && <Banner tone="danger" message={failureMessage(error)} />}
        <Button label={t('agree')} busy={isLoading} onPress={() => agree({})} />
        <Button kind="plain" tone="neutral" label={t('decline')} onPress={() => dispatch(endSession())} />
        <LegalLinks>
          <SmallLink label={account('deleteAccount')} onPress={() => setDeleting(true)} />
        </LegalLinks>
      </CentredPage>
      <DeleteAccountSheet open={deleting} onClose={() => setDeleting(false)} />
    </EntryGate>
  );
}
