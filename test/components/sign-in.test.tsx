import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Share } from 'react-native';
import { sessionToken } from '@/lib/platform/session-token';
import { letTimePass, openApp } from './support/open-app';
import { press } from './support/screen';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

// The router's testing library gives the app this scheme.
const APP_SIGN_IN = 'yourscheme://sign-in';

test('an auth session can be closed, and a finished one leads to the screen asked for', async () => {
  const { backend } = await openApp('/invite', { signedIn: false });
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  await press('Continue with Kakao');
  expect(screen.getByText('Sign-in was cancelled.')).toBeVisible();

  openAuthSessionAsync.mockImplementationOnce(async (url) => ({ type: 'success', url }));
  await press('Continue with Kakao');
  await letTimePass(1000);
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(expect.any(String), APP_SIGN_IN);
  expect(await sessionToken.read()).toBe(backend.records.token);

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share invite link');
  expect(share.mock.lastCall[0].message.match(/\S+:\/\/\S+/g)).toEqual([
    'https://wontak.example/sign-in?invite=K7MP2XQA',
    `${APP_SIGN_IN}?invite=K7MP2XQA`,
  ]);
});
