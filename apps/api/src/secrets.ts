import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** `purpose` binds a result to one use or owner, so that a value copied to another row is worthless. */
export interface Secrets {
  keyedHash(purpose: string, text: string): string;
  seal(purpose: string, text: string): string;
  open(purpose: string, sealed: string): string;
}

export function createSecrets(hashSecret: string, encryptionKeyHex: string): Secrets {
  const key = Buffer.from(encryptionKeyHex, 'hex');
  return {
    keyedHash: (purpose, text) =>
      createHmac('sha256', hashSecret).update(`${purpose}\n${text}`).digest('hex'),

    seal(purpose, text) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(purpose));
      const encrypted = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
      return Buffer.concat([nonce, encrypted, cipher.getAuthTag()]).toString('base64');
    },

    open(purpose, sealed) {
      const bytes = Buffer.from(sealed, 'base64');
      const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      })
        .setAAD(Buffer.from(purpose))
        .setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]).toString();
    },
  };
}
