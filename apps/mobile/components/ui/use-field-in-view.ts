import { useRef } from 'react';
import { Platform, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** For the hint or the error under a field. */
const ROOM_BELOW = 48;

/**
 * The props with which a scroll view keeps the focused field in view when the keyboard shrinks it.
 * Android and browsers do that by themselves.
 */
export function useFieldInView() {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);

  const watching: ScrollViewProps = {
    onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      const content = ref.current?.getNativeScrollRef();
      if (!content) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, top, _width, height) => {
        const y = Math.min(top, top + height + ROOM_BELOW - layout.height);
        if (y > offset.current) ref.current?.scrollTo({ y });
      });
    },
  };
  return { ref, ...(Platform.OS === 'ios' && watching) };
}
