import type * as Native from './send-key';

const COMPOSING_KEY_CODE = 229;

// The Enter that completes a Korean syllable is not the one that sends. Safari marks it only by its key code.
export const isSendKey: typeof Native.isSendKey = ({ nativeEvent }) => {
  const { key, shiftKey, isComposing, keyCode } = nativeEvent as KeyboardEvent;
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== COMPOSING_KEY_CODE;
};
