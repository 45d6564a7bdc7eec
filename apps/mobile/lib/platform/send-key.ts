import type { TextInputKeyPressEvent } from 'react-native';

// On a phone the return key starts a new line, and the button sends.
export const isSendKey = (_event: TextInputKeyPressEvent): boolean => false;
