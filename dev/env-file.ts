import { existsSync } from 'node:fs';

// The file is optional, and what the environment already sets wins over it.
if (existsSync('.env')) process.loadEnvFile('.env');
