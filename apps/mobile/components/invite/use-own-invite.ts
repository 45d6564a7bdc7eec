import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { shareText } from '@/lib/platform/share';
import { meQuery } from '@/lib/queries/account';
import { useServices } from '@/lib/services';
import { showToast } from '../ui/Toasts';
import { useInviteText } from './text';

/** The user's code and the two ways to pass it on, once the code is known. */
export function useOwnInvite() {
  const t = useInviteText();
  const { webUrl } = useServices();
  const code = meQuery.useQuery({}).data?.inviteCode;
  if (!code) return undefined;

  return {
    code,
    async copy() {
      const copied = await setStringAsync(code).catch(() => false);
      showToast(t(copied ? 'codeCopied' : 'notShared'));
    },
    async share() {
      const lines = [t('message', { code, link: `${webUrl}/sign-in?invite=${code}` })];
      if (Platform.OS !== 'web') lines.push(t('appLink', { link: `${createURL('sign-in')}?invite=${code}` }));
      try {
        if ((await shareText(lines.join('\n'))) === 'copied') showToast(t('linkCopied'));
      } catch {
        showToast(t('notShared'));
      }
    },
  };
}
