import { hash, randomBytes } from 'node:crypto';

export const randomToken = () => randomBytes(32).toString('base64url');

/** Only this is stored, so that a copy of the database signs nobody in. */
export const hashToken = (token: string) => hash('sha256', token);
