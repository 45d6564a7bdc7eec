import type * as Native from './server-url';

// The API serves the web version, so both share an origin.
export const serverUrl: typeof Native.serverUrl = () => location.origin;
