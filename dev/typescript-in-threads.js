import { register } from 'tsx/esm/api';

// On Node 20, `--import tsx` reaches only the main thread.
register();
