import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

async function importKey(encodedKey) {
  const key = Buffer.from(encodedKey, 'base64');
  if (key.length !== KEY_BYTES) {
    throw new Error(`encodedKey has ${key.length} bytes, expected ${KEY_BYTES}`);
  }
  return {
    async encrypt(text) {
      const nonce = randomBytes(NONCE_BYTES);
      const encryptor = createCipheriv(ALGORITHM, key, nonce);
      const chunks = [nonce, encryptor.update(text, 'utf8'), encryptor.final()];
      return Buffer.concat([...chunks, encryptor.getAuthTag()]).toString('base64');
    },

    async decrypt(combined) {
      const bytes = Buffer.from(combined, 'base64');
      const decryptor = createDecipheriv(ALGORITHM, key, bytes.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      });
      decryptor.setAuthTag(bytes.subarray(-TAG_BYTES));
      const chunks = [decryptor.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decryptor.final()];
      return Buffer.concat(chunks).toString('utf8');
    },
  };
}

/** The interface and format of device/cipher.js: base64 of nonce, AES-256-GCM data and tag. */
export const cipher = {
  generateKey: async () => randomBytes(KEY_BYTES).toString('base64'),
  importKey,
};
