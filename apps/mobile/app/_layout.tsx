import { CrashScreen } from '@/components/shell/CrashScreen';

export { RootLayout as default } from '@/components/shell/RootLayout';
export const ErrorBoundary = CrashScreen;
// With a boundary round each screen as well, one crash leaves the tabs and the screens beneath it working.
export const unstable_settings = { screenErrorBoundary: CrashScreen };
