import type * as Native from './cached-files';

// The web version writes no files.
export const deleteCachedFiles: typeof Native.deleteCachedFiles = () => undefined;
