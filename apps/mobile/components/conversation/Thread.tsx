import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '../ui/Button';
import { pageStyles } from '../ui/Screen';
import { useConversationText } from './text';

const NEAR_END = 72;
const TOP_MARGIN = 4;

// A browser reports a screen under another as empty and scrolled to its top.
const isCovered = (height: number) => height === 0;

export interface ThreadHandle {
  goToStart(): void;
  goToEnd(): void;
  show(message: View): void;
}

interface ThreadProps {
  ref?: Ref<ThreadHandle>;
  /** Changes whenever something new is said. */
  progress: string | number;
  /** What closes the thread. It is read from its top, so following stops there. */
  ending?: ReactNode;
  jumpLabel?: string;
  children: ReactNode;
}

/** Opens at its end and follows new text while the reader stays near it. Otherwise a pill offers the jump. */
export function Thread({ ref, progress, ending, jumpLabel, children }: ThreadProps) {
  const t = useConversationText();
  const reducedMotion = useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const place = useRef({ offset: 0, viewport: 0, log: 0, content: 0, opened: false });
  const [pageHeight, setPageHeight] = useState(0);
  /** The `progress` at which the reader left the end. Undefined while following. */
  const [leftAt, setLeftAt] = useState<ThreadProps['progress']>();

  function endOffset() {
    const { content, viewport, log } = place.current;
    return Math.max(0, Math.min(content - viewport, ending ? log - TOP_MARGIN : Infinity));
  }

  function goToEnd() {
    setLeftAt(undefined);
    scroller.current?.scrollTo({ y: endOffset(), animated: place.current.opened && !reducedMotion });
  }

  function measured(part: 'viewport' | 'log' | 'content', height: number) {
    if (isCovered(height)) return;
    place.current[part] = height;
    if (leftAt === undefined && place.current.viewport && endOffset() > place.current.offset) goToEnd();
  }

  function resized(height: number) {
    const { viewport, offset } = place.current;
    // What was pinned above leaves when the ending comes, and the line being read must stay where it is.
    if (ending && leftAt !== undefined && height > viewport)
      scroller.current?.scrollTo({ y: offset - (height - viewport), animated: false });
    if (!isCovered(height)) setPageHeight(height);
    measured('viewport', height);
  }

  function onScroll({
    nativeEvent: { contentOffset, layoutMeasurement },
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (isCovered(layoutMeasurement.height)) return;
    // Only going up is leaving: on the way down, the thread may just be catching up with new text.
    const wentUp = contentOffset.y < place.current.offset;
    place.current.offset = contentOffset.y;
    place.current.opened = true;
    if (contentOffset.y >= endOffset() - NEAR_END) setLeftAt(undefined);
    else if (wentUp) setLeftAt(leftAt ?? progress);
  }

  useImperativeHandle(ref, () => ({
    goToStart: () => scroller.current?.scrollTo({ y: 0, animated: !reducedMotion }),
    goToEnd,
    show(message) {
      if (!content.current) return;
      message.measureLayout(content.current, (_, top) =>
        scroller.current?.scrollTo({ y: top - TOP_MARGIN, animated: !reducedMotion }),
      );
    },
  }));

  return (
    <View style={pageStyles.fill}>
      <ScrollView
        ref={scroller}
        testID="thread"
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={onScroll}
        onLayout={({ nativeEvent }) => resized(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => measured('content', height)}
      >
        <View ref={content} collapsable={false} style={pageStyles.column}>
          <View
            role="log"
            style={styles.log}
            onLayout={({ nativeEvent }) => measured('log', nativeEvent.layout.height)}
          >
            {children}
          </View>
          <View role="log" style={!!ending && [styles.ending, { minHeight: pageHeight - TOP_MARGIN }]}>
            {ending}
          </View>
        </View>
      </ScrollView>
      {leftAt !== undefined && (leftAt !== progress || !!ending) && (
        <Button
          compact
          icon="arrow-down"
          label={jumpLabel ?? t('jumpToNewest')}
          onPress={goToEnd}
          style={styles.jump}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  log: { gap: 14, paddingTop: TOP_MARGIN, paddingBottom: 16 },
  ending: { paddingBottom: 16 },
  jump: { position: 'absolute', bottom: 8, alignSelf: 'center' },
});
