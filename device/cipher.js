import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

// A 12-byte nonce is exactly 16 base64 characters.
const NONCE_BASE64_LENGTH = 16;
const TAG_BYTE_LENGTH = 16;

async function importKey(encodedKey) {
  const key = await AESEncryptionKey.import(encodedKey, 'base64');
  return {
    async encrypt(text) {
      const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), key);
      return sealedData.combined('base64');
    },

    async decrypt(combined) {
      // On Android, `fromCombined` rejects a base64 string, while `fromParts` accepts one.
      const sealedData = AESSealedData.fromParts(
        combined.slice(0, NONCE_BASE64_LENGTH),
        combined.slice(NONCE_BASE64_LENGTH),
        TAG_BYTE_LENGTH,
      );
      return new TextDecoder().decode(await aesDecryptAsync(sealedData, key));
    },
  };
}

/** AES-256-GCM with a random nonce. A ciphertext is the base64 of nonce, data and tag. */
export const cipher = {
  generateKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),
  importKey,
};
