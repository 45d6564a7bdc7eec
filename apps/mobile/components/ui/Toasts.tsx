import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast, ToastProvider } from 'react-native-toast-notifications';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/lib/theme';
import { Text } from './Text';

const ABOVE_TAB_BAR = 84;

export function showToast(message: string) {
  Toast.show(message);
  AccessibilityInfo.announceForAccessibility(message);
}

export function Toasts({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ToastProvider
      duration={3000}
      offsetBottom={useSafeAreaInsets().bottom + ABOVE_TAB_BAR}
      renderToast={({ message }) => (
        <View role="alert" style={styles.toast}>
          <Text weight="semibold" color="page" align="center">
            {message}
          </Text>
        </View>
      )}
    >
      {children}
    </ToastProvider>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  toast: {
    maxWidth: 420,
    marginTop: 6,
    marginHorizontal: space.gutter,
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderRadius: radius.sheet,
    backgroundColor: colors.body,
  },
}));
