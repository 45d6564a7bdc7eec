import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '@/constants/theme';
import { useCommonText } from '@/lib/text/common-text';
import { themedStyles } from '@/lib/theme';
import { Row } from './Flex';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useEntrance } from './use-entrance';
import { useFieldInView } from './use-field-in-view';
import { useIsWide } from './use-is-wide';

export interface SheetProps {
  open: boolean;
  onClose(): void;
  /** The moment at which a field in it can take the focus. */
  onShow?(): void;
  title: string;
  /** Sits beside the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** Rises from the bottom on a phone, and is a centred dialog on a wide screen. */
export function Sheet({ open, onShow, ...panel }: SheetProps) {
  if (!open) return null;
  return (
    <Overlay transparent aria-label={panel.title} onShow={onShow} onRequestClose={panel.onClose}>
      <SheetPanel {...panel} />
    </Overlay>
  );
}

function SheetPanel({ onClose, title, accessory, children }: Omit<SheetProps, 'open'>) {
  const t = useCommonText();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const fieldInView = useFieldInView();
  const shown = useEntrance();
  const fade = { opacity: shown };
  const rise = {
    transform: [{ translateY: shown.interpolate({ inputRange: [0, 1], outputRange: [wide ? 24 : 320, 0] }) }],
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.stage, wide && styles.centred, { paddingTop: insets.top + size.touch }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fade]}>
        <Pressable role="button" aria-label={t('dismiss')} onPress={onClose} style={styles.backdrop} />
      </Animated.View>
      <Animated.View style={[styles.panel, wide && styles.dialog, rise]}>
        {!wide && <View style={styles.handle} />}
        <ScrollView
          {...fieldInView}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: space.gutter + insets.bottom }]}
        >
          <Row justify="space-between">
            <Text role="heading" variant="headline" style={styles.title}>
              {title}
            </Text>
            {accessory}
          </Row>
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  scrim: { backgroundColor: colors.scrim },
  backdrop: { flex: 1, cursor: 'auto', outlineWidth: 0, outlineStyle: 'solid' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  dialog: { maxWidth: 440, marginBottom: size.touch, borderRadius: radius.sheet },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginTop: 10,
    marginBottom: -8,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  content: { gap: space.betweenCards, padding: space.gutter },
  title: { flexShrink: 1 },
}));
