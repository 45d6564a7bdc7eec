import type * as Native from './haptics';

// A browser's vibration is a buzz, not a tap, so the web version stays still.
export const lightHaptic: typeof Native.lightHaptic = () => undefined;
