import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';

/** A whole page that says what went wrong and offers the way out. */
export function DeadEnd(state: ComponentProps<typeof EmptyState>) {
  return (
    <Screen>
      <ScreenScroll contentContainerStyle={styles.centred}>
        <EmptyState {...state} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center', maxWidth: 440 } });
