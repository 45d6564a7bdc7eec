import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';

/** A narrow page outside the app's navigation. It scrolls when it does not fit. */
export function CentredPage(scroll: Pick<ComponentProps<typeof ScreenScroll>, 'ref' | 'children'>) {
  return (
    <Screen>
      <ScreenScroll contentContainerStyle={styles.page} {...scroll} />
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, justifyContent: 'center', maxWidth: 440 } });
