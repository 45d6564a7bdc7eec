import { spawnExpo } from './expo';

// Expo writes the type of every screen's address to apps/mobile/.expo/types.
const expo = spawnExpo(new URL('../apps/mobile/', import.meta.url), ['customize', 'tsconfig.json']);
expo.on('exit', (exitCode) => process.exit(exitCode ?? 1));
