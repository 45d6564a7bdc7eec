import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { isAvailableAsync, requestReview, storeUrl } from 'expo-store-review';
import { openBrowserAsync } from 'expo-web-browser';
import { openApp } from './support/open-app';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));
jest.mock('expo-store-review', () => ({
  isAvailableAsync: jest.fn(),
  requestReview: jest.fn(),
  storeUrl: jest.fn(() => null),
}));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test('a review uses the prompt, then the store page, then an explanation', async () => {
  const { user } = await openApp('/account');
  const row = screen.getByText('Leave a review');

  jest.mocked(isAvailableAsync).mockResolvedValueOnce(true);
  await user.press(row);
  expect(requestReview).toHaveBeenCalledTimes(1);
  expect(openURL).not.toHaveBeenCalled();

  jest.mocked(storeUrl).mockReturnValueOnce('https://store.example/wontak');
  await user.press(row);
  expect(openURL).toHaveBeenCalledWith('https://store.example/wontak');

  await user.press(row);
  expect(await screen.findByText(/App Store or Google Play/)).toBeOnTheScreen();
});

test("a phone opens the terms from the web version, in the app's language", async () => {
  const { user } = await openApp('/legal', { language: 'ko' });
  await user.press(screen.getByText('이용약관'));
  expect(openBrowserAsync).toHaveBeenCalledWith('https://wontak.example/legal/terms?lang=ko');
});
