import { Stack } from 'expo-router';
import { Toasts } from '../ui/Toasts';

export function RootLayout() {
  return (
    <Toasts>
      <Stack screenOptions={{ headerShown: false }} />
    </Toasts>
  );
}
