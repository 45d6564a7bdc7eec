import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewProps } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { size, space } from '@/constants/theme';
import { useTheme } from '@/lib/theme';

/** The page. It keeps clear of the status bar, the keyboard and, unless a tab bar does, the home bar. */
export function Screen({ inTabs, children }: { inTabs?: boolean; children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <KeyboardAvoidingView behavior="padding" style={[pageStyles.fill, { backgroundColor: colors.page }]}>
      <SafeAreaView edges={inTabs ? ['top', 'left', 'right'] : undefined} style={pageStyles.fill}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** A part of the page that does not scroll, such as the main action at its foot. */
export function ScreenSection({ style, ...rest }: ViewProps) {
  return <View style={[pageStyles.column, pageStyles.section, style]} {...rest} />;
}

export const pageStyles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.readableWidth,
    paddingHorizontal: space.gutter,
  },
  section: { gap: 8, paddingVertical: 10 },
  scrollEnd: { paddingBottom: 28 },
  cards: { gap: space.betweenCards },
});
